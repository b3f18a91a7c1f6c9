import { RouteSetting } from '../../components/patrol/RouteSetting';
import { ProfileSummary } from '../../components/profile/ProfileSummary';
import { DamagedRowsBanner } from '../../components/storage/DamagedRowsBanner';
import { SectionHeading } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import type { RouteProps } from '../../navigation/routes';
import { BackupSection } from '../backup/BackupSection';
import { DisplaySettings } from './DisplaySettings';

const LINKS = [
  ['Postings', 'postings.title', 'business-outline', 'open-postings'],
  ['Import', 'imports.title', 'grid-outline', 'open-import'],
  ['Storage', 'storageUsage.title', 'pie-chart-outline', 'open-storage'],
  ['About', 'about.title', 'information-circle-outline', 'open-about'],
] as const;

export function SettingsScreen({ navigation }: RouteProps<'Settings'>) {
  const { t } = useFormatContext();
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
        <DamagedRowsBanner />
        <BackupSection />
        <DisplaySettings />
        <SectionHeading title={t('settings.more')} />
        <RouteSetting />
        {LINKS.map(([routeName, titleKey, icon, testID]) => (
          <LinkRow
            key={routeName}
            icon={icon}
            title={t(titleKey)}
            onPress={() => navigation.navigate(routeName)}
            testID={testID}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
