import { assignDefaultLabels } from './overlayColumns';

function listDefaultLabels(rows) {
  const features = rows.map(attributes => ({ properties: { attributes } }));
  Array.from(assignDefaultLabels(features));
  return features.map(({ properties }) => properties.name ?? '').join();
}

/** Each column is a comma-separated list of its cells. */
function convertToRows(columns) {
  const rows = [];
  for (const [key, cells] of Object.entries(columns)) {
    cells.split(',').forEach((cell, index) => {
      rows[index] = { ...rows[index], ...(cell && { [key]: cell }) };
    });
  }
  return rows;
}

it.each([
  [
    'the finest place',
    { RANGE: 'R,S,T', Village: 'A,A,B', Id: '1,2,3' },
    'A,A,B',
  ],
  [
    'a coarser place when the finest is constant',
    { Beat: 'A,B', Village: 'V,V' },
    'A,B',
  ],
  ['a name before a number', { WARD_NO: '1,2', WARD_NAME: 'A,B' }, 'A,B'],
  ['a key cut to ten letters', { Range: 'R,S', COMPARTMEN: '7,8' }, '7,8'],
  ['a Gujarati key', { 'ગામનું નામ': 'A,B', ક્રમ: '1,2' }, 'A,B'],
  [
    'another name column when no place differs',
    { Range: 'R,R', FAC_DESC: 'A,B' },
    'A,B',
  ],
  [
    'the finest place of a single shape',
    { Circle: 'C', Beat: 'A', Range: 'R' },
    'A',
  ],
  [
    'the next place for an empty cell',
    { Beat: 'X,X,Y', Village: 'A,B,' },
    'A,B,Y',
  ],
  [
    'no row number',
    { FID: '0,1', OBJECTID: '1,2', Sr_No: '1,2', Beat_ID: '1,2' },
    ',',
  ],
  ['no row number under Name', { Name: '0,1', Beat: 'A,B' }, 'A,B'],
  [
    'no person',
    { Owner_Name: 'P,Q', Beat_Guard: 'P,Q', RFO_NAME: 'P,Q', Range: 'R,R' },
    'R,R',
  ],
  ['no person under Name', { NAME: 'Shri P,Smt. Q', Plot_No: '4,5' }, '4,5'],
  ['no measurement', { Plot_Area: '2.5,3.5', Village: 'A,B' }, 'A,B'],
])('labels shapes with %s', (_, columns, expectedLabels) => {
  expect(listDefaultLabels(convertToRows(columns))).toBe(expectedLabels);
});

it.each(['Comptt. No.', 'CPT_NO', 'કંપાર્ટમેન્ટ નં.', 'સર્વે નંબર', 'Khasra_No'])(
  'takes %s for a finer place than the beat',
  key => {
    const rows = convertToRows({ Beat: 'A,A,B', [key]: '40,41,42' });
    expect(listDefaultLabels(rows)).toBe('40,41,42');
  },
);

it('chooses a column for each layer of a mixed file', () => {
  expect(
    listDefaultLabels(
      [{ Beat: 'A,B' }, { Compt_No: '1,2' }, { Village: 'V,W' }].flatMap(
        convertToRows,
      ),
    ),
  ).toBe('A,B,1,2,V,W');
});
