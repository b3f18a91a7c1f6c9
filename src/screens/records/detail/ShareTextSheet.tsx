import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { SwitchField } from '../../../components/forms/SwitchField';
import { AppText } from '../../../components/ui/AppText';
import { ErrorBanner } from '../../../components/ui/Banner';
import { FooterButton } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ScrollBody } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useAdapters } from '../../../context/ServicesContext';
import { formatShareText } from '../../../domain/records/formatShareText';
import type { FieldRecord } from '../../../domain/records/record';
import { useProfile } from '../../../hooks/useProfile';

interface ShareTextSheetProps {
  record: FieldRecord;
  onClose(): void;
}

/** Shows the exact message before it is sent. Coordinates start switched off every time. */
export function ShareTextSheet({ record, onClose }: ShareTextSheetProps) {
  const formatContext = useFormatContext();
  const { t } = formatContext;
  const { documents } = useAdapters();
  const sender = useProfile().data ?? null;
  const [includesCoordinates, setIncludesCoordinates] = useState(false);
  const text = formatShareText(
    record,
    { sender, includesCoordinates },
    formatContext,
  );
  const shareAction = useMutation({
    mutationFn: () => documents.shareText(text),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t('shareText.title')}
      onClose={onClose}
      footer={
        <>
          {shareAction.error && <ErrorBanner error={shareAction.error} />}
          <FooterButton
            label={t('common.share')}
            icon="share-social-outline"
            onPress={shareAction.mutate}
            testID="share-text-send"
          />
        </>
      }
    >
      <ScrollBody>
        {record.location && (
          <SwitchField
            name="includesCoordinates"
            label={t('shareText.includeCoordinates')}
            hint={t('shareText.coordinatesHint')}
            value={includesCoordinates}
            onChange={setIncludesCoordinates}
          />
        )}
        <Card>
          <AppText selectable variant="small" testID="share-text-preview">
            {text}
          </AppText>
        </Card>
      </ScrollBody>
    </Sheet>
  );
}
