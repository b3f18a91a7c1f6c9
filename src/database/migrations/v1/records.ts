const INCREMENT_COUNT = `INSERT INTO record_counts VALUES (new.type, ifnull(new.status, ''), 1)
  ON CONFLICT DO UPDATE SET record_count = record_count + 1;`;
const DECREMENT_COUNT = `UPDATE record_counts SET record_count = record_count - 1
  WHERE type = old.type AND status = ifnull(old.status, '');`;

export const RECORD_SCHEMA = [
  `CREATE TABLE records (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    local_date TEXT NOT NULL,
    local_time TEXT NOT NULL,
    lat REAL,
    lng REAL,
    status TEXT,
    compartment_key TEXT,
    tree_number_key TEXT,
    revision INTEGER NOT NULL,
    terms TEXT NOT NULL,
    data TEXT NOT NULL CHECK (json_valid(data))
  ) STRICT`,
  'CREATE INDEX records_by_time ON records (type, local_date, local_time)',
  'CREATE INDEX records_by_status ON records (type, status, local_date, local_time) WHERE status IS NOT NULL',
  'CREATE INDEX records_by_revision ON records (revision)',
  `CREATE INDEX rescues_by_release_date ON records (substr(data ->> 'releasedAt', 1, 10))
  WHERE data ->> 'action' = 'treated_released'`,

  // Orders writes without the phone's clock, which can be wrong.
  'CREATE TABLE revision_counter (revision INTEGER NOT NULL) STRICT',
  'INSERT INTO revision_counter VALUES (0)',

  // Makes the counts on Home independent of the number of records.
  `CREATE TABLE record_counts (
    type TEXT NOT NULL,
    status TEXT NOT NULL,
    record_count INTEGER NOT NULL,
    PRIMARY KEY (type, status)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER increment_record_count AFTER INSERT ON records BEGIN ${INCREMENT_COUNT} END`,
  `CREATE TRIGGER move_record_count AFTER UPDATE OF status ON records
  WHEN old.status IS NOT new.status BEGIN ${DECREMENT_COUNT} ${INCREMENT_COUNT} END`,
  `CREATE TRIGGER decrement_record_count AFTER DELETE ON records BEGIN ${DECREMENT_COUNT} END`,

  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
    sort_index INTEGER NOT NULL,
    lat REAL,
    lng REAL,
    taken_at TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX photos_by_record ON photos (record_id, sort_index)',

  `CREATE TABLE stores (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('staged', 'current', 'retired'))
  ) STRICT`,
  "CREATE UNIQUE INDEX one_current_store ON stores (state) WHERE state = 'current'",

  'CREATE TABLE drafts (record_id TEXT PRIMARY KEY, data TEXT NOT NULL CHECK (json_valid(data))) STRICT',
];
