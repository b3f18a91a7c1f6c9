import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { QueryState } from '../components/ui/QueryState';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { useProfile } from '../hooks/useProfile';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { CameraScreen } from '../screens/camera/CameraScreen';
import { PhotoViewerScreen } from '../screens/camera/PhotoViewerScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { ProfilePopup } from '../screens/profile/ProfilePopup';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { RecordDetailScreen } from '../screens/records/detail/RecordDetailScreen';
import { DraftsScreen } from '../screens/records/DraftsScreen';
import { RecordFormScreen } from '../screens/records/form/RecordFormScreen';
import { RecordListScreen } from '../screens/records/list/RecordListScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { usePalette } from '../theme/usePalette';
import { renderScreenLayout } from './renderScreenLayout';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

// A contained modal stays inside the root view on iOS, below the app's dialogs and notices.
const POPUP_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'none',
} as const;

/** Metro inlines requires, so getComponent defers each screen's modules until it is first opened. */
export function AppNavigator() {
  const colors = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const profileQuery = useProfile();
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
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              animation: isMotionReduced ? 'none' : 'default',
            }}
            screenLayout={renderScreenLayout}
          >
            {profile ? (
              <>
                <Stack.Screen name="Home" getComponent={() => HomeScreen} />
                <Stack.Screen
                  name="Profile"
                  getComponent={() => ProfilePopup}
                  options={POPUP_OPTIONS}
                />
                <Stack.Screen name="Drafts" getComponent={() => DraftsScreen} />
                <Stack.Screen
                  name="RecordList"
                  getComponent={() => RecordListScreen}
                />
                <Stack.Screen
                  name="RecordForm"
                  getComponent={() => RecordFormScreen}
                />
                <Stack.Screen
                  name="RecordDetail"
                  getComponent={() => RecordDetailScreen}
                />
                <Stack.Screen name="Camera" getComponent={() => CameraScreen} />
                <Stack.Screen
                  name="PhotoViewer"
                  getComponent={() => PhotoViewerScreen}
                />
                <Stack.Screen name="Map" getComponent={() => MapScreen} />
                <Stack.Screen
                  name="Reports"
                  getComponent={() => ReportsScreen}
                />
                <Stack.Screen
                  name="Settings"
                  getComponent={() => SettingsScreen}
                />
                <Stack.Screen name="About" getComponent={() => AboutScreen} />
              </>
            ) : (
              <>
                <Stack.Screen
                  name="ProfileSetup"
                  getComponent={() => ProfileSetupScreen}
                />
                <Stack.Screen
                  name="Restore"
                  getComponent={() => RestoreScreen}
                />
              </>
            )}
          </Stack.Navigator>
        </NavigationContainer>
      )}
    </QueryState>
  );
}
