import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { TouchableCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import type { RecordType } from '../../domain/records/record';
import { RECORD_ICONS } from '../../theme/recordIcons';
import { sizes, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

interface RecordTileProps {
  recordType: RecordType;
  recordCount: number;
  onPress(): void;
}

export function RecordTile({
  recordType,
  recordCount,
  onPress,
}: RecordTileProps) {
  const { t } = useTranslation();
  const colors = usePalette();
  return (
    <TouchableCard
      onPress={onPress}
      style={[styles.tile, { borderTopColor: colors[recordType] }]}
      testID={`tile-${recordType}`}
    >
      <View style={styles.header}>
        <AppText variant="label" color="secondaryText" style={styles.label}>
          {t(`recordTypes.${recordType}`)}
        </AppText>
        <Icon
          name={RECORD_ICONS[recordType]}
          color={recordType}
          size={sizes.iconSmall}
        />
      </View>
      <AppText
        variant="count"
        numberOfLines={1}
        adjustsFontSizeToFit
        testID={`count-${recordType}`}
      >
        {recordCount}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    gap: 0,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.accentEdge,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
  },
  label: { flex: 1 },
});
