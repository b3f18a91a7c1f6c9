export const backup = {};

export const backupErrors = {};
