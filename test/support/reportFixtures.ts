import { DOMParser } from '@xmldom/xmldom';
import { readFileSync } from 'node:fs';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { generateReport } from '../../src/usecases/reports/generateReport';
import { buildTestRecord } from './recordFixtures';

export const MARCH_2026 = { startDate: '2026-03-01', endDate: '2026-03-31' };

/** Adds the sample profile, and one record of type for each item of fieldSets. */
export function insertTestRecords(services, type, fieldSets) {
  return insertSampleRecords(
    services,
    fieldSets.map(fields => buildTestRecord(type, fields)),
  );
}

/** Defaults to an English PDF of March 2026. */
export function generateTestReport(services, selection, options = {}) {
  return generateReport(services, {
    selection: selection.recordId
      ? selection
      : { dateRange: MARCH_2026, ...selection },
    format: 'pdf',
    language: 'en',
    girthUnit: 'cm',
    coordinateFormat: 'decimalDegrees',
    omitsCoordinates: false,
    girthClassWidthCm: 30,
    isAbstractOnly: false,
    ...options,
  });
}

function listElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

function findSection({ parentNode }) {
  return parentNode.nodeName === 'section'
    ? parentNode
    : findSection(parentNode);
}

/** Joins the lines of a cell with " / ". */
function readCell(cell) {
  return Array.from((listElements(cell, 'div')[0] ?? cell).childNodes)
    .map(node =>
      node.nodeName === 'p' ? `\0${node.textContent}\0` : node.textContent,
    )
    .join('')
    .split('\0')
    .filter(Boolean)
    .join(' / ');
}

/** Parses a file of the Node PDF printer, which holds the HTML that it was given. */
export function readPrintedHtml({ path }) {
  const html = readFileSync(path, 'utf8').replace(/<style>.*?<\/style>/s, '');
  const root = new DOMParser().parseFromString(html, 'text/html');
  // Signatures are a section inside the last rows of the one that they sign.
  const sections = listElements(root, 'section').map(section => {
    const listOwnElements = tagName =>
      listElements(section, tagName).filter(
        element => findSection(element) === section,
      );
    return {
      title: listOwnElements('h2')[0]?.textContent ?? '',
      rows: listOwnElements('tr')
        .filter(row => row.getAttribute('class') !== 'trailer')
        .map(row => Array.from(row.childNodes).map(readCell).join(' | ')),
    };
  });
  return {
    html,
    sections,
    /** The title and subtitles of each document. */
    headers: listElements(root, 'h1').map(
      title =>
        `${title.textContent} / ${readCell(listElements(title.parentNode.parentNode, 'td')[1])}`,
    ),
    listElements: tagName => listElements(root, tagName),
    /** Returns the rows, as "cell | cell", of the section whose title starts with titlePrefix. */
    getRows: titlePrefix =>
      sections.find(({ title }) => title.startsWith(titlePrefix))?.rows,
  };
}
