import {
  StackActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';
import type { IncomingItem } from '../adapters/platform';
import { useBackupTaskRunner } from '../context/BackupTaskContext';
import { IncomingFileContext } from '../context/IncomingFileContext';
import { useAdapters } from '../context/ServicesContext';
import { useIsTaskRunning } from '../hooks/tasks/useTaskRunner';

type LayoutProps = PropsWithChildren<{
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
}>;

interface QueuedItem {
  item: IncomingItem;
  needsProfile: boolean;
}

/** Opens each item on top of the current screen, which so keeps what was typed in it. */
function IncomingFileRouter({ state, navigation, children }: LayoutProps) {
  const { incomingFiles } = useAdapters();
  const [queue, setQueue] = useState<QueuedItem[]>([]);
  const hasProfile = state.routeNames.includes('Home');
  const { backgroundProgress } = useBackupTaskRunner();
  // A restore would erase what is added while it runs.
  const isBlocked = useIsTaskRunning('backup') && !backgroundProgress;
  const nextEntry = isBlocked
    ? undefined
    : queue.find(({ needsProfile }) => hasProfile || !needsProfile);

  useEffect(
    () =>
      incomingFiles.subscribe(item =>
        setQueue(entries => [...entries, { item, needsProfile: false }]),
      ),
    [incomingFiles],
  );
  useEffect(() => {
    if (nextEntry) {
      setQueue(entries => entries.filter(entry => entry !== nextEntry));
      Keyboard.dismiss();
      navigation.dispatch(
        StackActions.push('IncomingFile', { item: nextEntry.item }),
      );
    }
  }, [nextEntry, navigation]);

  return (
    <IncomingFileContext
      value={item =>
        setQueue(entries => [...entries, { item, needsProfile: true }])
      }
    >
      {children}
    </IncomingFileContext>
  );
}

export function renderNavigatorLayout(props: LayoutProps) {
  return <IncomingFileRouter {...props} />;
}
