import { backup, backupErrors } from './backup';
import * as common from './common';
import * as entry from './entry';
import { coreErrors } from './errors';
import * as fields from './fields';
import * as form from './form';
import * as home from './home';
import { location, locationErrors } from './location';
import { map, mapErrors } from './map';
import { photoErrors, photos } from './photos';
import * as profile from './profile';
import * as records from './records';
import * as recovery from './recovery';
import { reportErrors, reports } from './reports';
import * as settings from './settings';

export const gu = {
  ...common,
  ...entry,
  ...fields,
  ...form,
  ...home,
  ...profile,
  ...records,
  ...recovery,
  ...settings,
  backup,
  location,
  map,
  photos,
  reports,
  errors: {
    ...coreErrors,
    ...backupErrors,
    ...locationErrors,
    ...mapErrors,
    ...photoErrors,
    ...reportErrors,
  },
};
