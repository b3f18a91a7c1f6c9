import { useMemo } from 'react';
import { MapPanel } from '../../../components/map/MapBadge';
import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { Fill } from '../../../components/ui/Layout';
import { useFormatContext } from '../../../context/PreferencesContext';
import { formatMeasuredValue } from '../../../domain/map/describeMeasurement';
import {
  isSelfIntersecting,
  type Measurement,
} from '../../../domain/map/measurement';
import { useDeleteQuestion } from '../../../hooks/ui/useDestructiveQuestions';

export interface MeasurementProps {
  measurement: Measurement;
  /** Null ends the measurement. */
  onChange(measurement: Measurement | null): void;
}

/** The running result of a measurement, or else what to do next. */
export function MeasurementPanel({ measurement, onChange }: MeasurementProps) {
  const context = useFormatContext();
  const { t } = context;
  const confirmAndDelete = useDeleteQuestion();
  const { kind, points } = measurement;
  const pointCount = points.length;
  // The intersection test is quadratic in pointCount.
  const { valueText, isCrossed } = useMemo(() => {
    const text = formatMeasuredValue(measurement, context);
    return {
      valueText: text,
      isCrossed: !text && isSelfIntersecting(measurement),
    };
  }, [measurement, context]);

  const discardMeasurement = () => onChange(null);
  const confirmAndDiscard = () =>
    confirmAndDelete({
      title: t('mapTools.discardTitle'),
      message: t('mapTools.discardMessage', { count: pointCount }),
      confirmLabel: t('mapTools.discard'),
      onDelete: discardMeasurement,
    });

  const progressText =
    pointCount === 0
      ? t(`mapTools.${kind}Hint`)
      : t('mapTools.points', { count: pointCount });
  return (
    <MapPanel>
      <Fill aria-live="polite" testID="measure-result">
        {valueText ? <AppText variant="bodyStrong">{valueText}</AppText> : null}
        <AppText
          variant="caption"
          color={isCrossed ? 'warning' : 'secondaryText'}
        >
          {isCrossed ? t('mapTools.linesCross') : progressText}
        </AppText>
      </Fill>
      {pointCount > 0 && (
        <IconButton
          icon="arrow-undo-outline"
          accessibilityLabel={t('mapTools.undoPoint')}
          onPress={() =>
            onChange({ ...measurement, points: points.slice(0, -1) })
          }
          testID="measure-undo"
        />
      )}
      <IconButton
        icon="close"
        accessibilityLabel={t('mapTools.discard')}
        onPress={pointCount > 0 ? confirmAndDiscard : discardMeasurement}
        testID="measure-discard"
      />
    </MapPanel>
  );
}
