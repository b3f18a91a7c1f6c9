import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { summarizeDraft } from '../../domain/forms/summarizeDraft';
import { isTourRunning } from '../../domain/forms/tourTimes';
import type { RecordType } from '../../domain/records/record';
import { useDrafts } from '../../hooks/useDrafts';
import { LinkRow } from '../ui/LinkRow';

/** Offers the drafts of recordType, or of all types. A single draft opens directly. */
export function DraftsLink({ recordType }: { recordType?: RecordType }) {
  const { t } = useTranslation();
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
