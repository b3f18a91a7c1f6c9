import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function getOverlayFixturePath(fileName: string) {
  return join(__dirname, '../fixtures/mapOverlays', fileName);
}

export function readOverlayFixture(fileName: string) {
  return readFileSync(getOverlayFixturePath(fileName), 'utf8');
}

/** Returns a KML document with one jagged polygon in Gir, about 20 km across. */
export function buildBoundaryKml(vertexCount: number) {
  const tuples = Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radiusDeg =
      0.1 +
      0.02 * Math.sin(7 * angle) +
      0.002 * Math.sin(131 * angle) +
      0.00005 * Math.sin(5003 * angle);
    return [
      70.8242 + radiusDeg * Math.cos(angle),
      21.1243 + radiusDeg * Math.sin(angle),
    ]
      .map(degrees => degrees.toFixed(7))
      .join();
  });
  return `<kml><Placemark><name>Range</name><Polygon><outerBoundaryIs><LinearRing><coordinates>
    ${tuples.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`;
}
