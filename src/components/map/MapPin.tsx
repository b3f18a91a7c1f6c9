import { StyleSheet, View } from 'react-native';
import type { RecordCluster } from '../../domain/map/clusters';
import type { RecordType } from '../../domain/records/record';
import { RECORD_ICONS, radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { MapText } from './MapSymbols';

/** The frame of MapPin and ClusterPin, whose tips touch its bottom edge. */
export const PIN_LAYOUT = {
  size: { width: sizes.touchTarget, height: sizes.touchTarget },
  anchorY: 1,
};

const HEAD_SIZE = 34;

interface MapPinProps {
  recordType: RecordType;
  /** Marks where the animal of a rescue was released. */
  isRelease: boolean;
  isDamaged?: boolean;
}

export function MapPin({ recordType, isRelease, isDamaged }: MapPinProps) {
  const icon = isRelease ? 'flag-outline' : RECORD_ICONS[recordType];
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.head}>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.headShape,
            {
              backgroundColor: usePalette()[isDamaged ? 'warning' : recordType],
            },
          ]}
        />
        <Icon
          name={isDamaged ? 'warning-outline' : icon}
          color="onAccent"
          size={sizes.iconSmall}
        />
      </View>
    </View>
  );
}

/** The number of records, above one coloured segment for each of their types. */
export function ClusterPin({
  cluster: { recordCount, recordTypes },
}: {
  cluster: RecordCluster;
}) {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <View style={styles.frame}>
      <View style={styles.box}>
        <MapText
          variant={recordCount < 10_000 ? 'smallStrong' : 'caption'}
          style={styles.count}
        >
          {recordCount}
        </MapText>
        <View style={styles.segments}>
          {recordTypes.map(type => (
            <View
              key={type}
              style={[styles.segment, { backgroundColor: colors[type] }]}
            />
          ))}
        </View>
      </View>
      <View style={styles.stem} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // The corner of the rotated square extends this far below it.
    marginBottom: (HEAD_SIZE * (Math.SQRT2 - 1)) / 2,
  },
  headShape: {
    borderRadius: HEAD_SIZE / 2,
    borderBottomRightRadius: 0,
    borderWidth: 2 * sizes.border,
    borderColor: colors.background,
    transform: [{ rotate: '45deg' }],
  },
  box: {
    minWidth: HEAD_SIZE,
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: sizes.border,
    borderColor: colors.secondaryText,
    backgroundColor: colors.background,
  },
  count: { padding: sizes.border, textAlign: 'center' },
  segments: { flexDirection: 'row' },
  segment: { flex: 1, height: sizes.accentEdge },
  stem: {
    width: 2 * sizes.border,
    height: spacing.sm,
    backgroundColor: colors.secondaryText,
  },
}));
