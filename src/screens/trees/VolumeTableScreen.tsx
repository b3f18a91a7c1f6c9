import { TextField } from '../../components/forms/TextField';
import { Banner } from '../../components/ui/Banner';
import { SubmitButton } from '../../components/ui/Button';
import { DeleteButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  useFieldNavigation,
  useIsFieldActive,
} from '../../hooks/forms/useFieldNavigation';
import {
  useVolumeTableForm,
  type VolumeTableFormOptions,
} from '../../hooks/trees/useVolumeTableForm';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { RouteProps } from '../../navigation/routes';
import { loadVolumeMethods } from '../../repositories/trees/volumeRepository';
import { SpeciesField } from '../records/form/HistoryFields';
import { GirthClassRows } from './GirthClassRows';

function VolumeTableForm(options: VolumeTableFormOptions) {
  const { t, girthUnit } = useFormatContext();
  const form = useVolumeTableForm(options);
  const { input, errors, changeValues } = form;
  const fieldNavigation = useFieldNavigation();
  const { getInputProps, registerField, revealField } = fieldNavigation;
  const isSpeciesActive = useIsFieldActive(fieldNavigation, 'species');
  const nameAfterSpecies = input.source ? 'minGirthCm-0' : 'source';
  return (
    <Screen
      title={t('volume.table')}
      headerAction={
        form.deletableTable && (
          <DeleteButton
            title={t('volume.deleteTitle', {
              species: form.deletableTable.species,
            })}
            message={t('volume.deleteMessage')}
            onDelete={form.deleteTable}
            testID="volume-table-delete"
          />
        )
      }
      footer={
        <SubmitButton
          error={form.actionError}
          icon="checkmark"
          isBusy={form.isSaving}
          onPress={() => form.submitTable(revealField)}
          testID="volume-table-save"
        />
      }
      testID="volume-table"
    >
      <ScrollBody {...fieldNavigation.scrollProps}>
        <Column ref={fieldNavigation.contentRef} collapsable={false} gap="md">
          {form.isResumed && (
            <Banner tone="warning" message={t('volume.unsaved')} />
          )}
          <Column
            ref={registerField('species', 'source')}
            collapsable={false}
            gap="md"
          >
            <SpeciesField
              {...getInputProps('species', nameAfterSpecies)}
              name="species"
              label={t('fields.species')}
              category="tree"
              speciesKind="tree"
              isRequired
              isActive={isSpeciesActive}
              value={input.species}
              error={errors.species}
              onChange={species => changeValues({ species })}
              onChoose={() => fieldNavigation.moveToField(nameAfterSpecies)}
              onMatchesShown={() => revealField('species')}
            />
            <TextField
              {...getInputProps('source', 'minGirthCm-0')}
              name="source"
              label={t('volume.source')}
              hint={t('volume.sourceHint')}
              isRequired
              value={input.source}
              error={errors.source}
              onChange={source => changeValues({ source })}
            />
          </Column>
          <GirthClassRows
            classes={input.classes}
            errors={errors}
            fieldNavigation={fieldNavigation}
            onChange={classes => changeValues({ rows: { girthUnit, classes } })}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

export function VolumeTableScreen({ route }: RouteProps<'VolumeTable'>) {
  const methodsQuery = useDatabaseQuery('volumeMethods', loadVolumeMethods);
  return (
    <QueryState query={methodsQuery}>
      {({ tables }) => (
        <VolumeTableForm tables={tables} tableId={route.params?.tableId} />
      )}
    </QueryState>
  );
}
