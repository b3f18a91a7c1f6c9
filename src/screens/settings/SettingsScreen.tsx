import { useTranslation } from 'react-i18next';
import { ProfileSummary } from '../../components/profile/ProfileSummary';
import { Card } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import type { RouteProps } from '../../navigation/routes';
import { BackupSection } from '../backup/BackupSection';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} testID="settings">
      <ScrollBody>
        <Card>
          <ProfileSummary />
        </Card>
        <LinkRow
          icon="person-outline"
          title={t('settings.editProfile')}
          onPress={() => navigation.navigate('Profile')}
          testID="open-profile"
        />
        <BackupSection />
        <DisplaySettings />
        <LinkRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
          testID="open-about"
        />
      </ScrollBody>
    </Screen>
  );
}
