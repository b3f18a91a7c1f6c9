import type { ComponentProps } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { useFormatContext } from '../../../context/PreferencesContext';
import type { ListSelection } from '../../../hooks/records/useRecordSelection';
import { SelectionActions } from './SelectionActions';

interface SelectableScreenProps extends ComponentProps<typeof Screen> {
  selection: ListSelection;
  hasRecords: boolean;
}

function SelectAllButton({ selection }: { selection: ListSelection }) {
  const { t } = useFormatContext();
  const { matchingIds = [], selectedIds, selectIds } = selection;
  const isComplete =
    selectedIds.length > 0 && selectedIds.length === matchingIds.length;
  return (
    <Button
      label={t(isComplete ? 'lists.selectNone' : 'lists.selectAll')}
      variant="plain"
      isDisabled={matchingIds.length === 0}
      onPress={() => selectIds(isComplete ? [] : matchingIds)}
      testID="selection-all"
    />
  );
}

/** The Screen of a list of records. During a selection, its header and footer act on that. */
export function SelectableScreen({
  selection,
  hasRecords,
  headerAction,
  ...screenProps
}: SelectableScreenProps) {
  const { t } = useFormatContext();

  function startSelection() {
    Keyboard.dismiss();
    selection.selectIds([]);
  }

  return selection.isSelecting ? (
    <Screen
      {...screenProps}
      title={t('lists.selected', { recordCount: selection.selectedIds.length })}
      headerAction={<SelectAllButton selection={selection} />}
      footer={<SelectionActions selection={selection} />}
    />
  ) : (
    <Screen
      {...screenProps}
      headerAction={
        <>
          {hasRecords && (
            <Button
              label={t('lists.select')}
              variant="plain"
              onPress={startSelection}
              testID="selection-start"
            />
          )}
          {headerAction}
        </>
      }
    />
  );
}
