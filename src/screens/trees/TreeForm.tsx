import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { diameterFormat, girthCodec } from '../../domain/trees/girthCodec';
import type { TallyState } from '../../domain/trees/tallyDraft';
import { useTreeForm } from '../../hooks/trees/useTreeForm';
import { useTreeSource } from '../../hooks/trees/useTreeSource';
import { RecordField } from '../records/form/RecordField';
import { RecordForm, type TypeFormProps } from '../records/form/RecordForm';
import { type RecordFieldProps } from '../records/form/TypedField';
import { TallyFooter } from './TallyFooter';
import { TallyLocationField } from './TallyLocationField';
import { TallyPanel } from './TallyPanel';

const MEASUREMENT_ROWS = [
  ['species'],
  ['girthCm', 'heightM'],
  ['condition'],
] as const;
const NUMBERING_ROW = ['compartment', 'treeNumber'] as const;

/** A girth input whose hint is the derived diameter. */
function GirthField(props: RecordFieldProps) {
  const { control, formatContext } = props.form;
  const { t } = formatContext;
  const girthText = useWatch({ control, name: 'girthCm' });
  const girthCm = girthCodec.parseInput(String(girthText), formatContext);
  const hint =
    girthCm.ok && girthCm.value
      ? t('trees.diameterHint', {
          diameter: diameterFormat.formatValue(girthCm.value, formatContext),
        })
      : t('trees.girthHint');
  return <RecordField {...props} hint={hint} />;
}

interface SingleTreeFormProps extends TypeFormProps {
  /** True after "Save and add next", when the user goes straight on to the girth. */
  isNextTree: boolean;
  openNextTree(state: TallyState): void;
}

function SingleTreeForm({
  source,
  route,
  navigation,
  isNextTree,
  openNextTree,
}: SingleTreeFormProps) {
  const { t } = useFormatContext();
  const isCorrection = route.params.mode === 'correction';
  const { form, tallyState, progress, saveAndAddNext } = useTreeForm(source, {
    openNextTree,
    closeForm: isCorrection ? navigation.goBack : undefined,
  });

  const isInTally = isCorrection || tallyState !== undefined;

  function openCorrection(recordId: string) {
    Keyboard.dismiss();
    navigation.push('RecordForm', {
      recordType: 'tree',
      recordId,
      mode: 'correction',
    });
  }

  const openTally = (tallyId: string) => navigation.popTo('Tally', { tallyId });

  function renderCustomField(props: RecordFieldProps) {
    const { name } = props.field;
    if (name === 'location' && tallyState) {
      return <TallyLocationField {...props} takesGps={tallyState.takesGps} />;
    }
    return (
      name === 'girthCm' && <GirthField {...props} autoFocus={isNextTree} />
    );
  }

  return (
    <RecordForm
      form={form}
      title={
        progress?.tally.treeCount
          ? t('tally.count', { count: progress.tally.treeCount })
          : undefined
      }
      header={
        tallyState && (
          <TallyPanel
            {...progress}
            onCorrect={openCorrection}
            onOpenTally={() => openTally(tallyState.id)}
          />
        )
      }
      timeNames={['observedAt']}
      locationName="location"
      rows={isInTally ? [...MEASUREMENT_ROWS, NUMBERING_ROW] : MEASUREMENT_ROWS}
      moreRows={isInTally ? [] : [NUMBERING_ROW]}
      renderCustomField={renderCustomField}
      footer={
        !source.savedRecord && (
          <TallyFooter
            form={form}
            tallyState={tallyState}
            onAddNext={saveAndAddNext}
            onFinish={openTally}
          />
        )
      }
    />
  );
}

/** The form of a tree, which "Save and add next" replaces with the form of the next one. */
export function TreeForm(props: TypeFormProps) {
  const treeSource = useTreeSource(props.source, props.route.params.tallyId);
  return (
    <SingleTreeForm
      key={treeSource.source.draft.recordId}
      {...props}
      {...treeSource}
    />
  );
}
