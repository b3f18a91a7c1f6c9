import { isBackupOverdue } from './backupStatus';

const NOW = new Date('2026-03-10T09:30:00+05:30');

it.each([
  [null, 0, false],
  [null, 1, true],
  ['2026-03-03T09:31:00+05:30', 4, false],
  ['2026-03-03T09:30:00+05:30', 4, true],
  ['2025-01-01T00:00:00+05:30', 0, false],
  ['2031-01-01T00:00:00+05:30', 4, true],
])(
  'a last backup at %s with %i changed records is overdue: %s',
  (createdAt, changedRecordCount, isOverdue) => {
    const lastBackups = createdAt ? [{ createdAt, revision: 1 }] : [];
    expect(
      isBackupOverdue(
        { lastBackups, changedRecordCount, hasChanges: changedRecordCount > 0 },
        NOW,
      ),
    ).toBe(isOverdue);
  },
);

it('is overdue after a week when only other data than records has changed', () => {
  const lastBackups = [{ createdAt: '2026-03-01T09:30:00+05:30', revision: 1 }];
  const status = { lastBackups, changedRecordCount: 0, hasChanges: true };
  expect(isBackupOverdue(status, NOW)).toBe(true);
});
