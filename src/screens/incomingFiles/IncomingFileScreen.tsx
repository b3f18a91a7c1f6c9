import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { TaskProgress } from '../../components/tasks/TaskProgress';
import { Banner, ErrorBanner } from '../../components/ui/Banner';
import { FooterButton } from '../../components/ui/Button';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useItemDeferral } from '../../context/IncomingFileContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { getBaseMapBounds } from '../../domain/map/baseMap';
import { getPresetDateRange } from '../../domain/time/dateRange';
import { useDeviceState } from '../../hooks/settings/useDeviceState';
import { useTaskRunner } from '../../hooks/tasks/useTaskRunner';
import { useNotices } from '../../hooks/ui/useNotices';
import type { RouteParameters, RouteProps } from '../../navigation/routes';
import { MAP_LAYER_ENTRY } from '../../repositories/settings/deviceStateRepository';
import {
  openIncomingItem,
  type IncomingOutcome,
} from '../../usecases/incomingFiles/openIncomingItem';
import { describeOverlayImport } from '../../usecases/map/importMapOverlay';
import {
  describeReceivedFile,
  type ReceivedFile,
} from '../../usecases/staff/receiveStaffFiles';
import { IncomingBackup } from './IncomingBackup';

/** Opens one file or link from another app, and then gives way to the screen that shows it. */
export function IncomingFileScreen({
  route,
  navigation,
}: RouteProps<'IncomingFile'>) {
  const { t } = useFormatContext();
  const services = useServices();
  const deferItem = useItemDeferral();
  const { showNotice } = useNotices();
  const [, setMapLayer] = useDeviceState(MAP_LAYER_ENTRY);
  const task = useTaskRunner('openIncomingItem', controls =>
    openIncomingItem(services, route.params.item, controls),
  );

  /** navigation.replace would replace the top screen, which can be that of a later item. */
  function replaceScreen<Name extends keyof RouteParameters>(
    name: Name,
    parameters?: RouteParameters[Name],
  ) {
    navigation.dispatch({
      ...StackActions.replace(name, parameters),
      target: navigation.getState().key,
    });
  }

  function showStaff(received: ReceivedFile) {
    showNotice(describeReceivedFile(received, t));
    // Twelve files in a row must not leave twelve screens.
    if (
      navigation.isFocused() &&
      navigation.getState().routes.at(-2)?.name === 'Staff'
    ) {
      return navigation.goBack();
    }
    // The sender of last month's file must not appear as "Not sent".
    const dateRange = getPresetDateRange('lastMonth', new Date());
    const isEarlier =
      received.period && received.period.endDate <= dateRange.endDate;
    replaceScreen('Staff', isEarlier ? { dateRange } : undefined);
  }

  function showOutcome(outcome: IncomingOutcome) {
    switch (outcome.kind) {
      case 'needsProfile':
        return deferItem(outcome.item);
      case 'point':
        return replaceScreen('Map', { center: outcome.center });
      case 'baseMap':
        setMapLayer('offline');
        return replaceScreen('Map', {
          bounds: getBaseMapBounds(outcome.baseMap),
          minZoom: outcome.baseMap.levels[0].zoom,
        });
      case 'mapOverlay': {
        const { name, bounds } = outcome.overlay;
        showNotice(
          describeOverlayImport(outcome.overlay, t) ||
            t('incomingFiles.overlayAdded', { name }),
        );
        return replaceScreen('Map', { bounds });
      }
      case 'register':
        return replaceScreen('Import', { file: outcome.file });
      case 'staffFile':
        return showStaff(outcome.received);
    }
  }

  const startTask = useEffectEvent(() => task.start(undefined, showOutcome));
  useEffect(() => startTask(), []);

  const isOpening = !task.result && !task.error;
  return (
    <Screen
      title={t('incomingFiles.title')}
      footer={
        !isOpening && (
          <FooterButton
            label={t('common.close')}
            variant="secondary"
            onPress={navigation.goBack}
            testID="incoming-close"
          />
        )
      }
      testID="incoming-file"
    >
      <ScrollBody>
        {isOpening && (
          <TaskProgress
            label={t('incomingFiles.opening')}
            fraction={task.progress ?? 0}
            onCancel={navigation.goBack}
            cancelTestID="incoming-cancel"
          />
        )}
        {task.error && <ErrorBanner error={task.error} />}
        {task.result?.kind === 'needsProfile' && (
          <Banner
            tone="info"
            message={t('incomingFiles.needsProfile')}
            testID="incoming-deferred"
          />
        )}
        {task.result?.kind === 'backup' && (
          <IncomingBackup {...task.result.file} />
        )}
      </ScrollBody>
    </Screen>
  );
}
