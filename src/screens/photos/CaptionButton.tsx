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

/** Holds the text itself, because a Sheet receives new props one render late. */
function CaptionInput({
  caption,
  onCaptionChange,
  onSubmit,
}: CaptionProps & { onSubmit(): void }) {
  const { t } = useFormatContext();
  const [text, setText] = useState(caption);
  return (
    <TextField
      name="caption"
      label={t('photos.captionLabel')}
      hint={t('photos.captionHint')}
      value={text}
      onChange={newText => {
        setText(newText);
        onCaptionChange(newText);
      }}
      maxLength={MAX_CAPTION_LENGTH}
      autoFocus
      onSubmitEditing={onSubmit}
    />
  );
}

/** Opens a sheet for the optional caption of the stamp. */
export function CaptionButton(captionProps: CaptionProps) {
  const { t } = useFormatContext();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="text-outline"
        color={captionProps.caption ? 'accent' : 'text'}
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
          <CaptionInput {...captionProps} onSubmit={closeSheet} />
        </DoneSheet>
      )}
    </>
  );
}
