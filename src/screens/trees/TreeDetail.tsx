import { TallyLink } from '../../components/trees/TallyLinks';
import { useFormatContext } from '../../context/PreferencesContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { loadTally } from '../../repositories/trees/tallyRepository';
import {
  RecordDetail,
  type TypeDetailProps,
} from '../records/detail/RecordDetail';

function OwnTallyLink({ tallyId }: { tallyId: string }) {
  const { t } = useFormatContext();
  const tally = useDatabaseQuery('tally', loadTally, tallyId).data;
  return tally ? (
    <TallyLink tally={tally} title={t('tally.title')} testID="open-tally" />
  ) : null;
}

export function TreeDetail({ record, photos }: TypeDetailProps<'tree'>) {
  const { tallyId } = record;
  return (
    <RecordDetail
      record={record}
      photos={photos}
      actions={tallyId ? <OwnTallyLink tallyId={tallyId} /> : null}
    />
  );
}
