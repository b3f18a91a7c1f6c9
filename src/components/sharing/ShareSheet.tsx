import { useMutation, useQuery } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import {
  buildChatMessage,
  selectChatPhotos,
  type ChatMessage,
  type ChatSelection,
} from '../../domain/sharing/chatMessage';
import { useLocationChoice } from '../../hooks/sharing/useLocationChoice';
import { sizes } from '../../theme/tokens';
import {
  prepareChatMessage,
  sendChatMessage,
} from '../../usecases/sharing/sendToChat';
import { PhotoThumbnail } from '../photos/PhotoImage';
import { AppText, MutedText, SecondaryText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { SubmitButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { WrapRow } from '../ui/Chip';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { LocationSwitch } from './LocationSwitch';

function Omissions({ omissions, omitsStampedPhotos }: ChatMessage) {
  const { t } = useFormatContext();
  const text = t('sharing.omitted', { items: omissions.join(', ') });
  return omitsStampedPhotos ? (
    <Banner tone="warning" message={text} testID="share-omissions" />
  ) : (
    <SecondaryText testID="share-omissions">{text}</SecondaryText>
  );
}

function MessagePreview(message: ChatMessage) {
  const { t } = useFormatContext();
  const { text, photos, omissions, needsPhotoCheck } = message;
  return (
    <>
      {omissions.length > 0 && <Omissions {...message} />}
      <Card testID="share-preview">
        {photos.length > 0 && (
          <WrapRow>
            {photos.map(({ id }) => (
              <PhotoThumbnail key={id} photoId={id} size={sizes.thumbnail} />
            ))}
          </WrapRow>
        )}
        {needsPhotoCheck && (
          <AppText variant="small" color="warning">
            {t('sharing.checkGallery')}
          </AppText>
        )}
        <AppText selectable variant="small" testID="share-text-preview">
          {text}
        </AppText>
      </Card>
      {photos.length > 0 && (
        <MutedText variant="caption">{t('sharing.clipboardHint')}</MutedText>
      )}
    </>
  );
}

interface ShareSheetProps extends ChatSelection {
  title: string;
  onClose(): void;
}

/** Shows the exact text and photos of a chat message, and what it leaves out, before it is sent. */
export function ShareSheet({ title, onClose, ...selection }: ShareSheetProps) {
  const context = useFormatContext();
  const services = useServices();
  // The sheet keeps its full height, so that the switch stays in position when the preview changes.
  const { height } = useWindowDimensions();
  const { entries } = selection;
  const choice = useLocationChoice(
    'chat',
    entries.map(({ record }) => record.type),
  );
  const { includesLocation } = choice;
  const photoIds = selectChatPhotos(entries, includesLocation).candidates.map(
    ({ id }) => id,
  );
  const sourceQuery = useQuery({
    queryKey: ['chatSource', photoIds],
    queryFn: () => prepareChatMessage(services, photoIds),
  });
  const message =
    sourceQuery.data &&
    buildChatMessage(
      { ...selection, ...sourceQuery.data },
      { ...context, includesLocation },
    );
  const sendAction = useMutation({
    mutationFn: (input: ChatMessage) => sendChatMessage(services, input),
    onSuccess: isSent => isSent && onClose(),
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <SubmitButton
          error={sendAction.error}
          label={context.t('common.share')}
          icon="share-social-outline"
          isDisabled={!message}
          isBusy={sendAction.isPending}
          onPress={() => message && sendAction.mutate(message)}
          testID="share-text-send"
        />
      }
    >
      <ScrollBody style={{ height }}>
        <LocationSwitch choice={choice} />
        <QueryState query={sourceQuery}>
          {() => message && <MessagePreview {...message} />}
        </QueryState>
      </ScrollBody>
    </Sheet>
  );
}
