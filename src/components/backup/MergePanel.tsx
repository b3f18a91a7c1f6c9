import { useState } from 'react';
import { View } from 'react-native';
import type { QuestionProps } from '../../context/BackupTaskContext';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  describeRowCounts,
  describeRowNames,
} from '../../domain/backup/describeMerge';
import { countRows } from '../../domain/backup/merge';
import { SwitchField } from '../forms/SwitchField';
import { AppText, MutedText, SecondaryText } from '../ui/AppText';
import { Button, FooterButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { ScrollBody } from '../ui/Screen';
import { SheetPanel } from '../ui/Sheet';
import { BackupDescription } from './BackupListPanel';

const CHANGE_KINDS = ['added', 'updated', 'conflicting'] as const;

/** Says what a merge would do, and offers it first and replacing second. */
export function MergePanel({
  archive,
  preview,
  canReplace,
  onAnswer,
}: QuestionProps<'restoreMode'>) {
  const context = useFormatContext();
  const { t } = context;
  const [returnsDeletedRows, setReturnsDeletedRows] = useState(false);
  const changeKinds = CHANGE_KINDS.filter(kind => countRows(preview[kind]) > 0);
  const footer = (
    <FooterButton
      label={t('merge.merge')}
      icon="git-merge-outline"
      onPress={() => onAnswer({ choice: 'confirm', returnsDeletedRows })}
      testID="restore-merge"
    />
  );
  return (
    <SheetPanel
      title={t('merge.title')}
      onClose={() => onAnswer('cancel')}
      footer={footer}
    >
      <ScrollBody>
        <Card>
          <BackupDescription archive={archive} />
        </Card>
        {changeKinds.map(kind => (
          <View key={kind} testID={`merge-${kind}`}>
            <MutedText>{t(`merge.${kind}`)}</MutedText>
            <AppText variant="bodyStrong">
              {describeRowCounts(preview[kind], context)}
            </AppText>
            {kind === 'updated' && (
              <SecondaryText>
                {describeRowNames(preview.updated, context)}
              </SecondaryText>
            )}
          </View>
        ))}
        <AppText color="secondaryText">
          {t(changeKinds.length > 0 ? 'merge.keepsAll' : 'merge.nothingNew')}
        </AppText>
        {countRows(preview.deleted) > 0 && (
          <View>
            <SwitchField
              name="returnsDeletedRows"
              label={t('merge.returnDeleted')}
              hint={describeRowCounts(preview.deleted, context)}
              value={returnsDeletedRows}
              onChange={setReturnsDeletedRows}
            />
            <SecondaryText>
              {describeRowNames(preview.deleted, context)}
            </SecondaryText>
          </View>
        )}
        {canReplace && (
          <Button
            label={t('merge.replaceInstead')}
            variant="secondary"
            onPress={() => onAnswer('alternative')}
            testID="restore-replace"
          />
        )}
      </ScrollBody>
    </SheetPanel>
  );
}
