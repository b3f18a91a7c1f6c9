import type { ProfileDetails } from '../../src/domain/profile/profile';
import type { FieldRecord } from '../../src/domain/records/record';
import { loadProfile } from '../../src/repositories/profile/profileRepository';
import { writeRecords } from '../../src/repositories/records/recordRepository';
import type { AppServices } from '../../src/services/appServices';
import { saveProfile } from '../../src/usecases/profile/saveProfile';

export const SAMPLE_PROFILE: ProfileDetails = {
  name: 'Sample Forester',
  designation: 'Forester',
  staffId: 'SAMPLE-1',
  circle: 'Junagadh Wildlife',
  division: 'Gir West',
  range: 'Sasan',
  round: null,
  beat: '',
  headquarters: null,
  confirmedStaff: true,
};

/** Adds records, and a profile of details when there is none. */
export async function insertSampleRecords(
  services: AppServices,
  records: readonly FieldRecord[],
  details = SAMPLE_PROFILE,
): Promise<void> {
  if (!(await loadProfile(services.database))) {
    await saveProfile(services, { details });
  }
  await services.database.runTransaction(sql =>
    writeRecords(
      sql,
      records.map(record => ({ ...record, photos: [] })),
    ),
  );
}
