import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type ComponentType } from 'react';
import { QueryState } from '../components/ui/QueryState';
import { useProfile } from '../hooks/profile/useProfile';
import { useIsMotionReduced } from '../hooks/ui/useIsMotionReduced';
import { reloadFocusedQueries } from '../hooks/useFocusedQuery';
import { HomeScreen } from '../screens/home/HomeScreen';
import { usePalette } from '../theme/usePalette';
import { renderNavigatorLayout } from './IncomingFileRouter';
import { createLazyScreen, useScreenPreload } from './lazyScreens';
import type { RouteParameters, RouteProps } from './routes';
import { renderScreenLayout } from './ScreenBoundary';

const Stack = createNativeStackNavigator<RouteParameters>();

// A contained modal stays inside the root view on iOS, below the app's dialogs.
const MODAL_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'none',
} as const;

type ScreenTable = {
  [Name in keyof RouteParameters]?: ComponentType<RouteProps<Name>>;
};

// The first screen of each table is the initial one.
const MAIN_SCREENS: ScreenTable = {
  Home: HomeScreen,
  Profile: createLazyScreen('tools', 'ProfileEditScreen'),
  Drafts: createLazyScreen('lists', 'DraftsScreen'),
  RecordList: createLazyScreen('lists', 'RecordListScreen'),
  RecordForm: createLazyScreen('records', 'RecordFormScreen'),
  RecordDetail: createLazyScreen('records', 'RecordDetailScreen'),
  PendingClaims: createLazyScreen('lists', 'PendingClaimsScreen'),
  Camera: createLazyScreen('records', 'CameraScreen'),
  PhotoSet: createLazyScreen('records', 'PhotoSetScreen'),
  PhotoViewer: createLazyScreen('records', 'PhotoViewerScreen'),
  Map: createLazyScreen('records', 'MapScreen'),
  Reports: createLazyScreen('tools', 'ReportsScreen'),
  Summary: createLazyScreen('tools', 'SummaryScreen'),
  Settings: createLazyScreen('tools', 'SettingsScreen'),
  PdfPreview: createLazyScreen('tools', 'PdfPreviewScreen'),
  Postings: createLazyScreen('tools', 'PostingsScreen'),
  TallyList: createLazyScreen('lists', 'TallyListScreen'),
  DiaryCalendar: createLazyScreen('lists', 'DiaryCalendarScreen'),
  Staff: createLazyScreen('tools', 'StaffScreen'),
  StaffRecords: createLazyScreen('tools', 'StaffRecordsScreen'),
  Tally: createLazyScreen('records', 'TallyScreen'),
  VolumeMethods: createLazyScreen('tools', 'VolumeMethodsScreen'),
  VolumeTable: createLazyScreen('tools', 'VolumeTableScreen'),
  Import: createLazyScreen('tools', 'ImportScreen'),
  About: createLazyScreen('tools', 'AboutScreen'),
  Storage: createLazyScreen('tools', 'StorageScreen'),
  ErrorLog: createLazyScreen('tools', 'ErrorLogScreen'),
};
const SETUP_SCREENS: ScreenTable = {
  ProfileSetup: createLazyScreen('tools', 'ProfileSetupScreen'),
  Restore: createLazyScreen('tools', 'RestoreScreen'),
};
const IncomingFileScreen = createLazyScreen('tools', 'IncomingFileScreen');

export function AppNavigator() {
  const colors = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const queryClient = useQueryClient();
  const profileQuery = useProfile();
  useScreenPreload();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors],
  );
  return (
    <QueryState query={profileQuery}>
      {profile => (
        <NavigationContainer
          theme={theme}
          documentTitle={{ enabled: false }}
          onStateChange={() => reloadFocusedQueries(queryClient)}
        >
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              animation: isMotionReduced ? 'none' : 'default',
              // From iOS 26 a drag anywhere goes back, and so competes with the map and the photos.
              fullScreenGestureEnabled: false,
            }}
            layout={renderNavigatorLayout}
            screenLayout={renderScreenLayout}
          >
            {Object.entries(profile ? MAIN_SCREENS : SETUP_SCREENS).map(
              ([name, component]) => (
                <Stack.Screen
                  key={name}
                  name={name as keyof RouteParameters}
                  component={component as ComponentType}
                  options={name === 'Profile' ? MODAL_OPTIONS : undefined}
                />
              ),
            )}
            <Stack.Screen
              name="IncomingFile"
              navigationKey={String(Boolean(profile))}
              component={IncomingFileScreen}
            />
          </Stack.Navigator>
        </NavigationContainer>
      )}
    </QueryState>
  );
}
