import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackupStatusCard } from '../../components/backup/BackupStatusCard';
import { ProfileSummary } from '../../components/profile/ProfileSummary';
import { AppText } from '../../components/ui/AppText';
import { TouchableCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { RECORD_TYPES } from '../../domain/records/record';
import { useRecordCounts } from '../../hooks/useRecordCounts';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { FollowUpLinks } from './FollowUpLinks';
import { RecentRecords } from './RecentRecords';
import { RecordTile } from './RecordTile';

const DESTINATIONS = [
  { routeName: 'Map', name: 'map', icon: 'map-outline' },
  { routeName: 'Reports', name: 'reports', icon: 'document-text-outline' },
  { routeName: 'Settings', name: 'settings', icon: 'settings-outline' },
] as const;

export function HomeScreen({ navigation }: RouteProps<'Home'>) {
  const { t } = useTranslation();
  const countsQuery = useRecordCounts();
  return (
    <Screen testID="home">
      <ScrollBody>
        <ProfileSummary />
        <QueryState query={countsQuery}>
          {counts => (
            <View style={styles.grid}>
              {RECORD_TYPES.map(recordType => (
                <RecordTile
                  key={recordType}
                  recordType={recordType}
                  recordCount={counts[recordType]}
                  onPress={() =>
                    navigation.navigate('RecordList', { recordType })
                  }
                />
              ))}
            </View>
          )}
        </QueryState>
        <View style={styles.grid}>
          {DESTINATIONS.map(({ routeName, name, icon }) => (
            <TouchableCard
              key={name}
              onPress={() => navigation.navigate(routeName)}
              style={styles.destination}
              testID={`open-${name}`}
            >
              <Icon name={icon} color="accent" />
              <AppText variant="smallStrong">{t(`home.${name}`)}</AppText>
            </TouchableCard>
          ))}
        </View>
        <FollowUpLinks />
        <BackupStatusCard />
        <RecentRecords />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  destination: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    gap: 0,
    padding: spacing.sm,
  },
});
