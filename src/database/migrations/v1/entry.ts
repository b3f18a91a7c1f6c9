export const ENTRY_SCHEMA: string[] = [];
