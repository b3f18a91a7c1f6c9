import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { printPdfInChromium } from '../../../dev/server/printPdf';
import { openAppServices } from '../../../src/services/appServices';
import { createNodeAdapters } from '../../adapters/createNodeAdapters';
import {
  generateTestReport,
  insertTestRecords,
} from '../../support/reportFixtures';
import { test } from './app';

export async function printRegister(browser, type, fieldSets, options) {
  const services = await openAppServices(
    createNodeAdapters(test.info().outputPath(randomUUID())),
  );
  await insertTestRecords(services, type, fieldSets);
  const { files } = await generateTestReport(services, { type }, options);
  await services.database.close();
  return printPdfInChromium(browser, readFileSync(files[0].path, 'utf8'));
}
