import { PickerField } from '../../../components/forms/PickerField';
import { MutedText } from '../../../components/ui/AppText';
import { Banner, ErrorBanner } from '../../../components/ui/Banner';
import { QueryState } from '../../../components/ui/QueryState';
import { DoneSheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import {
  NAME_COLUMN,
  type MapOverlay,
  type OverlayColumns,
} from '../../../domain/map/mapOverlay';
import type { OverlayColumn } from '../../../domain/map/overlayColumns';
import { PLACE_FIELD_NAMES } from '../../../domain/map/overlayPlaces';
import { useOverlayColumns } from '../../../hooks/map/useMapOverlays';
import { useAction } from '../../../hooks/useAction';
import { updateMapOverlay } from '../../../usecases/map/editMapOverlay';

const SHOWN_SAMPLE_COUNT = 3;
const MAX_OPTION_LENGTH = 80;

interface ColumnPickerProps {
  name: keyof OverlayColumns;
  overlay: MapOverlay;
  columns: readonly OverlayColumn[];
  onChange(columns: OverlayColumns): void;
}

function ColumnPicker({ name, overlay, columns, onChange }: ColumnPickerProps) {
  const { t } = useFormatContext();
  // The default label stands in for "no column" as a label.
  const hasDefault = name === 'label' && columns[0]?.key === NAME_COLUMN;
  const selectedKey =
    overlay.columns?.[name] ?? (hasDefault ? NAME_COLUMN : null);
  const options = columns.map(({ key, samples }, index) => ({
    value: String(index),
    label:
      `${key || t('overlays.defaultName')}: ${samples.slice(0, SHOWN_SAMPLE_COUNT).join(', ')}`.slice(
        0,
        MAX_OPTION_LENGTH,
      ),
  }));
  return (
    <PickerField
      name={`${name}Column`}
      label={t(`overlays.${name}Column`)}
      options={
        hasDefault
          ? options
          : [{ value: '-1', label: t('overlays.noColumn') }, ...options]
      }
      value={String(columns.findIndex(({ key }) => key === selectedKey))}
      onChange={index =>
        onChange({ [name]: columns[Number(index)]?.key ?? null })
      }
    />
  );
}

/** Chooses, from sample values, the columns for labels and for forms. A choice is saved at once. */
export function OverlayColumnsSheet({
  overlay,
  onClose,
}: {
  overlay: MapOverlay;
  onClose(): void;
}) {
  const { t } = useFormatContext();
  const columnsQuery = useOverlayColumns(overlay);
  const { mutate, error } = useAction(updateMapOverlay);

  function renderPickers(columns: OverlayColumn[]) {
    if (columns.length === 0) {
      return <Banner tone="info" message={t('overlays.noColumns')} />;
    }
    const pickerProps = {
      overlay,
      columns,
      onChange: (changes: OverlayColumns) =>
        mutate({ id: overlay.id, columns: changes }),
    };
    return (
      <>
        <ColumnPicker name="label" {...pickerProps} />
        <MutedText>{t('overlays.placeColumnsHint')}</MutedText>
        {PLACE_FIELD_NAMES.map(name => (
          <ColumnPicker key={name} name={name} {...pickerProps} />
        ))}
      </>
    );
  }

  return (
    <DoneSheet
      title={t('overlays.columns')}
      onClose={onClose}
      doneTestID="overlay-columns-done"
    >
      {error && <ErrorBanner error={error} />}
      <QueryState query={columnsQuery}>{renderPickers}</QueryState>
    </DoneSheet>
  );
}
