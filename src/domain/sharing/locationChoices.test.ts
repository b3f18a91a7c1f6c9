import { createLocationChoices, isLocationIncluded } from './locationChoices';

it('starts off for a chat and on for a report', () => {
  expect(isLocationIncluded({}, 'chat', ['sighting'])).toBe(false);
  expect(isLocationIncluded({}, 'report', ['sighting'])).toBe(true);
});

it('keeps a choice to its channel and record type', () => {
  const choices = {
    ...createLocationChoices('chat', ['rescue'], true),
    ...createLocationChoices('report', ['rescue'], false),
  };
  expect(isLocationIncluded(choices, 'chat', ['rescue'])).toBe(true);
  expect(isLocationIncluded(choices, 'chat', ['rescue', 'sighting'])).toBe(
    false,
  );
  expect(isLocationIncluded(choices, 'report', ['rescue'])).toBe(false);
  expect(isLocationIncluded(choices, 'report', ['tree'])).toBe(true);
});
