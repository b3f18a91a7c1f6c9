export const BACKUP_SCHEMA = [
  `CREATE TABLE last_backups (
    destination TEXT PRIMARY KEY CHECK (destination IN ('drive', 'file')),
    created_at TEXT NOT NULL,
    revision INTEGER NOT NULL,
    drive_file_id TEXT
  ) STRICT`,

  // Work that a later launch finishes when the app is killed.
  `CREATE TABLE pending_operations (
    name TEXT PRIMARY KEY,
    data TEXT NOT NULL CHECK (json_valid(data))
  ) STRICT`,
];
