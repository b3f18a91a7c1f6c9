import { buildPolygon } from '../../../test/support/mapOverlayFixtures';
import { serializeOverlayKml } from './serializeOverlayKml';

it('names each part of a feature by the label column that the user chose', () => {
  const features = [
    { name: '41', attributes: { Village: 'Amba' } },
    { name: '41', partIndex: 1 },
  ].map(properties => buildPolygon(properties, '0,0 10,0 10,10'));
  const overlay = { name: 'Range', columns: { label: 'Village' } };
  const kml = [...serializeOverlayKml(overlay, { features })].join('');
  expect(kml.match(/(?<=<Placemark><name>)\w+/g)).toEqual(['Amba', 'Amba']);
});
