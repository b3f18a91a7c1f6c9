import { SAMPLE_PROFILE } from '../../../dev/sampleData/insertSampleRecords';
import { openTestServices } from '../../../test/support/openTestServices';
import { findTransferDateIssue } from '../../domain/profile/profile';
import {
  listPostings,
  loadProfile,
} from '../../repositories/profile/profileRepository';
import { undoChange } from '../../services/storage/undo';
import { correctPosting, deletePosting } from './editPostings';
import { saveProfile } from './saveProfile';

const INITIAL_STATE =
  'Sasan null, Talala 2026-06-01, Jamvala 2027-12-20; profile Jamvala';

let services, postings;
beforeEach(async () => {
  services = await openTestServices();
  for (const [range, transferDate] of [
    ['Sasan'],
    ['Talala', '2026-06-01'],
    ['Jamvala', '2027-12-20'],
  ]) {
    await saveProfile(services, {
      details: { ...SAMPLE_PROFILE, range },
      transferDate,
    });
  }
  postings = await listPostings(services.database);
});

async function describeState() {
  const texts = (await listPostings(services.database)).map(
    ({ range, effectiveFrom }) => `${range} ${effectiveFrom}`,
  );
  return `${texts.join(', ')}; profile ${(await loadProfile(services.database)).range}`;
}

it.each([
  [
    2,
    { effectiveFrom: '2026-12-20' },
    'Sasan null, Talala 2026-06-01, Jamvala 2026-12-20; profile Jamvala',
  ],
  [
    2,
    { effectiveFrom: '2025-12-20' },
    'Sasan null, Jamvala 2025-12-20, Talala 2026-06-01; profile Talala',
  ],
  [0, { range: 'Devalia' }, INITIAL_STATE.replace('Sasan', 'Devalia')],
  [2, { range: 'Devalia' }, INITIAL_STATE.replaceAll('Jamvala', 'Devalia')],
])('corrects posting %i with %j', async (index, changes, expectedState) => {
  await correctPosting(services, { ...postings[index], ...changes });
  expect(await describeState()).toBe(expectedState);
});

it('rejects the start date of another posting', async () => {
  await expect(
    correctPosting(services, { ...postings[2], effectiveFrom: '2026-06-01' }),
  ).rejects.toMatchObject({ code: 'postingDateTaken' });
  expect(await describeState()).toBe(INITIAL_STATE);
});

it.each([
  [0, 'Talala null, Jamvala 2027-12-20; profile Jamvala'],
  [1, 'Sasan null, Jamvala 2027-12-20; profile Jamvala'],
  [2, 'Sasan null, Talala 2026-06-01; profile Talala'],
])('deletes posting %i, and Undo restores it', async (index, expectedState) => {
  const undoId = await deletePosting(services, postings[index].id);
  expect(await describeState()).toBe(expectedState);
  await undoChange(services, undoId);
  expect(await describeState()).toBe(INITIAL_STATE);
});

it('keeps the only posting', async () => {
  await deletePosting(services, postings[2].id);
  await deletePosting(services, postings[1].id);
  await expect(deletePosting(services, postings[0].id)).rejects.toThrow(
    'at least one posting',
  );
  expect(await describeState()).toBe('Sasan null; profile Sasan');
});

it.each([
  ['2027-12-20', 'future'],
  ['2027-01-08', 'future'],
  ['2027-01-07', 'today'],
  ['2027-01-06', null],
  ['2026-12-20', null],
  ['2026-01-05', 'old'],
])(
  'on 7 January 2027, a transfer on %s has the issue %s',
  (date, expectedIssue) => {
    expect(findTransferDateIssue(date, new Date(2027, 0, 7, 0, 5))).toBe(
      expectedIssue,
    );
  },
);
