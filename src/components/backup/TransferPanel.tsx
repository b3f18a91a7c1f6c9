import { useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import type { QuestionProps } from '../../context/BackupTaskContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { describePosting } from '../../domain/backup/describeMerge';
import { isTransferDateValid } from '../../domain/backup/merge';
import { runAfterNativeMount } from '../../hooks/ui/runAfterNativeMount';
import { ChipsField } from '../forms/ChipsField';
import { DateTimeField } from '../forms/DateFields';
import { AppText, MutedText } from '../ui/AppText';
import { FooterButton } from '../ui/Button';
import { ScrollBody } from '../ui/Screen';
import { SheetPanel } from '../ui/Sheet';

const SIDES = ['backup', 'local'] as const;
const DIRECTIONS = ['toLocal', 'toBackup', 'noTransfer'] as const;
type Direction = (typeof DIRECTIONS)[number];

/** Asks how the posting of this phone follows that of the backup. */
export function TransferPanel({
  histories,
  onAnswer,
}: QuestionProps<'transfer'>) {
  const context = useFormatContext();
  const { t } = context;
  const [direction, setDirection] = useState<Direction>('toLocal');
  const [transferDate, setTransferDate] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const isLocalLater = direction !== 'toBackup';
  const [earlier, later] = isLocalLater
    ? [histories.backup, histories.local]
    : [histories.local, histories.backup];
  const needsDate = direction !== 'noTransfer';
  const isDateValid =
    transferDate !== '' && isTransferDateValid(earlier, later, transferDate);
  const errorKey = transferDate ? 'merge.dateOutOfOrder' : 'merge.dateRequired';
  const error = isSubmitted && !isDateValid ? t(errorKey) : undefined;

  function submitTransfer() {
    const choice = isLocalLater ? 'confirm' : 'alternative';
    setIsSubmitted(true);
    if (!needsDate) {
      onAnswer(choice);
    } else if (isDateValid) {
      onAnswer({ choice, transferDate });
    }
  }

  const footer = (
    <FooterButton
      label={t('merge.merge')}
      onPress={submitTransfer}
      testID="transfer-confirm"
    />
  );
  return (
    <SheetPanel
      title={t('merge.transferTitle')}
      onClose={() => onAnswer('cancel')}
      footer={footer}
    >
      <ScrollBody
        ref={scrollRef}
        onContentSizeChange={() =>
          error && runAfterNativeMount(() => scrollRef.current?.scrollToEnd())
        }
      >
        {SIDES.map(side => {
          const posting = histories[side].at(
            histories[side] === later ? 0 : -1,
          );
          return (
            <View key={side}>
              <MutedText>{t(`merge.${side}Side`)}</MutedText>
              <AppText>{posting && describePosting(posting, context)}</AppText>
            </View>
          );
        })}
        <ChipsField<Direction>
          name="transferDirection"
          label={t('merge.transferQuestion')}
          options={DIRECTIONS.map(value => ({
            value,
            label: t(`merge.${value}`),
          }))}
          hint={t(needsDate ? 'profile.transferHint' : 'merge.noTransferHint')}
          value={direction}
          onChange={setDirection}
        />
        {needsDate && (
          <DateTimeField
            mode="date"
            name="transferDate"
            label={t('profile.effectiveFrom')}
            value={transferDate}
            error={error}
            onChange={setTransferDate}
            isRequired
          />
        )}
      </ScrollBody>
    </SheetPanel>
  );
}
