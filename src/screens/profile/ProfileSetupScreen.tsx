import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import type { RouteProps } from '../../navigation/routes';
import { createStyleHook } from '../../theme/usePalette';
import { ProfileModal } from './ProfileModal';

/** The first launch: the profile popup, which gives way to Home once a profile exists. */
export function ProfileSetupScreen({ navigation }: RouteProps<'ProfileSetup'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.backdrop}>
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

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.accentSurface },
  }),
);
