import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwitchField } from '../../../components/forms/SwitchField';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { DeleteButton, IconButton } from '../../../components/ui/IconButton';
import { useFormatContext } from '../../../context/PreferencesContext';
import { spacing } from '../../../theme/tokens';

const TEST_ID_PREFIXES = { overlays: 'overlay', baseMaps: 'base-map' };

interface LayerCardProps {
  kind: keyof typeof TEST_ID_PREFIXES;
  layer: { name: string; isVisible: boolean };
  hint?: string;
  onToggle(isVisible: boolean): void;
  onShow(): void;
  onRename?(): void;
  /** Called after the user has confirmed. */
  onRemove(): void;
}

/** An overlay or a base map in its sheet. children are further actions. */
export function LayerCard({
  kind,
  layer: { name, isVisible },
  hint,
  onToggle,
  onShow,
  onRename,
  onRemove,
  children,
}: PropsWithChildren<LayerCardProps>) {
  const { t } = useFormatContext();
  const prefix = TEST_ID_PREFIXES[kind];

  return (
    <Card style={styles.card} testID={`${prefix}-row`}>
      <SwitchField
        name="isVisible"
        label={name}
        hint={hint}
        value={isVisible}
        onChange={onToggle}
      />
      <View style={styles.actions}>
        <Button
          label={t('overlays.showOverlay')}
          variant="secondary"
          isDisabled={!isVisible}
          onPress={onShow}
          style={styles.showButton}
          testID={`${prefix}-show`}
        />
        {onRename && (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('overlays.rename')}
            onPress={onRename}
            testID={`${prefix}-rename`}
          />
        )}
        <DeleteButton
          title={t(`${kind}.removeTitle`)}
          message={t(`${kind}.removeMessage`, { name })}
          confirmLabel={t('overlays.remove')}
          onDelete={onRemove}
          testID={`${prefix}-remove`}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.gap, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.xs },
  showButton: { flex: 1 },
});
