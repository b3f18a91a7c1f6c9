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
import { useDeviceState } from '../../hooks/settings/useDeviceState';
import {
  useVolumeTableForm,
  type VolumeTableFormOptions,
} from '../../hooks/trees/useVolumeTableForm';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { RouteProps } from '../../navigation/routes';
import { VOLUME_TABLE_DRAFTS_ENTRY } from '../../repositories/settings/deviceStateRepository';
import { loadVolumeMethods } from '../../repositories/trees/volumeRepository';
import { SpeciesField } from '../records/form/HistoryFields';
import { GirthClassRows } from './GirthClassRows';

function VolumeTableForm(options: VolumeTableFormOptions) {
  const { t } = useFormatContext();
  const form = useVolumeTableForm(options);
  const { input, errors, changeInput } = form;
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
              onChange={species => changeInput({ species })}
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
              onChange={source => changeInput({ source })}
            />
          </Column>
          <GirthClassRows
            classes={input.classes}
            errors={errors}
            fieldNavigation={fieldNavigation}
            onChange={classes => changeInput({ classes })}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

export function VolumeTableScreen({ route }: RouteProps<'VolumeTable'>) {
  const methodsQuery = useDatabaseQuery('volumeMethods', loadVolumeMethods);
  const [drafts, setDrafts] = useDeviceState(VOLUME_TABLE_DRAFTS_ENTRY);
  return (
    <QueryState query={methodsQuery}>
      {({ tables }) =>
        drafts && (
          <VolumeTableForm
            tables={tables}
            drafts={drafts}
            tableId={route.params?.tableId}
            onDraftsChange={setDrafts}
          />
        )
      }
    </QueryState>
  );
}
