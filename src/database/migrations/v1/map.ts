export const MAP_SCHEMA = [
  'CREATE TABLE map_overlays (id TEXT PRIMARY KEY, data TEXT NOT NULL CHECK (json_valid(data))) STRICT',
  // A separate table, so that renaming or hiding an overlay does not rewrite megabytes.
  `CREATE TABLE map_overlay_geometries (
    overlay_id TEXT PRIMARY KEY REFERENCES map_overlays (id) ON DELETE CASCADE,
    geo_json TEXT NOT NULL
  ) STRICT`,
];
