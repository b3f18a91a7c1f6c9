const INDIC_DIGITS = [...'૦૧૨૩૪૫૬૭૮૯०१२३४५६७८९'];
const INVISIBLE_CHARACTERS = '\u00A0\u200B\u200C\u200D\u200E\u200F\uFEFF';

/**
 * Returns SQL that is equal for spellings of a tree number or compartment that differ in case,
 * spacing or digit script. A query uses trees_by_number only if it repeats these expressions.
 * Nest no more calls: SQLite before 3.46, as in many desktop tools, could not open the file.
 */
export function createKeyExpression(textExpression: string): string {
  const withAsciiDigits = INDIC_DIGITS.reduce(
    (expression, digit, index) =>
      `replace(${expression}, '${digit}', '${index % 10}')`,
    `replace(ifnull(${textExpression}, ''), ' ', '')`,
  );
  return `lower(trim(${withAsciiDigits}, '${INVISIBLE_CHARACTERS}'))`;
}

export const COMPARTMENT_KEY = createKeyExpression("data ->> 'compartment'");
export const TREE_NUMBER_KEY = createKeyExpression("data ->> 'treeNumber'");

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
const INCREMENT_STATUS_COUNT = `INSERT INTO status_counts VALUES (new.type, new.status, 1)
  ON CONFLICT DO UPDATE SET record_count = record_count + 1;`;
const DECREMENT_STATUS_COUNT = `UPDATE status_counts SET record_count = record_count - 1
  WHERE type = old.type AND status = old.status;`;

/** Triggers keep these tables in step with `records`, so reading them never scans it. */
export const ENTRY_SCHEMA = [
  `CREATE INDEX trees_by_number ON records (${COMPARTMENT_KEY}, ${TREE_NUMBER_KEY}, local_date)
  WHERE type = 'tree'`,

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

  `CREATE TABLE status_counts (
    type TEXT NOT NULL,
    status TEXT NOT NULL,
    record_count INTEGER NOT NULL,
    PRIMARY KEY (type, status)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER increment_status_count AFTER INSERT ON records
  WHEN new.status IS NOT NULL BEGIN ${INCREMENT_STATUS_COUNT} END`,
  `CREATE TRIGGER move_status_count AFTER UPDATE OF status ON records
  WHEN old.status <> new.status BEGIN ${DECREMENT_STATUS_COUNT} ${INCREMENT_STATUS_COUNT} END`,
  `CREATE TRIGGER decrement_status_count AFTER DELETE ON records
  WHEN old.status IS NOT NULL BEGIN ${DECREMENT_STATUS_COUNT} END`,
];
