import { assertPortableStatement } from './assertPortableStatement';

it.each([
  ['SELECT 1; SELECT 2', [], 'single statement'],
  [
    'CREATE TRIGGER t AFTER INSERT ON a BEGIN SELECT 1; END; SELECT 2',
    [],
    'single statement',
  ],
  ['SELECT ?, ?', [1], 'Expected 2 parameters, received 1'],
  ['SELECT ?1, ?1', [1, 1], 'Expected 1 parameters, received 2'],
  ['SELECT ?', [undefined], 'received undefined'],
  ['SELECT ?', [NaN], 'received NaN'],
  ['SELECT ?', [true], 'received true'],
  ['CREATE VIRTUAL TABLE a USING fts5(b)', [], 'built without'],
  ['CREATE VIRTUAL TABLE a USING rtree(id, x, y)', [], 'built without'],
  ['SELECT FLOOR (lat) FROM a', [], 'built without'],
])(
  'rejects %s with parameters %p',
  (statement, parameters, expectedMessage) => {
    expect(() => assertPortableStatement(statement, parameters)).toThrow(
      expectedMessage,
    );
  },
);

it.each([
  ["SELECT 'it''s; sqrt(?)', ?; -- why?", ['a; b']],
  ['SELECT ?2, ?1, ?', [1, null, 'a']],
  ['SELECT round(lat), abs(lng) FROM a', []],
  ['CREATE TRIGGER t AFTER INSERT ON a BEGIN SELECT 1; SELECT 2; END;', []],
])('accepts %s', (statement, parameters) => {
  expect(() => assertPortableStatement(statement, parameters)).not.toThrow();
});
