export const reports = {};

export const reportErrors = {};
