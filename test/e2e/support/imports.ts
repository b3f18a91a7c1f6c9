import { fillFields, tapControls } from './app';
import { importFile } from './map';

/** It lacks a condition and a girth unit, has its months first, and has one wrong height. */
const TREE_REGISTER = `Tree register
No.,Date,Species,Girth,Height,Marked by
1,03/04/2026,Teak,1.2,15,Guard 1
2,03/25/2026,Neem,0.9,9,Guard 1
3,03/26/2026,Teak,1.1,tall,Guard 2
,,Total,3.2,,`;

/** With the import screen open, chooses content as a file. */
export function chooseRegister(page, content = TREE_REGISTER) {
  return importFile(page, 'import-choose-file', 'પત્રક', content);
}

export async function walkImport(page, visitScreen) {
  await visitScreen('import', 'import', 'open-settings', 'open-import');
  await chooseRegister(
    page,
    'તારીખ,પ્રજાતિ,ઘેરાવો,ઊંચાઈ,હાલત\n3/4/26,સાગ,120,15,સૂકું\n3/25/26,સાગ,90,9,સૂકું',
  );
  await visitScreen('import-questions', 'import-rejectedRows');
  await fillFields(page, { 'unit-girthCm': 'cm' });
  await visitScreen('import-preview', 'import-row', 'import-newRows');
  await visitScreen('import-columns', 'field-headingRow', 'import-columns');
  await tapControls(page, 'import-columns-done');
}
