import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { FooterButton } from '../../components/ui/Button';
import { useFormatContext } from '../../context/PreferencesContext';
import { joinDetails } from '../../domain/collections';
import { parseLocationInput } from '../../domain/fields/locationCodec';
import { formatAccuracy } from '../../domain/location/describeLocation';
import { formatCoordinates } from '../../domain/location/formatCoordinates';
import { createGpsLocation } from '../../domain/location/gpsLocation';
import {
  isUnreliableLocation,
  type LocationInput,
} from '../../domain/location/location';
import type { TallyState } from '../../domain/trees/tallyDraft';
import type { RecordFormState } from '../../hooks/forms/useRecordForm';
import { useGps } from '../../hooks/location/useGps';
import { useStore } from '../../hooks/ui/useStore';
import { SaveButton } from '../records/form/RecordForm';

interface TallyFooterProps {
  form: RecordFormState;
  /** Undefined for a tree that can start a tally. */
  tallyState?: TallyState;
  onAddNext(): void;
  onFinish(tallyId: string): void;
}

/**
 * The tree's number, accuracy and position, whose fields the keyboard hides. Until the tree
 * has a position, it shows the receiver's.
 */
function TreeStatus({
  form,
  takesGps,
}: {
  form: RecordFormState;
  takesGps: boolean;
}) {
  const { t, coordinateFormat } = form.formatContext;
  const { fix } = useGps();
  const [treeNumber, input] = useWatch({
    control: form.control,
    name: ['treeNumber', 'location'],
  });
  const result = parseLocationInput(input as LocationInput);
  const location =
    (result.ok && result.value) || (takesGps && fix && createGpsLocation(fix));
  const locationTexts = location
    ? [
        location.source === 'gps' && formatAccuracy(location.accuracyM, t),
        formatCoordinates(location, coordinateFormat),
      ]
    : [t('tally.noPosition')];
  return (
    <AppText
      variant="label"
      color={
        !location || isUnreliableLocation(location)
          ? 'warning'
          : 'secondaryText'
      }
      numberOfLines={2}
      style={styles.status}
      testID="tally-status"
    >
      {joinDetails([
        treeNumber && t('tally.treeNumber', { treeNumber }),
        ...locationTexts,
      ])}
    </AppText>
  );
}

/** The buttons of a new tree, which can start or continue a tally. */
export function TallyFooter({
  form,
  tallyState,
  onAddNext,
  onFinish,
}: TallyFooterProps) {
  const { t } = useFormatContext();
  const canFinish = useStore(
    form.statusStore,
    ({ hasDraft }) => tallyState && !hasDraft,
  );
  return (
    <>
      {tallyState && <TreeStatus form={form} takesGps={tallyState.takesGps} />}
      {tallyState && canFinish ? (
        <FooterButton
          label={t('tally.finish')}
          variant="secondary"
          onPress={() => onFinish(tallyState.id)}
          testID="tally-finish"
        />
      ) : (
        <SaveButton
          form={form}
          variant={tallyState ? 'secondary' : 'primary'}
        />
      )}
      <SaveButton
        form={form}
        label={t('tally.saveAndAddNext')}
        variant={tallyState ? 'primary' : 'secondary'}
        onPress={onAddNext}
        style={styles.nextButton}
        testID="record-save-next"
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { width: '100%' },
  // Its label wraps, not the row: a second row of buttons would leave no room above the keyboard.
  nextButton: { flexGrow: 4, flexBasis: '50%' },
});
