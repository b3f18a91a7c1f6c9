import {
  buildBoundaryKml,
  readOverlayFixture,
} from '../support/mapOverlayFixtures';
import {
  expect,
  fillFields,
  getControl,
  openHome,
  tapControls,
  test,
} from './support/app';
import { dragMap, importOverlay } from './support/map';

test('draws an imported boundary on both renderers, then hides, renames and removes it', async ({
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await openHome(page);
  await tapControls(page, 'open-map', 'map-overlays');
  const kml = readOverlayFixture('beat.kml');
  await importOverlay(page, 'beat.kml', kml.slice(0, 500));
  await expect(getControl(page, 'error-banner')).toContainText('damaged');
  await importOverlay(page, 'beat.kml', kml);
  const shapes = getControl(page, 'map-shapes-overlays');
  await expect(getControl(page, 'map-tiles')).toContainText('Water point 1');
  await expect(shapes).toBeInViewport();
  await tapControls(page, 'map-layers', 'field-layer-offline');

  await page.reload();
  await tapControls(page, 'open-map', 'map-overlays', 'overlay-show');
  await expect(getControl(page, 'map-offline')).toContainText('સાસણ બીટ');
  await expect(shapes).toBeInViewport();
  await tapControls(page, 'map-overlays', 'field-isVisible');
  await expect(shapes).toHaveCount(0);
  await tapControls(page, 'field-isVisible', 'overlay-rename');
  await fillFields(page, { overlayName: 'Sasan 1' });
  await tapControls(page, 'overlay-rename-save');
  await expect(getControl(page, 'overlay-row')).toContainText('Sasan 1');
  await expect(shapes).toHaveCount(1);
  await tapControls(page, 'overlay-remove', 'dialog-confirm');
  await expect(shapes).toHaveCount(0);
  await tapControls(page, 'notice-undo');
  await expect(shapes).toHaveCount(1);
  expect([...origins]).toEqual([baseURL]);
});

test('imports 100,000 vertices with progress, and draws them simplified', async ({
  page,
}) => {
  await openHome(page, { tileMode: 'noKey' });
  await tapControls(page, 'open-map', 'map-overlays');
  const percentages = await page.evaluateHandle(() => {
    const values = new Set();
    new window.MutationObserver(() =>
      document
        .querySelectorAll('[data-testid=progress]')
        .forEach(bar => values.add(bar.ariaValueNow)),
    ).observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    return values;
  });
  await importOverlay(page, 'range.kml', buildBoundaryKml(100_000));
  const outline = getControl(page, 'map-shapes-overlays')
    .locator('path')
    .last();
  await expect(outline).toBeInViewport({ timeout: 30_000 });
  expect(await percentages.evaluate(values => values.size)).toBeGreaterThan(1);
  await dragMap(page, 40, 40);
  expect((await outline.getAttribute('d')).split('L').length).toBeLessThan(
    5000,
  );
});
