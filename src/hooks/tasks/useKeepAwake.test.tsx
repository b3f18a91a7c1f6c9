import { renderHook } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/adapters/createFakeDevice';
import { AdaptersContext } from '../../context/ServicesContext';
import { useKeepAwake } from './useKeepAwake';

it('keeps the screen awake until the last caller is done', () => {
  const adapters = { device: createFakeDevice() };
  const Providers = ({ children }) => (
    <AdaptersContext value={adapters}>{children}</AdaptersContext>
  );
  const firstCaller = renderHook(() => useKeepAwake(true), {
    wrapper: Providers,
  });
  const secondCaller = renderHook(() => useKeepAwake(true), {
    wrapper: Providers,
  });
  secondCaller.unmount();
  expect(adapters.device.isKeptAwake).toBe(true);
  firstCaller.unmount();
  expect(adapters.device.isKeptAwake).toBe(false);
});
