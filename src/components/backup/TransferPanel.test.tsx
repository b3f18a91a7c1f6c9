import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SAMPLE_PROFILE } from '../../../dev/sampleData/insertSampleRecords';
import { createFakeDevice } from '../../../test/adapters/createFakeDevice';
import { createMemoryStore } from '../../../test/adapters/createMemoryStore';
import { ScreenProviders } from '../../../test/support/ScreenProviders';
import { DateTimeField } from '../forms/DateFields';
import { TransferPanel } from './TransferPanel';

jest.mock('../forms/DateFields', () => ({ DateTimeField: () => null }));
jest.mock('../ui/Sheet', () => ({
  SheetPanel: ({ children, footer }) => (
    <>
      {children}
      {footer}
    </>
  ),
}));

it('checks the date against the direction that is chosen now', async () => {
  const firstPosting = { ...SAMPLE_PROFILE, effectiveFrom: null };
  const histories = {
    local: [firstPosting],
    backup: [firstPosting, { ...firstPosting, effectiveFrom: '2026-06-01' }],
  };
  const onAnswer = jest.fn();
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const services = {
    adapters: { preferences: createMemoryStore(), device: createFakeDevice() },
  };
  render(
    <ScreenProviders services={services} queryClient={queryClient}>
      <TransferPanel histories={histories} onAnswer={onAnswer} />
    </ScreenProviders>,
  );
  const confirmButton = await screen.findByTestId(
    'transfer-confirm',
    {},
    { timeout: 30_000 },
  );
  const getDateField = () => screen.UNSAFE_getByType(DateTimeField).props;

  act(() => getDateField().onChange('2026-03-01'));
  expect(getDateField().error).toBeUndefined();
  fireEvent.press(confirmButton);
  expect(getDateField().error).toMatch(/does not fit/);
  expect(onAnswer).not.toHaveBeenCalled();

  fireEvent.press(screen.getByTestId(/toBackup/));
  expect(getDateField().error).toBeUndefined();
  fireEvent.press(confirmButton);
  expect(onAnswer.mock.calls).toEqual([
    [{ choice: 'alternative', transferDate: '2026-03-01' }],
  ]);
});
