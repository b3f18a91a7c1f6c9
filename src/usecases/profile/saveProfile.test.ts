import { SAMPLE_PROFILE } from '../../../dev/sampleData/insertSampleRecords';
import { openTestServices } from '../../../test/support/openTestServices';
import {
  findPostingOnDate,
  profileDetailsSchema,
} from '../../domain/profile/profile';
import {
  listPostings,
  loadProfile,
} from '../../repositories/profile/profileRepository';
import { saveProfile } from './saveProfile';

async function openTransferredServices() {
  const services = await openTestServices();
  await saveProfile(services, { details: SAMPLE_PROFILE });
  await saveProfile(services, {
    details: { ...SAMPLE_PROFILE, range: 'Jamvla' },
    transferDate: '2026-06-01',
  });
  return services;
}

it('keeps the earlier posting through a transfer and a correction', async () => {
  const services = await openTransferredServices();
  await saveProfile(services, {
    details: { ...SAMPLE_PROFILE, range: 'Jamvala' },
  });
  const postings = await listPostings(services.database);
  expect(postings).toHaveLength(2);
  expect(findPostingOnDate(postings, '2026-05-31').range).toBe('Sasan');
  expect(findPostingOnDate(postings, '2026-06-01').range).toBe('Jamvala');
});

it('rejects a transfer that precedes the current posting', async () => {
  const services = await openTransferredServices();
  await expect(
    saveProfile(services, {
      details: SAMPLE_PROFILE,
      transferDate: '2026-05-01',
    }),
  ).rejects.toMatchObject({ code: 'transferBeforeCurrentPosting' });
  expect((await loadProfile(services.database)).range).toBe('Jamvla');
});

it.each([
  ['BeatGuard', ['range', 'beat']],
  ['Forester', ['range']],
  ['RFO', ['range']],
  ['DCF', []],
])('%s must also give %j', (designation, expectedNames) => {
  const { error } = profileDetailsSchema.safeParse({
    ...SAMPLE_PROFILE,
    designation,
    range: '',
  });
  expect(error?.issues.map(({ path }) => path[0]) ?? []).toEqual(expectedNames);
});
