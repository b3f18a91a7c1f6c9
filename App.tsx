import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DialogProvider } from './src/components/ui/DialogProvider';
import { NoticeProvider } from './src/components/ui/NoticeProvider';
import { PressGuardProvider } from './src/components/ui/PressGuardProvider';
import { createQueryClient } from './src/context/createQueryClient';
import { PreferencesProvider } from './src/context/PreferencesContext';
import { AdaptersContext } from './src/context/ServicesContext';
import { ErrorLogContext } from './src/hooks/errorLog/useErrorLog';
import { AppStartup } from './src/navigation/AppStartup';
import { ScreenBoundary } from './src/navigation/ScreenBoundary';
import type { AppRuntime } from './src/services/appRuntime';

export function App({ runtime }: { runtime: AppRuntime }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={runtime.adapters}>
          <QueryClientProvider client={queryClient}>
            <PreferencesProvider>
              <PressGuardProvider>
                <NoticeProvider>
                  <DialogProvider>
                    <ErrorLogContext value={runtime.errorLog}>
                      <ScreenBoundary>
                        <AppStartup runtime={runtime} />
                      </ScreenBoundary>
                    </ErrorLogContext>
                  </DialogProvider>
                </NoticeProvider>
              </PressGuardProvider>
            </PreferencesProvider>
          </QueryClientProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
