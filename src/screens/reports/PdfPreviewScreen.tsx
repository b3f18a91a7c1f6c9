import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ChipLine } from '../../components/forms/ChipsField';
import { ReportActions } from '../../components/reports/ReportActions';
import { SecondaryText } from '../../components/ui/AppText';
import { ErrorBanner } from '../../components/ui/Banner';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { toAppError, type AppError } from '../../domain/errors';
import { useRevision } from '../../hooks/reports/useReportTask';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';

/** A viewer that reports neither a page count nor an error must not hold the screen for ever. */
export const LOAD_TIMEOUT_MS = 5000;

interface ViewerState {
  partIndex: number;
  /** Android can crash when the viewer is unmounted during a load. */
  isLoading: boolean;
  pageNumber: number;
  pageCount?: number;
  error?: AppError;
}

function createViewerState(partIndex: number): ViewerState {
  return { partIndex, isLoading: true, pageNumber: 1 };
}

export function PdfPreviewScreen({
  route,
  navigation,
}: RouteProps<'PdfPreview'>) {
  const { t } = useFormatContext();
  const styles = useStyles();
  const { adapters, patrolRecorder } = useServices();
  const { files } = route.params;
  const [state, setState] = useState(createViewerState(0));
  const [pendingExit, setPendingExit] = useState<NavigationAction>();
  const { partIndex, isLoading, pageNumber, pageCount, error } = state;
  const path = files[partIndex]?.path ?? '';
  const PdfViewer = adapters.getPdfViewer();

  function updateState(changes: Partial<ViewerState>) {
    setState(current => ({ ...current, ...changes }));
  }

  useEffect(() => {
    // A crash of the viewer must not cost a running patrol its last points.
    patrolRecorder.storePatrol();
  }, [patrolRecorder]);

  useEffect(() => {
    const timer = setTimeout(
      () => updateState({ isLoading: false }),
      LOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [path]);

  // An Undo outdates the report, and the screen below then replaces its files.
  const revision = useRevision();
  const [reportRevision] = useState(revision);
  const isOutdated = revision > reportRevision;
  useEffect(() => {
    if (isOutdated) {
      navigation.goBack();
    }
  }, [isOutdated, navigation]);

  usePreventRemove(isLoading, ({ data }) => setPendingExit(data.action));
  useEffect(() => {
    if (pendingExit && !isLoading) {
      navigation.dispatch(pendingExit);
    }
  }, [pendingExit, isLoading, navigation]);

  const partChips = files.map((file, index) => ({
    key: file.path,
    label: t('reports.part', {
      partNumber: index + 1,
      partCount: files.length,
    }),
    isSelected: index === partIndex,
    onPress: () =>
      !isLoading && index !== partIndex && setState(createViewerState(index)),
    testID: `pdf-part-${index + 1}`,
  }));

  return (
    <Screen
      title={t('reports.preview')}
      headerAction={
        pageCount !== undefined && (
          <SecondaryText style={styles.inset} testID="pdf-page-number">
            {t('reports.page', { pageNumber, pageCount })}
          </SecondaryText>
        )
      }
      footer={
        <ReportActions
          files={files}
          canView={false}
          onFailure={navigation.goBack}
        />
      }
      testID="pdf-preview"
    >
      {files.length > 1 && (
        <View style={styles.inset}>
          <ChipLine label={t('reports.preview')} chips={partChips} />
        </View>
      )}
      {error ? (
        <ScrollBody>
          <ErrorBanner error={error} />
        </ScrollBody>
      ) : (
        <View style={styles.viewer}>
          <PdfViewer
            key={path}
            path={path}
            onLoad={count =>
              updateState({ isLoading: false, pageCount: count })
            }
            onPageChange={number => updateState({ pageNumber: number })}
            onError={cause =>
              updateState({
                isLoading: false,
                error: toAppError(cause, 'previewFailed'),
              })
            }
          />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  inset: { paddingHorizontal: spacing.gap, paddingVertical: spacing.sm },
  viewer: { flex: 1, backgroundColor: colors.cardBorder },
}));
