import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { DialogContext } from '../../src/context/DialogContext';
import {
  createNoticeStore,
  NoticeContext,
} from '../../src/context/NoticeContext';
import { PreferencesProvider } from '../../src/context/PreferencesContext';
import { ScreenResultProvider } from '../../src/context/ScreenResultContext';
import {
  AdaptersContext,
  ServicesContext,
} from '../../src/context/ServicesContext';

export const FOCUSED_NAVIGATION = {
  isFocused: () => true,
  addListener: () => () => undefined,
  popTo: () => undefined,
};

/** The contexts that the app gives a focused screen. */
export function ScreenProviders({
  services,
  queryClient,
  showDialog = async () => 'confirm',
  children,
}) {
  const [noticeStore] = useState(createNoticeStore);
  return (
    <AdaptersContext value={services.adapters}>
      <QueryClientProvider client={queryClient}>
        <PreferencesProvider>
          <NavigationContext value={FOCUSED_NAVIGATION}>
            <ServicesContext value={services}>
              <NoticeContext value={noticeStore}>
                <DialogContext value={showDialog}>
                  <ScreenResultProvider>{children}</ScreenResultProvider>
                </DialogContext>
              </NoticeContext>
            </ServicesContext>
          </NavigationContext>
        </PreferencesProvider>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
