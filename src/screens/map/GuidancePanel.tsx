import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { MapPanel } from '../../components/map/MapBadge';
import { AppText, MutedText, SecondaryText } from '../../components/ui/AppText';
import { Icon, type IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import type { GpsFix } from '../../domain/location/gpsFix';
import type { Coordinates } from '../../domain/location/location';
import {
  describeCourse,
  getCourseDeg,
  hasArrived,
} from '../../domain/map/guidance';
import { summarizeRecord } from '../../domain/records/formatRecord';
import type { FieldRecord } from '../../domain/records/record';
import { useGps } from '../../hooks/location/useGps';
import { useKeepAwake } from '../../hooks/tasks/useKeepAwake';
import { useIsScreenActive } from '../../hooks/ui/useIsScreenActive';
import { sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';

/** Spans the slow steps of a walk. After a longer halt the user may have turned. */
const COURSE_LIFETIME_MS = 5000;

/**
 * Returns the direction that the user faces: the compass heading, or else the recent GPS course,
 * or else null. Magnetic north is within 2° of true north in Gujarat, and is not corrected.
 */
function useHeading(fix: GpsFix | null): number | null {
  const { watchCompass } = useAdapters();
  const isActive = useIsScreenActive() && fix !== null;
  const [compassDeg, setCompassDeg] = useState<number | null>(null);
  useEffect(
    () => (isActive ? watchCompass(setCompassDeg) : undefined),
    [watchCompass, isActive],
  );

  const [movingFix, setMovingFix] = useState(fix);
  if (fix && fix !== movingFix && getCourseDeg(fix) !== null) {
    setMovingFix(fix);
  }
  const isCourseRecent =
    fix &&
    movingFix &&
    fix.receivedAtMs - movingFix.receivedAtMs < COURSE_LIFETIME_MS;
  return compassDeg ?? (isCourseRecent ? getCourseDeg(movingFix) : null);
}

interface Instruction {
  icon: IconName;
  /** Makes the icon the arrow: clockwise from the top of the phone. */
  rotationDeg?: number;
  title?: string;
  detail: string;
  hint?: string;
}

function useInstruction(target: Coordinates): Instruction {
  const { t } = useFormatContext();
  const { fix } = useGps();
  const headingDeg = useHeading(fix);
  const [reachedTarget, setReachedTarget] = useState<Coordinates | null>(null);
  const wasArrived = reachedTarget === target;
  const isArrived = fix !== null && hasArrived(fix, target, wasArrived);
  if (isArrived !== wasArrived) {
    setReachedTarget(isArrived ? target : null);
  }
  if (!fix) {
    return { icon: 'hourglass-outline', detail: t('map.targetNeedsFix') };
  }
  const course = describeCourse(fix, target, t);
  if (isArrived) {
    return {
      icon: 'checkmark',
      title: t('map.arrived'),
      detail: t('map.distanceFromYou', course),
    };
  }
  const title = t('map.distanceToGo', course);
  const detail = t('map.bearing', course);
  if (headingDeg === null) {
    return { icon: 'walk', title, detail, hint: t('map.arrowNeedsWalk') };
  }
  const rotationDeg = Math.round(course.bearingDeg - headingDeg + 360) % 360;
  return { icon: 'arrow-up', title, detail, rotationDeg };
}

interface GuidancePanelProps {
  target: Coordinates;
  /** The record at target, if it is one. */
  record: FieldRecord | null | undefined;
  onStop(): void;
}

/** The one instruction that leads to target. It keeps the screen on. */
export function GuidancePanel({ target, record, onStop }: GuidancePanelProps) {
  const formatContext = useFormatContext();
  const { t } = formatContext;
  const styles = useStyles();
  const { icon, rotationDeg, title, detail, hint } = useInstruction(target);
  useKeepAwake(useIsScreenActive());
  return (
    <MapPanel>
      <View
        style={[
          styles.disc,
          { transform: [{ rotate: `${rotationDeg ?? 0}deg` }] },
        ]}
        testID={rotationDeg === undefined ? undefined : 'map-arrow'}
      >
        <Icon name={icon} color="onAccent" size={spacing.xl} />
      </View>
      <View style={styles.texts} testID="map-target">
        <MutedText variant="caption" numberOfLines={1}>
          {record && summarizeRecord(record, formatContext).title}
        </MutedText>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        <SecondaryText>{detail}</SecondaryText>
        <MutedText variant="caption">{hint}</MutedText>
      </View>
      <IconButton
        icon="close"
        accessibilityLabel={t('map.clearTarget')}
        onPress={() => onStop()}
        testID="map-target-clear"
      />
    </MapPanel>
  );
}

const useStyles = createStyleHook(colors => ({
  disc: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.xs,
    borderRadius: sizes.iconLarge / 2,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1, marginLeft: spacing.gap },
}));
