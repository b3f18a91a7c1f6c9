import { NavigationContext } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { LocationField } from '../../src/components/location/LocationField';
import { GpsProvider } from '../../src/context/GpsContext';
import { PreferencesProvider } from '../../src/context/PreferencesContext';
import { ScreenResultProvider } from '../../src/context/ScreenResultContext';
import { AdaptersContext } from '../../src/context/ServicesContext';
import { createLocationInput } from '../../src/domain/geo/location';
import { createFakeDevice } from '../adapters/createFakeDevice';
import { createMemoryStore } from '../adapters/createMemoryStore';
import { createFakeGps } from '../adapters/location/createFakeGps';
import { createReading } from './createReading';

const FOCUSED_NAVIGATION = {
  isFocused: () => true,
  addListener: () => () => undefined,
};

/** Renders the required location of a new form; input and props override that. */
export async function renderLocationField({ input, ...props } = {}) {
  const gps = createFakeGps();
  const queryClient = new QueryClient();
  const adapters = {
    gps,
    device: createFakeDevice(),
    preferences: createMemoryStore(),
  };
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
    return (
      <AdaptersContext value={adapters}>
        <QueryClientProvider client={queryClient}>
          <PreferencesProvider>
            <NavigationContext value={FOCUSED_NAVIGATION}>
              <GpsProvider>
                <ScreenResultProvider>{children}</ScreenResultProvider>
              </GpsProvider>
            </NavigationContext>
          </PreferencesProvider>
        </QueryClientProvider>
      </AdaptersContext>
    );
  }

  render(<Form />, { wrapper: Providers });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return field;
}
