import { useState } from 'react';
import { TextField } from '../../components/forms/TextField';
import { AppText, Heading } from '../../components/ui/AppText';
import { FooterButton, SubmitButton } from '../../components/ui/Button';
import { LinkRow } from '../../components/ui/LinkRow';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { ScrollSheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import { compareLabels } from '../../domain/collections';
import { decimalCodec } from '../../domain/fields/numberCodecs';
import { applyInputDraft } from '../../domain/forms/inputDraft';
import { formatSpeciesName } from '../../domain/species/speciesCatalog';
import { formatGirthRange } from '../../domain/trees/girthClasses';
import {
  DEFAULT_FORM_FACTOR,
  formFactorSchema,
  type VolumeTable,
} from '../../domain/trees/volume';
import { convertTableToValues } from '../../domain/trees/volumeTableDraft';
import { parseField } from '../../domain/trees/volumeTableForm';
import { useStoredInputDrafts } from '../../hooks/forms/useInputDraft';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { RouteProps } from '../../navigation/routes';
import { loadVolumeMethods } from '../../repositories/trees/volumeRepository';
import { saveFormFactor } from '../../usecases/trees/changeVolumeMethods';

function FormFactorSheet({
  formFactor,
  onClose,
}: {
  formFactor: number;
  onClose(): void;
}) {
  const context = useFormatContext();
  const { t } = context;
  const [text, setText] = useState(String(formFactor));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const saveAction = useAction(saveFormFactor);
  const { value, error } = parseField(
    text,
    decimalCodec,
    formFactorSchema,
    context,
  );

  function submitFactor() {
    setIsSubmitted(true);
    if (value !== undefined) {
      saveAction.mutate(value, { onSuccess: onClose });
    }
  }

  return (
    <ScrollSheet
      title={t('volume.estimate')}
      hasUnsavedInput={text !== String(formFactor)}
      onClose={onClose}
      footer={
        <SubmitButton
          error={saveAction.error}
          onPress={submitFactor}
          testID="form-factor-save"
        />
      }
    >
      <TextField
        name="formFactor"
        label={t('volume.formFactor')}
        hint={t('volume.formFactorHint', { formFactor: DEFAULT_FORM_FACTOR })}
        inputMode="decimal"
        isRequired
        value={text}
        error={isSubmitted ? error : undefined}
        onChange={setText}
        onSubmitEditing={submitFactor}
      />
    </ScrollSheet>
  );
}

export function VolumeMethodsScreen({
  navigation,
}: RouteProps<'VolumeMethods'>) {
  const context = useFormatContext();
  const { t, language } = context;
  const methodsQuery = useDatabaseQuery('volumeMethods', loadVolumeMethods);
  const drafts = useStoredInputDrafts('volumeTable') ?? {};
  const [isEditingFactor, setIsEditingFactor] = useState(false);
  const formatName = ({ species }: { species: string }) =>
    formatSpeciesName(species, 'tree', language);

  function renderDraft(tableId: string, tables: readonly VolumeTable[]) {
    const table = tables.find(({ id }) => id === tableId);
    const savedValues = convertTableToValues(table, context);
    const { values, isDirty } = applyInputDraft(savedValues, drafts[tableId]);
    return isDirty ? (
      <LinkRow
        key={tableId}
        icon="create-outline"
        iconColor="warning"
        title={formatName(values) || t('volume.table')}
        subtitle={t('volume.unsaved')}
        onPress={() => navigation.navigate('VolumeTable', { tableId })}
        testID="volume-table-draft"
      />
    ) : null;
  }

  function renderTable(table: VolumeTable) {
    const { id, source, classes } = table;
    const girthRange = {
      minGirthCm: classes[0]?.minGirthCm ?? 0,
      maxGirthCm: classes.at(-1)?.maxGirthCm ?? null,
    };
    return (
      <LinkRow
        key={id}
        icon="grid-outline"
        title={formatName(table)}
        subtitle={[formatGirthRange(girthRange, context), source].join(' · ')}
        onPress={() => navigation.navigate('VolumeTable', { tableId: id })}
        testID="volume-table-row"
      />
    );
  }

  return (
    <Screen
      title={t('volume.title')}
      footer={
        <FooterButton
          label={t('volume.addTable')}
          icon="add"
          onPress={() => navigation.navigate('VolumeTable')}
          testID="volume-table-add"
        />
      }
      testID="volume-methods"
    >
      <QueryState query={methodsQuery}>
        {({ tables, formFactor }) => (
          <ScrollBody>
            <AppText color="secondaryText">{t('volume.tablesHint')}</AppText>
            {Object.keys(drafts).map(id => renderDraft(id, tables))}
            {[...tables]
              .sort((first, second) =>
                compareLabels(formatName(first), formatName(second)),
              )
              .map(renderTable)}
            <Heading>{t('volume.otherTrees')}</Heading>
            <LinkRow
              icon="calculator-outline"
              title={[t('volume.formFactor'), formFactor].join(': ')}
              subtitle={t('volume.estimateMethod', { formFactor })}
              onPress={() => setIsEditingFactor(true)}
              testID="form-factor"
            />
            {isEditingFactor && (
              <FormFactorSheet
                formFactor={formFactor}
                onClose={() => setIsEditingFactor(false)}
              />
            )}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
