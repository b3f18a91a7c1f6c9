/** Hues that no record type uses. The dark set also serves on satellite imagery. */
export const MAP_COLORS = {
  light: {
    overlay: { strokeColor: '#A21CAF', fillColor: 'rgba(162, 28, 175, 0.08)' },
    position: { strokeColor: '#0E7490', fillColor: 'rgba(14, 116, 144, 0.18)' },
  },
  dark: {
    overlay: { strokeColor: '#F0ABFC', fillColor: 'rgba(240, 171, 252, 0.12)' },
    position: { strokeColor: '#22D3EE', fillColor: 'rgba(34, 211, 238, 0.22)' },
  },
};

export type MapColors = typeof MAP_COLORS.light;
export type ShapeColors = MapColors['overlay'];
