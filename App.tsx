import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Adapters } from './src/adapters';
import { DialogProvider } from './src/components/ui/DialogProvider';
import { NoticeHost } from './src/components/ui/NoticeHost';
import { createQueryClient } from './src/context/createQueryClient';
import { PreferencesProvider } from './src/context/PreferencesContext';
import { AdaptersContext } from './src/context/ServicesContext';
import { AppStartup } from './src/navigation/AppStartup';

export function App({ adapters }: { adapters: Adapters }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <QueryClientProvider client={queryClient}>
            <PreferencesProvider>
              <DialogProvider>
                <AppStartup />
              </DialogProvider>
              <NoticeHost />
            </PreferencesProvider>
          </QueryClientProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
