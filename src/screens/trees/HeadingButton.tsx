import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { TouchableCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Fill } from '../../components/ui/Layout';
import { useFormatContext } from '../../context/PreferencesContext';
import { applyInputDraft } from '../../domain/forms/inputDraft';
import type { Location } from '../../domain/location/location';
import {
  convertTallyToValues,
  formatTallyHeading,
  type Tally,
} from '../../domain/trees/tally';
import { useStoredInputDrafts } from '../../hooks/forms/useInputDraft';
import { sizes, spacing } from '../../theme/tokens';
import { HeadingSheet } from './HeadingSheet';

interface HeadingButtonProps {
  tally: Tally;
  treeLocation?: Location | null;
  /** Limits the heading to one line. */
  isCompact?: boolean;
}

/** Shows a tally's heading, and opens it for correction. */
export function HeadingButton({
  tally,
  treeLocation,
  isCompact,
}: HeadingButtonProps) {
  const { t } = useFormatContext();
  const [isEditing, setIsEditing] = useState(false);
  const draft = useStoredInputDrafts('heading')?.[tally.id];
  const hasDraft =
    !isEditing && applyInputDraft(convertTallyToValues(tally), draft).isDirty;
  const isBlank = !tally.village && !tally.surveyNumber && !tally.applicant;
  const heading = formatTallyHeading(tally, t);
  return (
    <>
      <TouchableCard
        accessibilityHint={t('tally.heading')}
        onPress={() => setIsEditing(true)}
        style={[styles.button, isCompact && styles.compactButton]}
        testID="tally-heading"
      >
        <Fill>
          {heading !== '' && (
            <AppText
              variant={isCompact ? 'smallStrong' : 'bodyStrong'}
              numberOfLines={isCompact ? 1 : undefined}
            >
              {heading}
            </AppText>
          )}
          {(hasDraft || isBlank) && (
            <AppText variant="caption" color={hasDraft ? 'warning' : 'accent'}>
              {t(hasDraft ? 'form.unsaved' : 'tally.addHeading')}
            </AppText>
          )}
        </Fill>
        <Icon name="create-outline" color="accent" size={sizes.iconSmall} />
      </TouchableCard>
      {isEditing && (
        <HeadingSheet
          treeLocation={treeLocation}
          tally={tally}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center' },
  compactButton: { paddingHorizontal: spacing.gap, paddingVertical: 0 },
});
