import { readFileSync } from 'node:fs';
import { printPdfInChromium } from '../../dev/server/printPdf';
import { openAppServices } from '../../src/services/appServices';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import { saveTestIncident } from '../support/followUpFixtures';
import { addTestPhoto } from '../support/recordFixtures';
import {
  generateTestReport,
  insertTestRecords,
} from '../support/reportFixtures';
import { expect, test } from './support/app';
import { readPdfPages } from './support/reports';

const MIN_SIGNATURE_HEIGHT_PT = 25;

test('five owners and all others sign on the page of the facts, and photos follow four to a page', async ({
  browser,
  page,
}) => {
  const services = await openAppServices(
    createNodeAdapters(test.info().outputPath('app')),
  );
  await insertTestRecords(services, 'livestockKill', []);
  const photos = [];
  for (const [width, height] of [
    [800, 600],
    [801, 600],
    [600, 800],
    [601, 800],
    [602, 800],
    [603, 800],
  ]) {
    await page.setViewportSize({ width, height });
    photos.push(
      await addTestPhoto(services, await page.screenshot({ type: 'jpeg' })),
    );
  }
  const claims = [1, 2, 3, 4, 5].map(number => ({
    id: `claim${number}`,
    fields: {
      ownerName: `Owner ${number}`,
      livestockType: 'goat',
      animalCategory: 'milch',
      number,
      carcassCondition: 'Half eaten',
    },
  }));
  await saveTestIncident(services, { claims, photos });
  for (const [language, captionPattern] of [
    ['en', /Photo \d:/g],
    ['gu', /\s\d:\s/g],
  ]) {
    const { files } = await generateTestReport(
      services,
      { type: 'livestockKill', recordId: 'claim2' },
      { language },
    );
    const pages = await readPdfPages(
      await printPdfInChromium(browser, readFileSync(files[0].path, 'utf8')),
    );
    const countMatches = pattern =>
      pages.map(({ text }) => text.match(pattern)?.length ?? 0);
    expect(countMatches(/Owner \d/g)).toEqual([5, 0, 0]);
    expect(countMatches(/Witness \d/g)).toEqual([4, 0, 0]);
    expect(countMatches(captionPattern)).toEqual([0, 4, 2]);
  }
  await services.database.close();
});

test('twelve owners sign on the first page, and every page states what is signed', async ({
  browser,
}) => {
  const services = await openAppServices(
    createNodeAdapters(test.info().outputPath('app')),
  );
  await insertTestRecords(services, 'livestockKill', []);
  for (const [ownerCount, expectedPageCount] of [
    [1, 1],
    [7, 1],
    [12, 1],
    [14, 2],
    [25, 2],
    [45, 3],
  ]) {
    const claims = Array.from({ length: ownerCount }, (_, index) => ({
      id: `claim${index}`,
      fields: { ownerName: `Owner ${index}`, livestockType: 'goat', number: 2 },
    }));
    await saveTestIncident(services, { claims });
    for (const [language, predatorPattern] of [
      ['en', 'Leopard'],
      ['gu', 'દ.+ડો'],
    ]) {
      const { files } = await generateTestReport(
        services,
        { type: 'livestockKill', recordId: 'claim0' },
        { language },
      );
      const pages = await readPdfPages(
        await printPdfInChromium(browser, readFileSync(files[0].path, 'utf8')),
      );
      expect(pages).toHaveLength(expectedPageCount);
      expect(pages.flatMap(({ text }) => text.match(/Owner \d+/g))).toEqual(
        claims.map(({ fields }) => fields.ownerName),
      );
      for (const { text, items } of pages) {
        expect(text).toMatch(
          new RegExp(
            `2026, 09:30 Talala · 21.124300.* × ${2 * ownerCount} · .*: ${predatorPattern}.*Owner \\d`,
          ),
        );
        const rowYs = items
          .filter(item => /^Owner \d/.test(item.text))
          .map(({ y }) => y);
        expect(rowYs.length).toBeGreaterThan(0);
        for (const [index, y] of rowYs.slice(1).entries()) {
          expect(rowYs[index] - y).toBeGreaterThan(MIN_SIGNATURE_HEIGHT_PT);
        }
      }
    }
  }
  await services.database.close();
});
