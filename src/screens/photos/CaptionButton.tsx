import { useState } from 'react';
import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/ui/IconButton';
import { DoneSheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import { MAX_CAPTION_LENGTH } from '../../domain/photos/stamp';

export interface CaptionProps {
  caption: string;
  onCaptionChange(caption: string): void;
}

/** Opens a sheet for the optional caption of the stamp. */
export function CaptionButton({ caption, onCaptionChange }: CaptionProps) {
  const { t } = useFormatContext();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="text-outline"
        color={caption ? 'accent' : 'text'}
        accessibilityLabel={t('photos.caption')}
        onPress={() => setIsOpen(true)}
        testID="camera-caption"
      />
      {isOpen && (
        <DoneSheet
          title={t('photos.caption')}
          onClose={closeSheet}
          doneTestID="caption-done"
        >
          <TextField
            name="caption"
            label={t('photos.captionLabel')}
            hint={t('photos.captionHint')}
            value={caption}
            onChange={onCaptionChange}
            maxLength={MAX_CAPTION_LENGTH}
            autoFocus
            onSubmitEditing={closeSheet}
          />
        </DoneSheet>
      )}
    </>
  );
}
