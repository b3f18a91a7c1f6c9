import {
  addRecord,
  expect,
  fillFields,
  getControl,
  openFreshApp,
  openHome,
  PROFILE_INPUTS,
  tapControls,
  test,
} from './support/app';

test.use({ viewport: { width: 320, height: 568 } });

test(
  'the first launch shows a scrolling popup whose Save waits for valid fields',
  { tag: '@acceptance-1' },
  async ({ page }) => {
    await openFreshApp(page);
    const scroll = getControl(page, 'profile-scroll');
    expect(
      await scroll.evaluate(
        element => element.scrollHeight > element.clientHeight,
      ),
    ).toBe(true);
    await page.keyboard.press('Escape');
    for (const [name, value] of Object.entries(PROFILE_INPUTS)) {
      await expect(getControl(page, 'profile-save')).toBeDisabled();
      await fillFields(page, { [name]: value });
    }
    expect(await scroll.evaluate(element => element.scrollTop)).toBeGreaterThan(
      0,
    );
    await tapControls(page, 'profile-save');
    await expect(getControl(page, 'profile-summary')).toContainText(
      'Test Forester',
    );
    await page.reload();
    await expect(getControl(page, 'count-tree')).toHaveText('0');
  },
);

test('a beat guard can reach Beat and Save with large text', async ({
  page,
}) => {
  await openFreshApp(page, { fontScale: 1.5 });
  await fillFields(page, { ...PROFILE_INPUTS, designation: 'BeatGuard' });
  await expect(getControl(page, 'profile-missing')).toHaveText(
    'Still needed: Beat',
  );
  await getControl(page, 'field-beat').focus();
  await expect(getControl(page, 'field-beat')).toBeInViewport({ ratio: 0.9 });
  await page.keyboard.type('Dedakadi');
  await expect(getControl(page, 'profile-save')).toBeInViewport({ ratio: 1 });
  await tapControls(page, 'profile-save');
  await expect(getControl(page, 'profile-summary')).toContainText('Dedakadi');
});

test('a transfer with a mistaken date is questioned, corrected and deleted', async ({
  page,
}) => {
  await page.clock.setSystemTime('2027-01-07T10:00:00+05:30');
  await openHome(page);
  await addRecord(page, 'tree');
  await tapControls(page, 'open-settings', 'open-profile');
  await fillFields(page, { range: 'Jamvala' });
  await tapControls(page, 'profile-save');
  await expect(getControl(page, 'profile-save')).toBeDisabled();
  await fillFields(page, { postingChange: 'transfer' });
  await tapControls(page, 'profile-save');
  await expect(page.getByText('That is today.')).toBeVisible();
  await tapControls(page, 'dialog-cancel');
  await fillFields(page, { effectiveFrom: '2027-12-20' });
  await tapControls(page, 'profile-save');
  await expect(page.getByText('That date is still to come.')).toBeVisible();
  await tapControls(page, 'dialog-confirm');
  await expect(getControl(page, 'profile-summary')).toContainText('Jamvala');

  await tapControls(page, 'open-postings');
  const rows = getControl(page, 'posting-row');
  await expect(rows).toHaveText([
    /Not started yet.*Jamvala/,
    /Present posting/,
  ]);
  await getControl(page, 'posting-edit').first().click();
  await fillFields(page, { effectiveFrom: '2026-12-20' });
  await tapControls(page, 'posting-save');
  await expect(rows).toHaveText([
    /Present posting.*Jamvala.*From 20 Dec 2026/,
    /Until 19 Dec 2026/,
  ]);
  await getControl(page, 'posting-delete').first().click();
  await tapControls(page, 'dialog-confirm');
  await expect(rows).toHaveText([/Sasan.*All dates/]);
  await expect(getControl(page, 'posting-delete')).toHaveCount(0);
});
