export const MAP_LAYERS = ['road', 'satellite', 'offline'] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];
export type TileLayer = Exclude<MapLayer, 'offline'>;
