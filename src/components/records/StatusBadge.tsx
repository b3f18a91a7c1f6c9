import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRecordStatus, type FieldRecord } from '../../domain/records/record';
import { radius, sizes, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';

/** Shows a rescue's status or a kill's compensation status, and nothing for other types. */
export function StatusBadge({ record }: { record: FieldRecord }) {
  const { t } = useTranslation();
  const colors = usePalette();
  const status = getRecordStatus(record);
  return (
    status && (
      <View style={[styles.badge, { borderColor: colors[record.type] }]}>
        <AppText variant="label" color={record.type} testID="record-status">
          {t(`options.${status}`)}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    borderWidth: sizes.border,
  },
});
