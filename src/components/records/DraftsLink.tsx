import { useNavigation } from '@react-navigation/native';
import { useFormatContext } from '../../context/PreferencesContext';
import { summarizeDraft } from '../../domain/forms/draft';
import { isTourRunning } from '../../domain/diary/tourTimes';
import type { RecordType } from '../../domain/records/record';
import { useDrafts } from '../../hooks/forms/useDrafts';
import { LinkRow } from '../ui/LinkRow';

/** Offers the drafts of recordType, or of all types. A single draft opens directly. */
export function DraftsLink({ recordType }: { recordType?: RecordType }) {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const drafts =
    useDrafts().data?.filter(
      draft => !recordType || draft.recordType === recordType,
    ) ?? [];
  const onlyDraft = drafts.length === 1 ? drafts[0] : undefined;
  const featuredDraft =
    onlyDraft ?? drafts.find(({ values }) => isTourRunning(values));
  if (drafts.length === 0) {
    return null;
  }
  return (
    <LinkRow
      icon="create-outline"
      iconColor="warning"
      title={t('drafts.count', { count: drafts.length })}
      subtitle={featuredDraft && summarizeDraft(featuredDraft, t)}
      onPress={() =>
        onlyDraft
          ? navigation.navigate('RecordForm', {
              recordType: onlyDraft.recordType,
              recordId: onlyDraft.recordId,
            })
          : navigation.navigate('Drafts', { recordType })
      }
      testID="open-drafts"
    />
  );
}
