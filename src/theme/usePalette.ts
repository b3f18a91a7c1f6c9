import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type PaletteName } from './palettes';

export const PaletteNameContext = createContext<PaletteName>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(PaletteNameContext)];
}

/** Returns a hook that gives the styles of the current palette; each set is created once. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles & StyleSheet.NamedStyles<any>,
): () => Styles {
  const stylesByPalette: Partial<Record<PaletteName, Styles>> = {};
  return function useStyles() {
    const paletteName = useContext(PaletteNameContext);
    return (stylesByPalette[paletteName] ??= StyleSheet.create(
      createStyles(PALETTES[paletteName]),
    ));
  };
}
