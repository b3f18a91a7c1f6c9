import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import type { Coordinates } from '../../domain/geo/location';
import { describeCourse } from '../../domain/map/describeCourse';
import { useGps } from '../../hooks/useGps';
import { spacing } from '../../theme/tokens';

/** The live distance and bearing from the fix to target. */
export function TargetCard({
  target,
  onClose,
}: {
  target: Coordinates;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { fix } = useGps();
  const course = fix && describeCourse(fix, target, t);
  return (
    <Card style={styles.card}>
      <Icon name="navigate-outline" color="accent" />
      <View style={styles.texts} testID="map-target">
        {course && (
          <AppText variant="bodyStrong">
            {t('map.distanceToGo', course)}
          </AppText>
        )}
        <AppText variant="small" color="secondaryText">
          {course ? t('map.bearing', course) : t('map.targetNeedsFix')}
        </AppText>
      </View>
      <IconButton
        icon="close"
        accessibilityLabel={t('map.clearTarget')}
        onPress={() => onClose()}
        testID="map-target-clear"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gap,
    paddingRight: 0,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});
