import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { readSheet } from 'read-excel-file/node';
import { generateRecords } from '../../dev/sampleData/generateRecords';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { PLATFORMS } from '../../scripts/native/commands';
import { RECORD_TYPES } from '../../src/domain/records/record';
import { REPORT_FORMATS } from '../../src/domain/reports/reportRequest';
import { SUMMARY_MEASURES } from '../../src/domain/summary/summaryMeasures';
import { generateReport } from '../../src/usecases/reports/generateReport';
import {
  addTestPhoto,
  buildTestRecord,
  saveTestRecord,
  TEST_LOCATION,
} from '../support/recordFixtures';
import { readPrintedHtml } from '../support/reportFixtures';
import { createTestImage } from '../support/testImages';
import { openOperations } from './support/openOperations';

const TYPED_TEXT = 'ક્ષેત્ર 🌳';

function buildRequest(selection, format) {
  return {
    selection: {
      dateRange: { startDate: '2020-01-01', endDate: '2026-03-31' },
      ...selection,
    },
    format,
    language: 'gu',
    girthUnit: 'cm',
    coordinateFormat: 'decimalDegrees',
    omitsCoordinates: false,
    girthClassWidthCm: 30,
    isAbstractOnly: false,
  };
}

async function readPart({ path }) {
  const content = path.endsWith('.xlsx')
    ? JSON.stringify(await readSheet(readFileSync(path)))
    : readFileSync(path, 'utf8');
  return { fileName: basename(path), content };
}

function readReport({ files }) {
  return Promise.all(files.map(readPart));
}

describe.each(PLATFORMS)('in the %s bundle', platform => {
  let services;
  let runOperation;

  beforeEach(async () => {
    ({ services, runOperation } = await openOperations(platform));
    const fields = {
      species: TYPED_TEXT,
      village: TYPED_TEXT,
      toPlace: TYPED_TEXT,
      distanceKm: 4,
      location: TEST_LOCATION,
    };
    await insertSampleRecords(services, [
      ...generateRecords(50, 1, new Date('2026-03-31')),
      ...RECORD_TYPES.map(type => buildTestRecord(type, fields)),
    ]);
  });

  async function expectSameReportAsNode(request) {
    // A PDF holds its time of creation, so a minute can end before or after the bundle's run.
    const earlierReport = await readReport(
      await generateReport(services, request),
    );
    const report = await readReport(
      await runOperation('runUseCase', 'generateReport', request),
    );
    const laterReport = await readReport(
      await generateReport(services, request),
    );
    expect(report.map(part => part.content).join()).toContain(TYPED_TEXT);
    expect([earlierReport, laterReport]).toContainEqual(report);
  }

  it.each(REPORT_FORMATS)(
    'writes the same %s as Node for each record type',
    async format => {
      for (const type of RECORD_TYPES) {
        await expectSameReportAsNode(buildRequest({ type }, format));
      }
    },
  );

  it('prints the same summary as Node for each record type', async () => {
    for (const type of RECORD_TYPES) {
      await expectSameReportAsNode(
        buildRequest(
          {
            type,
            measure: SUMMARY_MEASURES[type][0],
            dateRange: { startDate: '2025-04-01', endDate: '2026-03-31' },
          },
          'pdf',
        ),
      );
    }
  });

  it('embeds the photo in the PDF of one record', async () => {
    const photo = await addTestPhoto(
      services,
      await createTestImage({ width: 64, height: 48 }),
    );
    const { id } = await saveTestRecord(services, 'tree', {}, [photo]);
    const { files } = await runOperation(
      'runUseCase',
      'generateReport',
      buildRequest({ type: 'tree', recordId: id }, 'pdf'),
    );
    const [image] = readPrintedHtml(files[0]).listElements('img');
    expect(image.getAttribute('src')).toMatch(
      /^data:image\/jpeg;base64,\/9j\//,
    );
  });

  it("cancels a report through React Native's AbortController", async () => {
    await expect(
      runOperation(
        'runUseCase',
        'cancelReport',
        buildRequest({ type: 'tree' }, 'xlsx'),
      ),
    ).rejects.toMatchObject({ code: 'cancelled' });
  });
});
