import { useState } from 'react';
import { View } from 'react-native';
import type { QuestionProps } from '../../context/BackupTaskContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { describeRow } from '../../domain/backup/describeBackup';
import { listDifferences } from '../../domain/backup/describeConflict';
import { SwitchField } from '../forms/SwitchField';
import { AppText, MutedText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ScrollBody } from '../ui/Screen';
import { SheetPanel } from '../ui/Sheet';

/** Shows how the two copies of one row differ, and lets the user keep either. */
export function ConflictPanel({
  local,
  backup,
  conflictIndex,
  conflictCount,
  onAnswer,
}: QuestionProps<'conflict'>) {
  const context = useFormatContext();
  const { t } = context;
  const [appliesToAll, setAppliesToAll] = useState(false);
  const remainingCount = conflictCount - conflictIndex - 1;
  const sides = [
    { side: 'local', choice: 'confirm', copy: local, otherCopy: backup },
    { side: 'backup', choice: 'alternative', copy: backup, otherCopy: local },
  ] as const;
  return (
    <SheetPanel
      title={t('merge.conflictTitle', {
        position: conflictIndex + 1,
        total: conflictCount,
      })}
      onClose={() => onAnswer('cancel')}
    >
      <ScrollBody>
        <View>
          <AppText variant="bodyStrong">
            {describeRow(local.namedRow, context)}
          </AppText>
          <MutedText>{t('merge.conflictMessage')}</MutedText>
        </View>
        {remainingCount > 0 && (
          <SwitchField
            name="appliesToAll"
            label={t('merge.applyToAll', { count: remainingCount })}
            value={appliesToAll}
            onChange={setAppliesToAll}
          />
        )}
        {sides.map(({ side, choice, copy, otherCopy }) => (
          <Card key={side} gap="sm" testID={`conflict-${side}`}>
            <MutedText variant="smallStrong">
              {t(`merge.${side}Side`)}
            </MutedText>
            <AppText>
              {listDifferences(copy, otherCopy, context).join('\n')}
            </AppText>
            <Button
              label={t(`merge.${side}Choice`)}
              variant="secondary"
              onPress={() => onAnswer({ choice, appliesToAll })}
              testID={`conflict-keep-${side}`}
            />
          </Card>
        ))}
      </ScrollBody>
    </SheetPanel>
  );
}
