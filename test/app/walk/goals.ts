import { RECORD_TABLES } from '../../../src/domain/backup/archiveLayout';
import { RECORD_TYPES } from '../../../src/domain/records/record';

/**
 * A goal biases the walk along its route, whose entries are patterns of control names, or system
 * events. isReached is asked about each row that a step changes. A goal with recordType needs a
 * saved record of that type.
 */
function createRecordGoals(type) {
  const isOfType = change => change.tableName === RECORD_TABLES[type];
  const detailRoute = [`tile-${type}`, 'record-row'];
  return [
    {
      name: `save ${type}`,
      route: [`tile-add-${type}`, 'record-save'],
      isReached: change => isOfType(change) && !change.before,
    },
    {
      name: `edit ${type}`,
      recordType: type,
      route: [
        ...detailRoute,
        'record-edit',
        'field-(species|workDone|village)',
        'record-save',
      ],
      isReached: change => isOfType(change) && change.before && change.after,
    },
    {
      name: `delete and undo ${type}`,
      recordType: type,
      route: [...detailRoute, 'record-delete', 'notice-undo'],
      isReached: change => isOfType(change) && !change.before && change.isUndo,
    },
  ];
}

/** Every walk continues until it has reached all of these. */
export const REQUIRED_GOALS = [
  ...RECORD_TYPES.flatMap(createRecordGoals),
  {
    name: 'save a photo',
    route: [
      'home-camera',
      'camera-shutter',
      'camera-done',
      'photo-type-.*',
      'record-save',
    ],
    isReached: ({ after }) => after?.type && after.photos?.length > 0,
  },
  {
    name: 'save a patrol',
    // A patrol can be running already, or can start without recording.
    route: [
      'goodGps',
      'patrol-(start|resume|map)',
      'background',
      'patrol-(resume|map)',
      'pause',
      'patrol-end',
      'record-save',
    ],
    isReached: ({ after }) => after?.type && after.track,
  },
  {
    name: 'run a tally',
    route: ['tile-add-tree', 'record-save-next'],
    isReached: ({ after, rows }) =>
      after?.type &&
      after.tallyId &&
      rows.filter(({ tallyId }) => tallyId === after.tallyId).length > 1,
  },
];

/** Entrances to features that lie several taps deep. After its route, such a goal is a free walk. */
export const OPTIONAL_GOALS = [
  '',
  'tile-add-.* photo-camera camera-shutter camera-done',
  'tile-(tree|sighting|livestockKill|rescue) selection-start selection-all selection-change',
  'tile-tourDiary open-calendar calendar-select calendar-select-missing calendar-mark',
  'tile-tourDiary open-calendar calendar-2.*',
  'tile-tree open-tallies tally-row',
  'tile-tree open-tallies open-volume-methods volume-table-add volume-table-save',
  'tile-livestockKill record-row',
  'tile-livestockKill record-row record-edit claim-add record-save',
  'tile-rescue record-row',
  'open-map map-layers map-open-overlays overlay-import',
  'open-map map-tools map-tool-.* measure-add-.* measure-add-.*',
  'open-reports field-period-thisMonth report-generate',
  'open-reports field-recordType-.* more-details field-format-(csv|xlsx) report-generate file-save',
  'open-reports staff-open staff-add staff-member',
  'open-reports staff-send staff-share',
  'open-reports open-summary',
  'open-settings backup-file file-save',
  'open-settings restore-file restore-(merge|replace)',
  'open-settings open-import import-choose-file import-confirm',
].map(text => ({
  name: 'explore',
  route: text.split(' ').filter(Boolean),
}));
