import {
  expect,
  fillFields,
  fillNewRecord,
  getControl,
  openHome,
  openHomeWithSamples,
  saveForm,
  tapControls,
  test,
} from './support/app';
import { takePhoto } from './support/photos';

const USUAL_INPUTS = {
  tree: { species: 'સાગ', girthCm: '314', heightM: '20', condition: 'healthy' },
  sighting: {
    species: 'દીપડો',
    count: '3',
    femaleCount: '1',
    young: '2',
    evidence: 'direct',
  },
  livestockKill: {
    ownerName: 'માલિક 1',
    village: 'તાલાલા',
    suspectedPredator: 'દીપડો',
    livestockType: 'cow',
    number: '1',
  },
  rescue: { reason: 'well_fall' },
  tourDiary: {
    startTime: '00:00',
    endTime: '23:59',
    toPlace: 'ડેડકડી',
    mode: 'foot',
    purpose: 'ફેરણું',
    distanceKm: '12',
  },
};

function measureOverflowPx(page) {
  return getControl(page, 'record-form-body').evaluate(
    body => body.scrollHeight - body.clientHeight,
  );
}

test.describe('in Gujarati at 360x740', () => {
  test.use({ locale: 'gu-IN', viewport: { width: 360, height: 740 } });

  test('the usual entry of each type, with a photo, fits one screen', async ({
    page,
  }) => {
    await openHomeWithSamples(page, 40);
    for (const [recordType, inputs] of Object.entries(USUAL_INPUTS)) {
      await tapControls(page, `tile-${recordType}`, 'record-add');
      await expect(getControl(page, 'location-value')).toBeInViewport();
      for (const name of Object.keys(inputs)) {
        await expect(getControl(page, `field-${name}`)).toBeInViewport({
          ratio: 1,
        });
      }
      if (recordType === 'rescue') {
        await getControl(page, 'shortcut-species').first().click();
      }
      await fillFields(page, inputs);
      await takePhoto(page);
      await expect
        .poll(() => measureOverflowPx(page), { message: recordType })
        .toBe(0);
      await saveForm(page);
      // A restart drops the notice of the save, which would take height from the next form.
      await page.reload();
    }
  });
});

test('"More details" counts its values while closed, and opens for an error', async ({
  page,
}) => {
  await openHome(page);
  await fillNewRecord(page, 'sighting', { subAdults: 'x', notes: 'At dusk' });
  await tapControls(page, 'more-details');
  await expect(getControl(page, 'field-subAdults')).toBeHidden();
  await expect(getControl(page, 'more-details')).toContainText('2 filled');
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'error-subAdults')).toBeInViewport();
  await fillFields(page, { subAdults: '2' });
  await saveForm(page);
  await expect(getControl(page, 'value-notes')).toHaveText('At dusk');
});
