import type { PropsWithChildren, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';

export type LayoutProps = ViewProps & {
  ref?: Ref<View>;
  gap?: keyof typeof spacing;
};

/** Lays children out side by side, centred vertically. */
export function Row({ gap, style, ...viewProps }: LayoutProps) {
  return <View {...viewProps} style={[styles.row, gap && gaps[gap], style]} />;
}

export function Column({ gap, style, ...viewProps }: LayoutProps) {
  return <View {...viewProps} style={[gap && gaps[gap], style]} />;
}

/** Takes the free space of its parent. */
export function Fill({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.fill, style]} />;
}

/** Hides children from screen readers while a dialog or a sheet covers them. */
export function CoverableContent({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    // A flattened view is unflattened by aria-hidden, which detaches every native child from the window.
    <Fill collapsable={false} aria-hidden={isCovered}>
      {children}
    </Fill>
  );
}

/** Takes the touches of its preceding siblings. */
export function InputBlocker() {
  return (
    <View aria-modal collapsable={false} style={StyleSheet.absoluteFill} />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries(spacing).map(([name, gap]) => [name, { gap }]),
  ),
);
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
