export interface ReportAdapters {}
