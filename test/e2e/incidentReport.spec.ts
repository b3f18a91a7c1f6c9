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
    expect(countMatches(/Owner \d/g)).toEqual([10, 0, 0]);
    expect(countMatches(/Witness \d/g)).toEqual([4, 0, 0]);
    expect(countMatches(captionPattern)).toEqual([0, 4, 2]);
  }
  await services.database.close();
});

test('every page with signatures states what they sign, for any number of owners', async ({
  browser,
}) => {
  const services = await openAppServices(
    createNodeAdapters(test.info().outputPath('app')),
  );
  await insertTestRecords(services, 'livestockKill', []);
  for (const ownerCount of [1, 7, 8, 9, 12, 20, 40]) {
    const claims = Array.from({ length: ownerCount }, (_, index) => ({
      id: `claim${index}`,
      fields: { ownerName: `Owner ${index}`, livestockType: 'goat', number: 2 },
    }));
    await saveTestIncident(services, { claims });
    const { files } = await generateTestReport(services, {
      type: 'livestockKill',
      recordId: 'claim0',
    });
    const pages = await readPdfPages(
      await printPdfInChromium(browser, readFileSync(files[0].path, 'utf8')),
    );
    const signedTexts = pages
      .map(({ text }) => text)
      .filter(text => /Signature|Date:/.test(text));
    for (const text of signedTexts) {
      expect(text).toMatch(
        new RegExp(
          `10 Mar 2026, 09:30 · Village: Talala · Location: 21.*Leopard.*: Goat × ${2 * ownerCount} `,
        ),
      );
    }
    expect(
      signedTexts.join().match(/Signature of owner Owner \d+ Goat × 2/g),
    ).toHaveLength(ownerCount);
  }
  await services.database.close();
});
