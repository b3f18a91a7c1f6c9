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

export function readOverlayFixtureBytes(fileName: string) {
  return new Uint8Array(readFileSync(getOverlayFixturePath(fileName)));
}

/** Returns a grid of wavy compartments in Gir, 1 km apart, in the form that GDAL exports. */
export function buildCompartmentKml(polygonCount: number, vertexCount: number) {
  const columnCount = Math.ceil(Math.sqrt(polygonCount));
  const placemarks = Array.from({ length: polygonCount }, (_, index) => {
    const tuples = Array.from({ length: vertexCount + 1 }, (__, step) => {
      const angle = (2 * Math.PI * (step % vertexCount)) / vertexCount;
      const radiusDeg =
        0.004 +
        0.0007 * Math.sin(3 * angle + index) +
        0.0002 * Math.sin(17 * angle + index * index);
      return [
        70.6 + (index % columnCount) / 100 + radiusDeg * Math.cos(angle),
        21 +
          Math.floor(index / columnCount) / 100 +
          radiusDeg * Math.sin(angle),
      ].map(degrees => degrees.toFixed(13));
    });
    const columns = Object.entries({
      Id: 0,
      Circle: 'Sample Circle',
      Division: `Division ${Math.floor(index / 400)}`,
      District: `District ${Math.floor(index / 300)}`,
      Range: `Range ${Math.floor(index / 60)}`,
      Taluka: `Taluka ${Math.floor(index / 40)}`,
      Round: `Round ${Math.floor(index / 20)}`,
      Beat: `Beat ${Math.floor(index / 7)}`,
      Village: `Village ${Math.floor(index / 3)}`,
      Compt_No: index + 1,
      F_Type: 'Reserved',
      Section: 'Section-20',
      Area_ha: 50 + (index % 97) / 8,
    }).map(([key, value]) => `<SimpleData name="${key}">${value}</SimpleData>`);
    return `<Placemark>
      <Style><LineStyle><color>ff0000ff</color></LineStyle><PolyStyle><fill>0</fill></PolyStyle></Style>
      <ExtendedData><SchemaData schemaUrl="#layer">${columns.join('\n')}</SchemaData></ExtendedData>
      <MultiGeometry><Polygon><outerBoundaryIs><LinearRing><coordinates>${tuples.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></MultiGeometry>
    </Placemark>`;
  });
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.join('\n')}</Document></kml>`;
}

/** Each ring is a text of `x,y` pairs, in thousandths of a degree from 21° N, 70° E. */
export function buildPolygon(properties: object, ...rings: string[]) {
  const coordinates = rings.map(ring =>
    ring.split(' ').map(pair => {
      const [x, y] = pair.split(',').map(Number);
      return [70 + x / 1000, 21 + y / 1000];
    }),
  );
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Polygon', coordinates },
  };
}
