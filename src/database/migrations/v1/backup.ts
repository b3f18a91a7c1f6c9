export const BACKUP_SCHEMA: string[] = [];
