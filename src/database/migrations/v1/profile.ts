export const PROFILE_SCHEMA = [
  'CREATE TABLE profiles (id TEXT PRIMARY KEY, data TEXT NOT NULL CHECK (json_valid(data))) STRICT',
  `CREATE TABLE postings (
    id TEXT PRIMARY KEY,
    effective_from TEXT,
    data TEXT NOT NULL CHECK (json_valid(data))
  ) STRICT`,
];
