import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Button } from '../../components/ui/Button';
import { useFormatContext } from '../../context/PreferencesContext';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { ProfileModal } from './ProfileModal';

/** The first launch: the profile popup, which gives way to Home once a profile exists. */
export function ProfileSetupScreen({ navigation }: RouteProps<'ProfileSetup'>) {
  const { t } = useFormatContext();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.backdrop}>
      <View style={[styles.brand, { paddingTop: top }]}>
        <Icon name="leaf" color="accent" />
        <AppText variant="title" color="accent">
          {t('common.appName')}
        </AppText>
      </View>
      <ProfileModal>
        <Button
          label={t('profile.restoreBackup')}
          icon="cloud-download-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Restore')}
          testID="profile-restore"
        />
      </ProfileModal>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.accentSurface },
  // The part of the screen that the popup leaves free.
  brand: {
    height: '15%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
