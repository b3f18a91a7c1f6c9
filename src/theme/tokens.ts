export const spacing = {
  xs: 4,
  sm: 8,
  gap: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const radius = {
  xs: 4,
  sm: 8,
  tile: 10,
  md: 12,
  lg: 16,
  sheet: 20,
  pill: 22,
} as const;

export const sizes = {
  border: 1,
  accentEdge: 4,
  iconSmall: 18,
  icon: 24,
  iconLarge: 48,
  touchTarget: 48,
  footerButton: 56,
  thumbnail: 56,
} as const;

/**
 * The maxWidth of a view that may have flexGrow. At '100%', a rounding error on a screen of
 * fractional width exceeds the limit, and Yoga then leaves the view at the width of its content.
 */
export const MAX_GROWN_WIDTH = '100.01%';

/** Line heights are about 1.45 times the size, so Gujarati vowel signs are not clipped. */
export const typography = {
  caption: { fontSize: 12, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 19, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 21 },
  smallStrong: { fontSize: 14, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  header: { fontSize: 17, lineHeight: 25, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 29, fontWeight: '700' },
  count: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
} as const;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

/** The same in both palettes, because these parts lie on or around a photo. */
export const mediaColors = {
  backdrop: '#000000',
  control: 'rgba(0, 0, 0, 0.66)',
  shutter: '#FFFFFF',
} as const;

export const mediaSizes = {
  photoTileWidth: 104,
  photoTileHeight: 64,
  shutterRing: 82,
  shutterRingWidth: 4,
  shutterCore: 62,
  carouselHeight: 300,
} as const;

export const RECORD_ICONS = {
  tree: 'leaf-outline',
  tourDiary: 'walk-outline',
  sighting: 'eye-outline',
  livestockKill: 'paw-outline',
  rescue: 'medkit-outline',
} as const;
