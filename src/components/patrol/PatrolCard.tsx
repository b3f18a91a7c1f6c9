import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { toAppError } from '../../domain/errors';
import {
  formatClockTime,
  formatElapsedTime,
  formatTrackKm,
} from '../../domain/patrol/describeTrack';
import { getPatrolEndMs, type PatrolState } from '../../domain/patrol/patrol';
import { getLocalTime } from '../../domain/time/dateTime';
import { usePatrol, usePatrolNotification } from '../../hooks/patrol/usePatrol';
import { useCurrentTimeMs } from '../../hooks/ui/useCurrentTimeMs';
import { useNotices } from '../../hooks/ui/useNotices';
import { useAction } from '../../hooks/useAction';
import { MAX_GROWN_WIDTH, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { endPatrol } from '../../usecases/patrol/endPatrol';
import { AppText, Heading, MutedText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { WrapRow } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { PatrolBanners } from './PatrolBanners';

const CLOCK_INTERVAL_MS = 5000;

const STATUS_ICONS = {
  recording: 'walk-outline',
  paused: 'pause-circle-outline',
  timesOnly: 'time-outline',
  denied: 'time-outline',
  interrupted: 'alert-circle-outline',
} as const;

function PatrolFigures({ patrol }: { patrol: PatrolState }) {
  const styles = useStyles();
  const { t } = useFormatContext();
  const { startedAt, distanceM, lastPoint } = patrol;
  const durationMs =
    getPatrolEndMs(patrol, useCurrentTimeMs(CLOCK_INTERVAL_MS)) -
    Date.parse(startedAt);
  return (
    <View style={styles.figures}>
      <View style={styles.figure}>
        <AppText variant="title" testID="patrol-duration">
          {formatElapsedTime(durationMs, t)}
        </AppText>
        <MutedText>
          {t('patrol.since', { time: getLocalTime(startedAt) })}
        </MutedText>
      </View>
      {lastPoint && (
        <View style={styles.figure}>
          <AppText variant="title" testID="patrol-distance">
            {formatTrackKm(distanceM, t)}
          </AppText>
          <MutedText>{t('patrol.measured')}</MutedText>
        </View>
      )}
    </View>
  );
}

function PatrolButtons({
  patrol: { status, lastPoint },
}: {
  patrol: PatrolState;
}) {
  const styles = useStyles();
  const formatContext = useFormatContext();
  const { t } = formatContext;
  const navigation = useNavigation();
  const { patrolRecorder } = useServices();
  const { showError } = useNotices();
  const notification = usePatrolNotification();
  const isRecording = status === 'recording';
  const toggleAction = useMutation({
    mutationFn: () =>
      isRecording
        ? patrolRecorder.pausePatrol()
        : patrolRecorder.resumePatrol(notification),
    onError: error => showError(toAppError(error, 'routeNotStarted')),
  });
  const endAction = useAction(endPatrol);
  const resumeLabel = t(
    status === 'timesOnly' ? 'patrol.recordRoute' : 'patrol.resume',
  );

  // Ending unmounts the card, after which the callbacks of mutate would not run.
  async function openEntry() {
    const recordId = await endAction
      .mutateAsync(formatContext)
      .catch(showError);
    if (recordId) {
      navigation.navigate('RecordForm', { recordType: 'tourDiary', recordId });
    }
  }

  return (
    <WrapRow>
      <Button
        label={isRecording ? t('patrol.pause') : resumeLabel}
        icon={isRecording ? 'pause-outline' : 'play-outline'}
        variant="secondary"
        isDisabled={toggleAction.isPending || endAction.isPending}
        onPress={toggleAction.mutate}
        style={styles.button}
        testID={isRecording ? 'patrol-pause' : 'patrol-resume'}
      />
      <Button
        label={
          status === 'interrupted' && lastPoint
            ? t('patrol.endAt', {
                time: formatClockTime(lastPoint.timestampMs),
              })
            : t('patrol.end')
        }
        icon="flag-outline"
        isBusy={endAction.isPending}
        onPress={openEntry}
        style={styles.button}
        testID="patrol-end"
      />
    </WrapRow>
  );
}

/** The running patrol, for the top of Home. It renders nothing without one. */
export function PatrolCard() {
  const styles = useStyles();
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const patrol = usePatrol();
  return (
    patrol && (
      <Card style={styles.card} testID="patrol-card">
        <Row gap="sm" style={styles.heading}>
          <Icon name={STATUS_ICONS[patrol.status]} color="tourDiary" />
          <Heading aria-live="polite" style={styles.title}>
            {t(`patrol.${patrol.status}`)}
          </Heading>
          {patrol.lastPoint && (
            <IconButton
              icon="map-outline"
              color="accent"
              accessibilityLabel={t('patrol.openMap')}
              onPress={() =>
                navigation.navigate('Map', { center: patrol.lastPoint })
              }
              testID="patrol-map"
            />
          )}
        </Row>
        <PatrolFigures patrol={patrol} />
        <PatrolButtons patrol={patrol} />
        <PatrolBanners patrol={patrol} />
      </Card>
    )
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: sizes.accentEdge,
    borderTopColor: colors.tourDiary,
  },
  heading: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  figure: { flexGrow: 1, maxWidth: MAX_GROWN_WIDTH },
  button: { flexGrow: 1 },
}));
