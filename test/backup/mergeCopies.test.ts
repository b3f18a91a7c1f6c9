import { listDifferences } from '../../src/domain/backup/describeConflict';
import { convertRecordToValues } from '../../src/domain/forms/draft';
import { createLocationInput } from '../../src/domain/location/location';
import { preferencesSchema } from '../../src/domain/settings/preferences';
import { createI18n } from '../../src/i18n/createI18n';
import {
  listDrafts,
  writeDraft,
} from '../../src/repositories/forms/draftRepository';
import {
  listPostings,
  writePosting,
} from '../../src/repositories/profile/profileRepository';
import { loadValidRecord } from '../../src/repositories/records/recordRepository';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import { receiveStaffFile } from '../../src/usecases/staff/receiveStaffFiles';
import { saveTallyHeading } from '../../src/usecases/trees/changeTally';
import {
  ensurePinnedMethods,
  saveVolumeTable,
} from '../../src/usecases/trees/changeVolumeMethods';
import {
  createTestArchive,
  mergeTestArchive,
  restoreTestArchive,
} from '../support/backupFixtures';
import {
  addTestPhoto,
  buildTestDraft,
  VALID_FIELDS,
} from '../support/recordFixtures';
import { selectJsonRows } from '../support/selectJsonRows';
import {
  buildGuardProfile,
  openPhone,
  sendTestStaffFile,
} from '../support/staffFixtures';

const RECORD_ID = 'tree';

function saveTree(phone, fields, photos) {
  return saveRecord(phone, {
    id: RECORD_ID,
    type: 'tree',
    fields: { ...VALID_FIELDS.tree, ...fields },
    photos,
  });
}

function writeTreeDraft({ database }, values) {
  return writeDraft(
    database,
    buildTestDraft('tree', { recordId: RECORD_ID, values }),
  );
}

function createContext(language) {
  return {
    ...preferencesSchema.parse({}),
    t: createI18n(language).t,
    language,
  };
}

async function clonePhone(phone) {
  const clone = await openPhone();
  await restoreTestArchive(clone, await createTestArchive(phone));
  return clone;
}

describe('a draft in one backup whose record is in a later one', () => {
  let phone, draftPath, recordPath, photo;
  beforeEach(async () => {
    const oldPhone = await openPhone();
    await writeTreeDraft(oldPhone, { species: 'Te', girthCm: '' });
    draftPath = await createTestArchive(oldPhone);
    photo = await addTestPhoto(oldPhone);
    await saveTree(oldPhone, {}, [photo]);
    recordPath = await createTestArchive(oldPhone);
    phone = await openPhone();
  });

  it('returns only on request after the record', async () => {
    await mergeTestArchive(phone, recordPath);
    const [{ preview }] = await mergeTestArchive(phone, draftPath);
    expect(preview.deleted.counts).toEqual({ draft: 1 });
    expect(await listDrafts(phone.database)).toEqual([]);
  });

  it("keeps its text, and gains the record's other values and photos", async () => {
    await mergeTestArchive(phone, draftPath);
    await mergeTestArchive(phone, recordPath);
    expect(await listDrafts(phone.database)).toMatchObject([
      { values: { species: 'Te', girthCm: '314' }, photos: [photo] },
    ]);
  });
});

describe('a record on two phones', () => {
  let phone, otherPhone, tree, photo;
  beforeEach(async () => {
    phone = await openPhone();
    tree = await saveTree(phone);
    otherPhone = await clonePhone(phone);
    photo = await addTestPhoto(otherPhone);
  });

  it('gives an unsaved edit the merged values and photos', async () => {
    await writeTreeDraft(phone, {
      ...convertRecordToValues(tree, 'cm'),
      notes: 'unsaved',
    });
    await saveTree(otherPhone, { heightM: 25 }, [photo]);
    await mergeTestArchive(phone, await createTestArchive(otherPhone));
    expect(await listDrafts(phone.database)).toMatchObject([
      { values: { notes: 'unsaved', heightM: '25' }, photos: [photo] },
    ]);
  });

  it("offers the backup's copy in place of a damaged one", async () => {
    await phone.database.execute(
      "UPDATE records SET data = json_remove(data, '$.species')",
    );
    await mergeTestArchive(phone, await createTestArchive(otherPhone), {
      conflict: 'alternative',
    });
    expect(await loadValidRecord(phone.database, RECORD_ID)).toMatchObject({
      record: tree,
    });
  });

  it('names the photos that only one copy of a conflict has', async () => {
    await saveTree(phone, {}, [await addTestPhoto(phone)]);
    await saveTree(otherPhone, {}, [photo]);
    const [, { local, backup }] = await mergeTestArchive(
      phone,
      await createTestArchive(otherPhone),
    );
    expect(listDifferences(local, backup, createContext('en'))[0]).toBe(
      '1 photo is only in this copy',
    );
  });
});

describe('the differences of a conflict', () => {
  /** Runs writeCopy on two phones with the index 0 and 1, and returns the lines of the first conflict. */
  async function describeConflict(writeCopy, language = 'en') {
    const phone = await openPhone();
    const otherPhone = await clonePhone(phone);
    await writeCopy(phone, 0);
    await writeCopy(otherPhone, 1);
    const [, { local, backup }] = await mergeTestArchive(
      phone,
      await createTestArchive(otherPhone),
    );
    const context = createContext(language);
    return [
      listDifferences(local, backup, context),
      listDifferences(backup, local, context),
    ];
  }

  function describeDrafts(recordType, changes, language) {
    return describeConflict(
      ({ database }, index) =>
        writeDraft(
          database,
          buildTestDraft(recordType, { recordId: 'a', ...changes[index] }),
        ),
      language,
    );
  }

  it("translate a draft's options, and compare girths across units", async () => {
    const changes = [
      { values: { condition: 'healthy', girthCm: '120' } },
      { values: { condition: 'dead', girthCm: '1.2' }, girthUnit: 'm' },
    ];
    const { t } = createI18n('gu');
    expect(await describeDrafts('tree', changes, 'gu')).toEqual([
      [`${t('fields.condition')}: ${t('options.healthy')}`],
      [`${t('fields.condition')}: ${t('options.dead')}`],
    ]);
  });

  it('cover every claim of a kill, its time, switch and location, and unreadable input', async () => {
    const claimLines = { ids: ['a', 'b'], removedIds: [] };
    const changes = [
      ['09:30', '21.1, 70.8', true, 'buffalo_calf', '2'],
      ['10:00', '21.1', false, 'goat', '2x'],
    ].map(([time, typedText, verified, livestockType_2, number_2]) => ({
      values: {
        claimLines,
        observedAt: `2026-03-10T${time}:00+05:30`,
        location: { ...createLocationInput(null), typedText },
        verified,
        livestockType: 'goat',
        livestockType_2,
        number_2,
      },
    }));
    expect(await describeDrafts('livestockKill', changes)).toEqual([
      [
        'Date and time: 10 Mar 2026, 09:30',
        'Location: 21.100000, 70.800000',
        'Verified: Yes',
        'Claim 2 · Livestock type: Buffalo calf',
        'Claim 2 · Number killed: 2',
      ],
      [
        'Date and time: 10 Mar 2026, 10:00',
        'Location: 21.1',
        'Verified: No',
        'Claim 2 · Livestock type: Goat',
        'Claim 2 · Number killed: 2x',
      ],
    ]);
  });

  it("translate a posting's designation", async () => {
    const lines = await describeConflict(async ({ database }, index) => {
      const [posting] = await listPostings(database);
      await writePosting(database, {
        ...posting,
        designation: ['BeatGuard', 'ACF'][index],
      });
    }, 'gu');
    expect(lines[0][0]).toContain(createI18n('gu').t('designations.BeatGuard'));
  });

  it('label the fields of a heading', async () => {
    expect(
      await describeConflict((phone, index) =>
        saveTallyHeading(phone, {
          heading: { id: 'a', [['compartment', 'surveyNumber'][index]]: '45' },
        }),
      ),
    ).toEqual([
      ['Compartment: 45', 'Survey number: –'],
      ['Compartment: –', 'Survey number: 45'],
    ]);
  });

  it('give the volumes with which each phone made the statement of one tally', async () => {
    expect(
      await describeConflict(async (phone, index) => {
        const classes = [
          { minGirthCm: 30, maxGirthCm: 60, volumeM3: index + 1 },
        ];
        await saveVolumeTable(phone, {
          id: 'teak',
          species: 'Teak',
          source: 'Plan',
          classes,
        });
        await ensurePinnedMethods(phone, 'a');
      }),
    ).toEqual([['Teak · 30–60 cm: 1.000 m³'], ['Teak · 30–60 cm: 2.000 m³']]);
  });
});

it('keeps both diverged copies of a received record, as if one phone had opened both files', async () => {
  const guard = await openPhone(buildGuardProfile(1));
  await saveTree(guard);
  const [phone, otherPhone, referencePhone] = [
    await openPhone(),
    await openPhone(),
    await openPhone(),
  ];
  for (const [sender, receiver, notes] of [
    [guard, phone, 'first'],
    [await clonePhone(guard), otherPhone, 'second'],
  ]) {
    await saveTree(sender, { notes });
    const path = await sendTestStaffFile(sender);
    await receiveStaffFile(receiver, path);
    await receiveStaffFile(referencePhone, path);
  }
  const readRows = ({ database }) =>
    selectJsonRows(database, 'SELECT data FROM staff_records');
  const expectedRows = await readRows(referencePhone);
  expect(expectedRows[0].copies).toHaveLength(2);

  const archivePath = await createTestArchive(otherPhone);
  await mergeTestArchive(phone, archivePath);
  expect(await readRows(phone)).toEqual(expectedRows);
  const [{ preview }] = await mergeTestArchive(phone, archivePath);
  expect(preview.updated.counts).toEqual({});
});
