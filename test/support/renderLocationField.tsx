import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { LocationField } from '../../src/components/location/LocationField';
import { createLocationInput } from '../../src/domain/location/location';
import { bindGpsToAppState } from '../../src/hooks/location/useGps';
import { createGpsTracker } from '../../src/services/location/createGpsTracker';
import { createFakeDevice } from '../adapters/createFakeDevice';
import { createMemoryStore } from '../adapters/createMemoryStore';
import { createFakeGps } from '../adapters/location/createFakeGps';
import { createReading } from './createReading';
import { ScreenProviders } from './ScreenProviders';

/** Renders the required location of a new form, expanded; the options override that. */
export async function renderLocationField({
  input,
  isCollapsed,
  ...props
} = {}) {
  const gps = createFakeGps();
  const queryClient = new QueryClient();
  const adapters = {
    gps,
    device: createFakeDevice(),
    preferences: createMemoryStore(),
  };
  const services = { adapters, gpsTracker: createGpsTracker(gps) };
  const field = {
    gps,
    input: null,
    emitFix: (northM, accuracyM) =>
      act(() => gps.emitReading(createReading(northM, accuracyM))),
    remountForm: () => screen.rerender(<Form key="remounted" />),
  };

  function Form() {
    const [value, setValue] = useState({
      ...createLocationInput(null),
      ...input,
    });
    field.input = value;
    return (
      <LocationField
        name="location"
        label="Location"
        isRequired
        canFillAutomatically
        value={value}
        onChange={setValue}
        {...props}
      />
    );
  }

  function Providers({ children }) {
    useEffect(() => bindGpsToAppState(services.gpsTracker), []);
    return (
      <ScreenProviders services={services} queryClient={queryClient}>
        {children}
      </ScreenProviders>
    );
  }

  render(<Form />, { wrapper: Providers });
  await act(() => jest.advanceTimersByTimeAsync(0));
  if (!isCollapsed) {
    fireEvent.press(screen.getByTestId('location-line'));
  }
  return field;
}
