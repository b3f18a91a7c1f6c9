import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createRootDirectory } from '../support/openTestServices';
import { buildLargeMapFile, FILE_BUILDERS, LAYOUTS } from './largeMapFiles';

const HEAP_BYTES = 256e6;

/** The full sizes take minutes, so by default each format has one layout, with less data and memory. */
const [SCALE, CASES] = process.env.FULL_HEAP_TEST
  ? [
      1,
      Object.keys(FILE_BUILDERS).flatMap(format =>
        Object.keys(LAYOUTS).map(layout => [format, layout]),
      ),
    ]
  : [
      0.4,
      Object.entries({
        kml: 'manyShapes',
        kmz: 'oneLine',
        gpx: 'manyParts',
        geojson: 'manyShapes',
        shapefile: 'manyColumns',
      }),
    ];

it.each(CASES)(
  `imports, draws and reopens %s with %s, at ${SCALE} of the limits and of the free heap`,
  (format, layout) => {
    const rootDirectory = createRootDirectory();
    const path = `${rootDirectory}/layer`;
    const { bytes, vertexCount, lineCount, lastName } = buildLargeMapFile(
      format,
      layout,
      SCALE,
    );
    writeFileSync(path, bytes);
    const output = execFileSync(process.execPath, [
      '--expose-gc',
      '--require',
      'tsx/cjs',
      `${__dirname}/largeOverlayProcess.ts`,
      JSON.stringify([rootDirectory, path]),
    ]);
    const { startBytes, peakBytes, ...result } = JSON.parse(String(output));
    expect(result).toMatchObject({
      vertexCount,
      firstDraw: { shapeCount: lineCount, lastName },
    });
    expect(result.firstDraw.lineCount).toBeGreaterThan(0);
    expect(result.laterDraw).toEqual(result.firstDraw);
    expect(peakBytes - startBytes).toBeLessThan(
      (HEAP_BYTES - startBytes) * SCALE,
    );
  },
  600_000,
);
