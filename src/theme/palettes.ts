/** Every text colour has a contrast of at least 4.5:1 on background and on both surfaces. */
const lightPalette = {
  accent: '#166534',
  onAccent: '#FFFFFF',
  accentSurface: '#E6F4EA',
  background: '#FFFFFF',
  surface: '#F8FAFC',
  secondSurface: '#F1F5F9',
  text: '#1D283A',
  secondaryText: '#344256',
  mutedText: '#5C6B7F',
  cardBorder: '#E1E7EF',
  inputBorder: '#78869A',
  danger: '#B91C1C',
  dangerSurface: '#FEF2F2',
  warning: '#92400E',
  warningSurface: '#FEF3C7',
  info: '#1E40AF',
  infoSurface: '#DBEAFE',
  scrim: 'rgba(0, 0, 0, 0.5)',
  tree: '#166534',
  tourDiary: '#1D4ED8',
  sighting: '#9A4A08',
  livestockKill: '#BE123C',
  rescue: '#6D28D9',
};

export type Palette = typeof lightPalette;
/** Each RecordType is also the name of its colour. */
export type ColorName = keyof Palette;

const darkPalette: Palette = {
  accent: '#4ADE80',
  onAccent: '#11141D',
  accentSurface: '#14291F',
  background: '#11141D',
  surface: '#171C26',
  secondSurface: '#2A2F3C',
  text: '#E7EBEF',
  secondaryText: '#CBD5E1',
  mutedText: '#95A1B2',
  cardBorder: '#2F3541',
  inputBorder: '#748196',
  danger: '#FCA5A5',
  dangerSurface: '#3A1A1E',
  warning: '#FBBF24',
  warningSurface: '#362A10',
  info: '#93C5FD',
  infoSurface: '#172A4A',
  scrim: 'rgba(0, 0, 0, 0.5)',
  tree: '#4ADE80',
  tourDiary: '#7DB2FB',
  sighting: '#FBAE5B',
  livestockKill: '#FB8C9E',
  rescue: '#BBA5FC',
};

export const PALETTES = { light: lightPalette, dark: darkPalette };
export type PaletteName = keyof typeof PALETTES;
