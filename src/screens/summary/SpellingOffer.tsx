import { useMemo, useState } from 'react';
import { ChipsField } from '../../components/forms/ChipsField';
import { SecondaryText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { ScrollSheet } from '../../components/ui/Sheet';
import {
  useFormatContext,
  usePreferences,
} from '../../context/PreferencesContext';
import {
  getPairKey,
  listSpellingPairs,
  type SpellingPair,
} from '../../domain/summary/spellingPairs';
import type { Summary } from '../../domain/summary/summary';
import {
  useUndoNotice,
  useUndoOffer,
} from '../../hooks/storage/useUndoableAction';
import { useNotices } from '../../hooks/ui/useNotices';
import { useAction } from '../../hooks/useAction';
import { changeRecords } from '../../usecases/records/changeRecords';
import { updatePreferences } from '../../usecases/settings/updatePreferences';

function formatPair(pair: SpellingPair): string {
  return pair.map(({ name }) => name).join(' / ');
}

interface PairCardProps {
  pair: SpellingPair;
  onDecided(): void;
}

function PairCard({ pair, onDecided }: PairCardProps) {
  const { t } = useFormatContext();
  const { showError } = useNotices();
  const offerUndo = useUndoOffer();
  const showUndoNotice = useUndoNotice();
  const { distinctVillages = [] } = usePreferences();
  const [keptName, setKeptName] = useState(pair[0].name);
  const replaced = keptName === pair[0].name ? pair[1] : pair[0];
  const mergeAction = useAction<void, void>(async services => {
    const { undoId, changedCount } = await changeRecords(services, {
      type: 'livestockKill',
      recordIds: replaced.recordIds,
      change: { name: 'village', value: keptName },
    });
    onDecided();
    if (undoId) {
      offerUndo(
        undoId,
        t('summary.merged', { count: changedCount, name: keptName }),
      );
    }
  });
  const dismissAction = useAction<void, void>(async services => {
    await updatePreferences(services, {
      distinctVillages: [...distinctVillages, getPairKey(pair)],
    });
    onDecided();
    showUndoNotice(t('summary.keptApart', { names: formatPair(pair) }), () =>
      updatePreferences(services, { distinctVillages }),
    );
  });
  return (
    <Card>
      <ChipsField
        name="spelling"
        label={t('summary.keptSpelling')}
        options={pair.map(({ name, recordCount }) => ({
          value: name,
          label: t('summary.spelling', { name, count: recordCount }),
        }))}
        value={keptName}
        onChange={setKeptName}
      />
      <Button
        variant="secondary"
        label={t('summary.mergeSpelling', {
          oldName: replaced.name,
          newName: keptName,
        })}
        isBusy={mergeAction.isPending}
        onPress={() => mergeAction.mutate(undefined, { onError: showError })}
        testID="spelling-merge"
      />
      <Button
        variant="plain"
        label={t('summary.differentVillages')}
        isBusy={dismissAction.isPending}
        onPress={() => dismissAction.mutate(undefined, { onError: showError })}
        testID="spelling-dismiss"
      />
    </Card>
  );
}

/** Offers to merge the villages that sound alike. Nothing changes until the user confirms a pair. */
export function SpellingOffer({ summary }: { summary: Summary }) {
  const { t } = useFormatContext();
  const [isOpen, setIsOpen] = useState(false);
  const { distinctVillages } = usePreferences();
  const pairs = useMemo(
    () => listSpellingPairs(summary, distinctVillages),
    [summary, distinctVillages],
  );
  const closeSheet = () => setIsOpen(false);

  if (!pairs[0]) {
    return null;
  }
  return (
    <>
      <LinkRow
        icon="git-merge-outline"
        title={t('summary.spellingsTitle')}
        subtitle={
          formatPair(pairs[0]) +
          (pairs.length > 1 ? ` +${pairs.length - 1}` : '')
        }
        onPress={() => setIsOpen(true)}
        testID="summary-spellings"
      />
      {isOpen && (
        <ScrollSheet title={t('summary.spellingsTitle')} onClose={closeSheet}>
          <SecondaryText>{t('summary.spellingsHint')}</SecondaryText>
          {pairs.map(pair => (
            <PairCard
              key={formatPair(pair)}
              pair={pair}
              onDecided={closeSheet}
            />
          ))}
        </ScrollSheet>
      )}
    </>
  );
}
