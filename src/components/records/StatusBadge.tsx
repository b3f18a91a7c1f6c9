import { StyleSheet, View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import type { OptionValue } from '../../domain/records/definition';
import { getRecordStatus, type FieldRecord } from '../../domain/records/record';
import { radius, sizes, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const TONES = {
  actionNeeded: ['warning', 'warningSurface', 'alert-circle-outline'],
  inProgress: ['info', 'infoSurface', 'time-outline'],
  success: ['accent', 'accentSurface', 'checkmark-circle-outline'],
  failure: ['danger', 'dangerSurface', 'close-circle-outline'],
  neutral: ['secondaryText', 'secondSurface', 'archive-outline'],
} as const;

const STATUS_TONES: Partial<Record<OptionValue, keyof typeof TONES>> = {
  open: 'actionNeeded',
  not_applied: 'actionNeeded',
  in_care: 'inProgress',
  applied: 'inProgress',
  released: 'success',
  paid: 'success',
  died: 'failure',
  rejected: 'failure',
};

/** Returns the colour, surface colour and icon of status. */
export function getStatusTone(status: OptionValue) {
  return TONES[STATUS_TONES[status] ?? 'neutral'];
}

interface StatusBadgeProps {
  record: FieldRecord;
  testID?: string;
}

/** Shows a rescue's status or a kill's compensation status, and nothing for other types. */
export function StatusBadge({
  record,
  testID = 'record-status',
}: StatusBadgeProps) {
  const { t } = useFormatContext();
  const colors = usePalette();
  const status = getRecordStatus(record);
  if (!status) {
    return null;
  }
  const [color, surface, icon] = getStatusTone(status);
  return (
    <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
      <Icon name={icon} color={color} size={sizes.iconSmall} />
      <AppText
        variant="label"
        color={color}
        style={styles.label}
        testID={testID}
      >
        {t(`options.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
