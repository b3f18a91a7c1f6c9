import {
  measureOverlay,
  type OverlayCollection,
} from '../../../domain/map/mapOverlay';
import { idSchema } from '../../../domain/schemas';
import type { FeatureMigration } from '../migration';

function measureStoredGeometry(geoJson: unknown) {
  try {
    return measureOverlay(geoJson as OverlayCollection);
  } catch {
    return null;
  }
}

/** Indexes dates and release points for the map, and moves the geometry of each overlay to a file. */
export const MAP_MIGRATION: FeatureMigration = {
  steps: [
    'DROP INDEX records_by_latitude',
    'CREATE INDEX records_by_latitude ON records (lat, lng, type, local_date) WHERE lat IS NOT NULL',
    'ALTER TABLE records ADD COLUMN release_lat REAL',
    'ALTER TABLE records ADD COLUMN release_lng REAL',
    `CREATE INDEX releases_by_latitude ON records (release_lat, release_lng, type, release_date, local_date, lat, lng)
    WHERE release_lat IS NOT NULL`,
  ],
  prepareUpgrades: async ({ writeGeometryFile }) => ({
    async mapOverlays(row) {
      const { geoJson, ...details } = row;
      const measurements = measureStoredGeometry(geoJson);
      // The file takes the overlay's id, so every upgrade of one overlay gives the same row.
      const fileId = idSchema.safeParse(row.id).data;
      if (!measurements || !fileId) {
        return row;
      }
      const geometry = await writeGeometryFile(fileId, JSON.stringify(geoJson));
      return { ...details, ...measurements, geometry };
    },
  }),
};
