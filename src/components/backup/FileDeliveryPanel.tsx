import { View } from 'react-native';
import type { QuestionProps } from '../../context/BackupTaskContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { formatTransferSize } from '../../domain/backup/describeBackup';
import { AppText, MutedText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { DeliveryButtons } from '../ui/Button';
import { ScrollBody } from '../ui/Screen';
import { SheetPanel } from '../ui/Sheet';

export function FileDeliveryPanel({
  fileName,
  sizeBytes,
  onAnswer,
}: QuestionProps<'deliverFile'>) {
  const context = useFormatContext();
  const { t } = context;
  const footer = (
    <DeliveryButtons
      name="file"
      onSave={() => onAnswer('confirm')}
      onShare={() => onAnswer('alternative')}
    />
  );
  return (
    <SheetPanel
      title={t('backup.fileReady')}
      onClose={() => onAnswer('cancel')}
      footer={footer}
    >
      <ScrollBody>
        <Banner tone="warning" message={t('backup.fileWarning')} />
        <View>
          <AppText variant="smallStrong">{fileName}</AppText>
          <MutedText>{formatTransferSize(sizeBytes, context)}</MutedText>
        </View>
      </ScrollBody>
    </SheetPanel>
  );
}
