import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SwitchField } from '../../../components/forms/SwitchField';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import type { MapOverlaySummary } from '../../../domain/map/mapOverlay';
import { spacing } from '../../../theme/tokens';

interface OverlayCardProps {
  overlay: MapOverlaySummary;
  onToggle(isVisible: boolean): void;
  onShow(): void;
  onRename(): void;
  onRemove(): void;
}

export function OverlayCard({
  overlay,
  onToggle,
  onShow,
  onRename,
  onRemove,
}: OverlayCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card} testID="overlay-row">
      <SwitchField
        name="isVisible"
        label={overlay.name}
        value={overlay.isVisible}
        onChange={onToggle}
      />
      <View style={styles.actions}>
        <Button
          label={t('map.showOverlay')}
          variant="secondary"
          isDisabled={!overlay.isVisible}
          onPress={onShow}
          style={styles.showButton}
          testID="overlay-show"
        />
        <IconButton
          icon="create-outline"
          accessibilityLabel={t('map.rename')}
          onPress={onRename}
          testID="overlay-rename"
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          accessibilityLabel={t('map.remove')}
          onPress={onRemove}
          testID="overlay-remove"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.gap, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.xs },
  showButton: { flex: 1 },
});
