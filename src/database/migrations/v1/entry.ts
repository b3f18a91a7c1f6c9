function createHistoryInsert(fieldCondition: string): string {
  return `INSERT INTO value_history
    SELECT category, new.data ->> name, 1, new.revision, new.local_date || new.local_time
    FROM history_fields WHERE type = new.type AND new.data ->> name <> '' AND ${fieldCondition}
    ON CONFLICT DO UPDATE SET
      value = excluded.value, use_count = use_count + 1, revision = excluded.revision,
      used_at = max(used_at, excluded.used_at);`;
}

// An upsert, so that a value in two fields of one record is subtracted twice.
function createHistoryRemoval(fieldCondition: string): string {
  return `INSERT INTO value_history
    SELECT category, old.data ->> name, 0, 0, ''
    FROM history_fields WHERE type = old.type AND old.data ->> name <> '' AND ${fieldCondition}
    ON CONFLICT DO UPDATE SET use_count = use_count - 1;`;
}

const IS_FIELD_CHANGED = 'old.data ->> name IS NOT new.data ->> name';

/** Triggers keep these tables in step with `records`, so reading them never scans it. */
export const ENTRY_SCHEMA = [
  `CREATE INDEX trees_by_number ON records (compartment_key, tree_number_key, local_date)
  WHERE tree_number_key IS NOT NULL`,

  `CREATE TABLE history_fields (
    type TEXT NOT NULL,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    PRIMARY KEY (type, name)
  ) STRICT, WITHOUT ROWID`,
  `INSERT INTO history_fields VALUES
    ('tree', 'species', 'tree'),
    ('tree', 'compartment', 'compartment'),
    ('tourDiary', 'fromPlace', 'place'),
    ('tourDiary', 'toPlace', 'place'),
    ('tourDiary', 'nightHaltPlace', 'place'),
    ('tourDiary', 'purpose', 'purpose'),
    ('sighting', 'species', 'animal'),
    ('livestockKill', 'village', 'village'),
    ('livestockKill', 'suspectedPredator', 'predator'),
    ('rescue', 'species', 'animal'),
    ('rescue', 'careCentre', 'careCentre')`,
  `CREATE TABLE value_history (
    category TEXT NOT NULL,
    value TEXT NOT NULL COLLATE NOCASE,
    use_count INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    used_at TEXT NOT NULL,
    PRIMARY KEY (category, value)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX value_history_by_recency ON value_history (category, revision, used_at)',
  `CREATE TRIGGER insert_history_values AFTER INSERT ON records BEGIN
    ${createHistoryInsert('true')}
  END`,
  `CREATE TRIGGER update_history_values AFTER UPDATE OF data ON records BEGIN
    ${createHistoryInsert(IS_FIELD_CHANGED)}
    ${createHistoryRemoval(IS_FIELD_CHANGED)}
  END`,
  `CREATE TRIGGER remove_history_values AFTER DELETE ON records BEGIN
    ${createHistoryRemoval('true')}
  END`,
  `CREATE TRIGGER delete_unused_history_value AFTER UPDATE OF use_count ON value_history
  WHEN new.use_count = 0 BEGIN
    DELETE FROM value_history WHERE category = new.category AND value = new.value;
  END`,
];
