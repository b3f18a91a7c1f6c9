import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { BackupStatusCard } from '../../components/backup/BackupStatusCard';
import { PatrolCard } from '../../components/patrol/PatrolCard';
import { PatrolStartButton } from '../../components/patrol/PatrolStartButton';
import { ProfileSummary } from '../../components/profile/ProfileSummary';
import { RecordCard } from '../../components/records/RecordCard';
import { AppText, Heading } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { FooterButton } from '../../components/ui/Button';
import { TouchableCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { RECORD_TYPES } from '../../domain/records/record';
import { getRecentRecordsQuery } from '../../hooks/home/homeQueries';
import { useIsPatrolRunning } from '../../hooks/patrol/usePatrol';
import { useRecordCounts } from '../../hooks/records/recordQueries';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { FollowUpLinks } from './FollowUpLinks';
import { RecordTile } from './RecordTile';

const DESTINATIONS = [
  { routeName: 'Map', name: 'map', icon: 'map-outline' },
  { routeName: 'Reports', name: 'reports', icon: 'document-text-outline' },
  { routeName: 'Settings', name: 'settings', icon: 'settings-outline' },
] as const;

function RecentRecords() {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const { database } = useServices();
  const { data: items } = useFocusedQuery(getRecentRecordsQuery(database));
  const openRecord = useCallback(
    (recordId: string) => navigation.navigate('RecordDetail', { recordId }),
    [navigation],
  );
  if (!items) {
    return null;
  }
  if (items.length === 0) {
    return <Banner tone="info" message={t('home.firstRecordHint')} />;
  }
  return (
    <>
      <Heading>{t('home.recentRecords')}</Heading>
      {items.map(({ record, firstPhotoId }) => (
        <RecordCard
          key={record.id}
          record={record}
          firstPhotoId={firstPhotoId}
          onPress={openRecord}
          testID="recent-record"
        />
      ))}
    </>
  );
}

function RecordTiles() {
  const countsQuery = useRecordCounts();
  return (
    <QueryState query={countsQuery}>
      {counts => (
        <View style={styles.grid}>
          {RECORD_TYPES.map(recordType => (
            <RecordTile
              key={recordType}
              recordType={recordType}
              recordCount={counts[recordType]}
            />
          ))}
        </View>
      )}
    </QueryState>
  );
}

export function HomeScreen({ navigation }: RouteProps<'Home'>) {
  const { t } = useFormatContext();
  const isPatrolRunning = useIsPatrolRunning();
  const scrollRef = useRef<ScrollView>(null);
  // The start button is in the footer, and the patrol's card at the top of the body.
  useEffect(() => {
    if (isPatrolRunning) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [isPatrolRunning]);
  return (
    <Screen
      footer={
        <>
          {!isPatrolRunning && <PatrolStartButton />}
          <FooterButton
            icon="camera-outline"
            label={t('home.camera')}
            onPress={() => navigation.navigate('Camera')}
            testID="home-camera"
          />
        </>
      }
      testID="home"
    >
      <ScrollBody ref={scrollRef}>
        <ProfileSummary />
        <PatrolCard />
        <RecordTiles />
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
    minWidth: '30%',
    alignItems: 'center',
    gap: 0,
    padding: spacing.sm,
  },
});
