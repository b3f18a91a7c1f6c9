import { View } from 'react-native';
import { TextField } from '../../components/forms/TextField';
import { UnsavedInputBanner } from '../../components/forms/UnsavedInputBanner';
import { MutedText } from '../../components/ui/AppText';
import { SubmitButton } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { ScrollBody } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import { parseTextInput } from '../../domain/fields/textCodecs';
import type { Location } from '../../domain/location/location';
import { MAX_TEXT_LENGTH } from '../../domain/schemas';
import {
  convertTallyToValues,
  HEADING_FIELD_NAMES,
  type HeadingFieldName,
  type Tally,
} from '../../domain/trees/tally';
import { useFieldNavigation } from '../../hooks/forms/useFieldNavigation';
import { useInputDraft } from '../../hooks/forms/useInputDraft';
import { useUndoOffer } from '../../hooks/storage/useUndoableAction';
import { useStore } from '../../hooks/ui/useStore';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listTallyVillages } from '../../repositories/trees/tallyRepository';
import { saveTallyHeading } from '../../usecases/trees/changeTally';
import { HistoryField } from '../records/form/HistoryFields';
import { HeadingOffers } from './HeadingOffers';

interface HeadingSheetProps {
  tally: Tally;
  /** The location of the tally's last tree. */
  treeLocation?: Location | null;
  /** Given for a tally that is not stored yet, and called once it is. */
  onCreated?(): void;
  onClose(): void;
}

/** Edits what a tally's statement prints above its trees. */
export function HeadingSheet({
  tally,
  treeLocation,
  onCreated,
  onClose,
}: HeadingSheetProps) {
  const { t } = useFormatContext();
  const { id, compartments, treeCount } = tally;
  const savedValues = convertTallyToValues(tally);
  // A new tally gets another id at each attempt.
  const draft = useInputDraft('heading', onCreated ? 'new' : id, savedValues);
  const inputs = draft.values;
  const fieldNavigation = useFieldNavigation();
  const activeName = useStore(fieldNavigation.activeNameStore, name => name);
  const offerUndo = useUndoOffer();
  const saveAction = useAction(saveTallyHeading);
  const tallyVillages =
    useDatabaseQuery('tallyVillages', listTallyVillages).data ?? [];

  function changeInput(name: HeadingFieldName, text: string) {
    draft.changeValues({ [name]: text });
  }

  function closeSheet() {
    draft.deleteDraft();
    onClose();
  }

  function saveHeading() {
    const heading = { ...inputs, id };
    for (const name of HEADING_FIELD_NAMES) {
      heading[name] = parseTextInput(inputs[name]) ?? '';
    }
    saveAction.mutate(
      {
        heading,
        replacesCompartments:
          treeCount > 0 && heading.compartment !== savedValues.compartment,
      },
      {
        onSuccess(undoId) {
          if (undoId) {
            offerUndo(undoId, t('tally.compartmentChanged'));
          }
          closeSheet();
          onCreated?.();
        },
      },
    );
  }

  function getCompartmentHint(): string | undefined {
    if (compartments.length > 1) {
      return t('tally.severalCompartments', {
        compartments: compartments.join(', '),
      });
    }
    return treeCount > 0 ? t('tally.compartmentHint') : undefined;
  }

  function renderField(name: HeadingFieldName, index: number) {
    const nextName = HEADING_FIELD_NAMES[index + 1];
    const props = {
      ...fieldNavigation.getInputProps(name, nextName),
      // The tree's form, which has a field `compartment` too, can be below the sheet.
      name: `tally-${name}`,
      label: t(`fields.${name}`),
      hint: name === 'compartment' ? getCompartmentHint() : undefined,
      maxLength: MAX_TEXT_LENGTH,
      value: inputs[name],
      onChange: (text: string) => changeInput(name, text),
    };
    return name === 'compartment' || name === 'village' ? (
      <HistoryField
        {...props}
        category={name}
        otherValues={name === 'village' ? tallyVillages : []}
        isActive={activeName === name}
        onChoose={() => fieldNavigation.moveToField(nextName)}
        onMatchesShown={() => fieldNavigation.revealField(name)}
      />
    ) : (
      <TextField {...props} />
    );
  }

  return (
    <Sheet
      title={t('tally.heading')}
      hasUnsavedInput={draft.isDirty}
      onClose={closeSheet}
      footer={
        <SubmitButton
          error={saveAction.error}
          label={t(onCreated ? 'tally.start' : 'common.save')}
          isBusy={saveAction.isPending}
          onPress={saveHeading}
          testID="tally-heading-save"
        />
      }
    >
      <ScrollBody {...fieldNavigation.scrollProps}>
        <Column ref={fieldNavigation.contentRef} collapsable={false} gap="gap">
          {draft.isResumed && <UnsavedInputBanner />}
          <MutedText>{t('tally.headingHint')}</MutedText>
          <HeadingOffers
            treeLocation={treeLocation}
            inputs={inputs}
            onChoose={changeInput}
          />
          {HEADING_FIELD_NAMES.map((name, index) => (
            <View
              key={name}
              ref={fieldNavigation.registerField(name)}
              collapsable={false}
            >
              {renderField(name, index)}
            </View>
          ))}
        </Column>
      </ScrollBody>
    </Sheet>
  );
}
