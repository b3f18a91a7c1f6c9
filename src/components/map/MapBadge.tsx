import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** A small centred card over the map, which takes no touches. children are BadgeLines. */
export function MapBadge({ children }: PropsWithChildren) {
  return <Card style={styles.badge}>{children}</Card>;
}

export function BadgeLine(props: ComponentProps<typeof AppText>) {
  return <AppText variant="caption" style={styles.line} {...props} />;
}

/** A card across the top of the map. children are a row that ends in icon buttons. */
export function MapPanel({ children }: PropsWithChildren) {
  return <Card style={styles.panel}>{children}</Card>;
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    maxWidth: '100%',
    gap: 0,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
  line: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingLeft: spacing.gap,
    paddingRight: 0,
    paddingVertical: spacing.xs,
  },
});
