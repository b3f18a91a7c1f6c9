import { eachDayOfInterval, isSunday, subDays, subYears } from 'date-fns';
import type { Adapters } from '../../src/adapters';
import { getLocalDate, toDateTime } from '../../src/domain/time/dateTime';
import type { Language } from '../../src/i18n/messages';
import { openAppServices } from '../../src/services/appServices';
import { markDates } from '../../src/usecases/diary/markDates';
import { saveTallyHeading } from '../../src/usecases/trees/changeTally';
import { addSampleBeat, addSampleRoutes } from '../patrol/addSampleRoutes';
import { createBeatText } from './beatText';
import { BEAT_TALLY_ID, generateBeatRecords } from './generateBeatRecords';
import { insertSampleRecords, SAMPLE_PROFILE } from './insertSampleRecords';

const ROUTE_COUNT = 4;

/** Adds one guard's last two years through a connection of its own; the page must reload afterwards. */
export async function loadBeatSample(
  adapters: Adapters,
  language: Language,
): Promise<void> {
  const services = await openAppServices(adapters);
  const text = createBeatText(language);
  const end = subDays(new Date(), 1);
  const dates = eachDayOfInterval({ start: subYears(end, 2), end });
  const records = generateBeatRecords(
    dates.filter(date => !isSunday(date)),
    text,
  );
  await addSampleRoutes(services, records, ROUTE_COUNT, 1);
  await insertSampleRecords(services, records, {
    ...SAMPLE_PROFILE,
    name: text.name,
    designation: 'BeatGuard',
    staffId: '2417',
    circle: text.circle,
    division: text.division,
    range: text.range,
    beat: text.beat,
    headquarters: text.beat,
  });
  await markDates(services, {
    dates: dates
      .filter(date => isSunday(date))
      .map(date => getLocalDate(toDateTime(date))),
    dayKind: 'holiday',
  });
  await saveTallyHeading(services, {
    heading: {
      id: BEAT_TALLY_ID,
      compartment: '',
      village: text.nearestVillage,
      surveyNumber: '84/2',
      applicant: '',
    },
    replacesCompartments: false,
  });
  await addSampleBeat(services);
}
