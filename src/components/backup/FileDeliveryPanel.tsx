import { View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import type { BackupAnswer } from '../../domain/backup/backupTask';
import { formatTransferSize } from '../../domain/backup/describeBackup';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { FooterButton } from '../ui/Button';
import { ScrollBody } from '../ui/Screen';
import { SheetPanel } from '../ui/Sheet';

interface FileDeliveryPanelProps {
  fileName: string;
  sizeBytes: number;
  onAnswer(answer: BackupAnswer): void;
}

export function FileDeliveryPanel({
  fileName,
  sizeBytes,
  onAnswer,
}: FileDeliveryPanelProps) {
  const context = useFormatContext();
  const { t } = context;
  const footer = (
    <>
      <FooterButton
        label={t('common.save')}
        icon="download-outline"
        variant="secondary"
        onPress={() => onAnswer('confirm')}
        testID="file-save"
      />
      <FooterButton
        label={t('common.share')}
        icon="share-social-outline"
        onPress={() => onAnswer('alternative')}
        testID="file-share"
      />
    </>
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
          <AppText variant="small" color="mutedText">
            {formatTransferSize(sizeBytes, context)}
          </AppText>
        </View>
      </ScrollBody>
    </SheetPanel>
  );
}
