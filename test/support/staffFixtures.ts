import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { createI18n } from '../../src/i18n/createI18n';
import { loadRecordPage } from '../../src/repositories/records/recordListRepository';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { sendStaffFile } from '../../src/usecases/staff/sendStaffFile';
import { openTestServices } from './openTestServices';
import { MARCH_2026 } from './reportFixtures';

export function buildGuardProfile(number) {
  return {
    ...SAMPLE_PROFILE,
    name: `Guard ${number}`,
    staffId: `G-${number}`,
    designation: 'BeatGuard',
    beat: `Beat ${number % 4}`,
  };
}

export async function openPhone(details = SAMPLE_PROFILE) {
  const services = await openTestServices();
  await saveProfile(services, { details });
  return services;
}

/** Shares a staff file, by default of March 2026, and returns its path. */
export async function sendTestStaffFile(services, request = {}) {
  await sendStaffFile(services, {
    dateRange: MARCH_2026,
    delivery: 'share',
    omitsCoordinates: false,
    t: createI18n('en').t,
    ...request,
  });
  return services.adapters.documents.sharedFiles.at(-1).path;
}

export async function listStaffRecords({ database }) {
  const items = await loadRecordPage(
    database,
    { source: 'staff' },
    { limit: 1000 },
  );
  return items
    .map(({ record }) => record)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}
