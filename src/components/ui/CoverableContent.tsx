import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Hides children from screen readers while a dialog or a sheet covers them. */
export function CoverableContent({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    // A flattened view is unflattened by aria-hidden, which detaches every native child from the window.
    <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
