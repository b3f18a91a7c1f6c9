import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { TouchableCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatContext } from '../../context/PreferencesContext';
import type { RecordType } from '../../domain/records/record';
import { useListOpener } from '../../hooks/records/useRecordPages';
import { RECORD_ICONS, radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';

interface RecordTileProps {
  recordType: RecordType;
  recordCount: number;
}

/** Opens the list of recordType. Add is a sibling, because a screen reader skips a nested button. */
export const RecordTile = memo(function RecordTileContent({
  recordType,
  recordCount,
}: RecordTileProps) {
  const styles = useStyles();
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const colors = usePalette();
  const openList = useListOpener(recordType);
  return (
    <View style={styles.cell}>
      <TouchableCard
        onPress={openList}
        style={[styles.tile, { borderTopColor: colors[recordType] }]}
        testID={`tile-${recordType}`}
      >
        <Row>
          <AppText variant="label" color="secondaryText" style={styles.label}>
            {t(`recordTypes.${recordType}`)}
          </AppText>
          <Icon
            name={RECORD_ICONS[recordType]}
            color={recordType}
            size={sizes.iconSmall}
          />
        </Row>
        <AppText
          variant="count"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.count}
          testID={`count-${recordType}`}
        >
          {recordCount}
        </AppText>
      </TouchableCard>
      <Touchable
        accessibilityLabel={t('home.addRecord', {
          recordName: t(`recordNames.${recordType}`),
        })}
        onPress={() => navigation.navigate('RecordForm', { recordType })}
        style={styles.addButton}
        testID={`tile-add-${recordType}`}
      >
        <View style={styles.addDisc}>
          <Icon name="add" color="accent" />
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  cell: { flexGrow: 1, flexBasis: '40%' },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.gap,
    paddingBottom: spacing.sm,
    borderTopWidth: sizes.accentEdge,
  },
  label: { flex: 1 },
  count: { marginRight: sizes.touchTarget - spacing.gap },
  addButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingTop: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  addDisc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSurface,
  },
}));
