import {
  listDivisionSuggestions,
  resolveCircleName,
} from './officeSuggestions';

const divisions = listDivisionSuggestions('en');
const [firstDivision] = divisions;

it('gives each chosen division its own circle, whichever was chosen before', () => {
  let circleName = '';
  for (const division of divisions) {
    circleName = resolveCircleName(circleName, division);
    expect(circleName).toBe(division.detail);
  }
  expect(circleName).not.toBe(firstDivision.detail);
});

it.each([listDivisionSuggestions('gu')[0].detail, 'Unlisted circle'])(
  'keeps the typed circle %s',
  circleName => {
    expect(resolveCircleName(circleName, firstDivision)).toBe(circleName);
  },
);
