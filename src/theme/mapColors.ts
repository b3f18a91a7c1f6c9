/** Routes have the tour diary's hue, and the rest hues that no record type uses. The dark set also serves on satellite imagery. */
export const MAP_COLORS = {
  light: {
    route: { strokeColor: '#1D4ED8', fillColor: 'transparent' },
    pastRoute: { strokeColor: '#3B82F6', fillColor: 'transparent' },
    routeGap: { strokeColor: '#B45309', fillColor: 'transparent' },
    overlay: { strokeColor: '#A21CAF', fillColor: 'rgba(162, 28, 175, 0.08)' },
    position: { strokeColor: '#0E7490', fillColor: 'rgba(14, 116, 144, 0.18)' },
    measurement: {
      strokeColor: '#1D283A',
      fillColor: 'rgba(250, 204, 21, 0.3)',
    },
  },
  dark: {
    route: { strokeColor: '#93C5FD', fillColor: 'transparent' },
    pastRoute: { strokeColor: '#60A5FA', fillColor: 'transparent' },
    routeGap: { strokeColor: '#FDE68A', fillColor: 'transparent' },
    overlay: { strokeColor: '#F0ABFC', fillColor: 'rgba(240, 171, 252, 0.12)' },
    position: { strokeColor: '#22D3EE', fillColor: 'rgba(34, 211, 238, 0.22)' },
    measurement: {
      strokeColor: '#FFFFFF',
      fillColor: 'rgba(254, 240, 138, 0.2)',
    },
  },
};

export type MapColors = typeof MAP_COLORS.light;
export type ShapeColors = MapColors['overlay'];
