/** The same in both palettes, because these parts lie on or around a photo. */
export const mediaColors = {
  backdrop: '#000000',
  control: 'rgba(0, 0, 0, 0.66)',
  shutter: '#FFFFFF',
} as const;

export const mediaSizes = {
  photoTile: 104,
  shutterRing: 82,
  shutterRingWidth: 4,
  shutterCore: 62,
  carouselHeight: 300,
} as const;
