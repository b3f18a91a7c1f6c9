import type { PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';
import { PaletteNameContext } from '../../theme/usePalette';

/** Gives a screen the dark palette, whatever the app's colour scheme is. */
export function DarkScreenFrame({ children }: PropsWithChildren) {
  return (
    <PaletteNameContext value="dark">
      <StatusBar barStyle="light-content" />
      {children}
    </PaletteNameContext>
  );
}
