import type { ProfileDetails } from '../../src/domain/profile';
import type { FieldRecord } from '../../src/domain/records/record';
import { loadProfile } from '../../src/repositories/profileRepository';
import { writeRecords } from '../../src/repositories/recordRepository';
import type { AppServices } from '../../src/services/appServices';
import { saveProfile } from '../../src/usecases/saveProfile';

const BATCH_LENGTH = 1000;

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

/** Adds records, and the sample profile when there is none. */
export async function insertSampleRecords(
  services: AppServices,
  records: readonly FieldRecord[],
): Promise<void> {
  if (!(await loadProfile(services.database))) {
    await saveProfile(services, { details: SAMPLE_PROFILE });
  }
  await services.database.runTransaction(async sql => {
    for (
      let startIndex = 0;
      startIndex < records.length;
      startIndex += BATCH_LENGTH
    ) {
      await writeRecords(
        sql,
        records.slice(startIndex, startIndex + BATCH_LENGTH),
      );
    }
  });
}
