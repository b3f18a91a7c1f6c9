// The package's main entry needs Node's fs; this build does not, and has no types.
declare module 'shapefile/dist/shapefile.js' {
  interface ShapefileRecord {
    /** Undefined when the table has fewer rows than there are shapes. */
    properties?: Record<string, unknown>;
    geometry: object | null;
  }

  function openShapefile(
    shp: Uint8Array,
    dbf: Uint8Array | undefined,
    options: { encoding: string },
  ): Promise<{ read(): Promise<IteratorResult<ShapefileRecord, undefined>> }>;

  export { openShapefile as open };
}
