export const imports = {
  title: 'Import a register',
  introduction:
    'Add an old register from an Excel or CSV file. You will see every row before anything is added.',
  chooseFile: 'Choose file',
  otherFile: 'Choose another file',
  reading: 'Reading the file',
  checking: 'Checking the rows',
  adding: 'Adding the records',
  add_one: 'Add {{count}} record',
  add_other: 'Add {{count}} records',
  added_one: '{{count}} record added.',
  added_other: '{{count}} records added.',
  addedToStaff: 'Under My staff: {{staffRowCount}}.',
  nothingToAdd: 'Nothing to add',
  recordType: 'Register of',
  sheet: 'Sheet',
  headingRow: 'Row of headings',
  noHeadingRow: 'There is none',
  columns: 'Columns',
  allColumnsUsed: 'All are used',
  unusedColumns: 'Not used: {{headings}}',
  noColumn: 'Not in the file',
  constant: 'One value for all rows',
  constantLabel: '{{label}}, for all rows',
  defaultValue: 'Not in the file ({{value}})',
  example: 'For example: {{text}}',
  unit: '{{label}}: unit in the file',
  keepUnused: 'Copy unused columns into the notes',
  missingColumns: 'No column was found for: {{labels}}.',
  ambiguousColumns: 'More than one column could be: {{labels}}. Choose one.',
  chooseColumns: 'Choose columns',
  dateQuestion: 'Which date is meant in row {{rowNumber}}?',
  dateHint:
    'Day and month may be exchanged in this file. Your answer applies to all such dates.',
  row: 'Row {{rowNumber}}',
  staffName: 'Staff name',
  recordId: 'Record ID',
};

export const importGroups = {
  rejectedRows: 'Cannot be added',
  doubtfulRows: 'To check',
  newRows: 'To add',
  staffRows: 'For My staff',
  knownRows: 'Already here',
  skippedRows: 'Titles and totals',
};

export const importWarnings = {
  futureDate: 'It will be added, but its date is in the future.',
  outsideGujarat: 'It will be added, but its location is outside Gujarat.',
  implausibleGirth:
    'It will be added, but its girth is unusual for its height. Check the units.',
  ambiguousClock:
    'It will be added with a time before sunrise. For the afternoon, write pm after the time in the file.',
  assumedStatus:
    'It has no status, so it will be listed as pending every month. Under Columns you can give all rows one status.',
  undatedRelease:
    'It has no release date, so it will be added as an open case.',
};

export const lengthUnits = {
  cm: 'Centimetres',
  m: 'Metres',
  km: 'Kilometres',
  mm: 'Millimetres',
  inch: 'Inches',
  ft: 'Feet',
  mile: 'Miles',
};

export const errors = {
  registerUnreadable:
    'The register could not be opened. Download it to the phone and try again.',
  registerUnsupported: 'This is not an Excel or CSV file.',
  registerDamaged:
    'The file is incomplete or damaged. Ask for it again, or save it again in Excel.',
  registerLocked: 'The file has a password. Save a copy without it in Excel.',
  registerEmpty: 'The file has no rows.',
  registerTooLarge:
    'The file is larger than 20 MB, or holds too much. Divide it into smaller files.',
  registerTooManyRows:
    'A sheet has more than 50,000 rows. Divide it into smaller files.',
  registerQuotes:
    'A quotation mark (") in row {{rowNumber}} is not closed. Correct it, or save the file as an Excel workbook.',
  registerColumnMissing: 'A column that every row needs was not found.',
  registerColumnAmbiguous: 'Two columns have headings that mean the same.',
  importFailed:
    'The records could not be added. Nothing was changed. Try again.',
  notADate: 'Write a real date with the day first, such as 25/01/2026.',
  severalDates: 'This cell has two dates. Give each day its own row.',
  ambiguousDate:
    'The day and the month can be read in two ways. Say above which date is meant.',
  notATime: 'Write a time such as 17:30 or 5:30 pm.',
  ambiguousTime:
    'This number can mean two different times. Write the time like 10:30.',
  ambiguousPoint:
    'Other numbers in this file have a decimal comma, so this point can mean two things. Write it like 1,25 or like 1250.',
  notYesOrNo: 'Write Yes or No.',
  unknownOption: 'Write one of these:',
  unitMissing: 'The file does not say which unit this is in. Choose the unit.',
  coordinatesSwapped:
    'Latitude and longitude seem to be exchanged. In Gujarat the latitude is from 20 to 25.',
  cellTextLost:
    'Letters were lost when the file was saved. Save it as an Excel workbook or as “CSV UTF-8”.',
  cellFormulaError: 'The cell shows an error of Excel. Type the value in it.',
  cellMergedNumber:
    'This cell is merged with the row above, so the number could be for each row or for all together. Give each row its own.',
  cellConflict: 'This does not agree with the other columns of the row.',
  otherTable:
    'This row is in a second table, with other columns or units. Put that table in a sheet of its own.',
  rowTooLong:
    'The row has more cells than there are headings, so its values may have shifted. Look for an extra comma.',
};
