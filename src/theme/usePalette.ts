import { createContext, useContext } from 'react';
import { PALETTES, type Palette, type PaletteName } from './palettes';

export const PaletteNameContext = createContext<PaletteName>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(PaletteNameContext)];
}

/** Returns a hook that gives the styles of the current palette; each set is created once. */
export function createStyleHook<Styles>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByPalette: Partial<Record<PaletteName, Styles>> = {};
  return function useStyles() {
    const paletteName = useContext(PaletteNameContext);
    return (stylesByPalette[paletteName] ??= createStyles(
      PALETTES[paletteName],
    ));
  };
}
