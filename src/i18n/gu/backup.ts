import type * as en from '../en/backup';

export const backup: typeof en.backup = {};

export const backupErrors: typeof en.backupErrors = {};
