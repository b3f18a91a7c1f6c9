import { AppText, MutedText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { WrapRow } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import type { Draft } from '../../domain/forms/draft';
import { summarizeDraft } from '../../domain/forms/draft';
import { formatDateTime } from '../../domain/time/formatDate';
import { useDraftDiscarder, useDrafts } from '../../hooks/forms/useDrafts';
import type { RouteProps } from '../../navigation/routes';

export function DraftsScreen({ route, navigation }: RouteProps<'Drafts'>) {
  const { t, language } = useFormatContext();
  const draftsQuery = useDrafts();
  const confirmAndDiscardDraft = useDraftDiscarder();
  const selectedType = route.params?.recordType;

  function renderDraft(draft: Draft) {
    const { recordType, recordId } = draft;
    return (
      <Card testID="draft-row">
        <AppText variant="bodyStrong">{summarizeDraft(draft, t)}</AppText>
        <MutedText>{formatDateTime(draft.createdAt, language)}</MutedText>
        <WrapRow>
          <Button
            label={t('drafts.resume')}
            onPress={() =>
              navigation.navigate('RecordForm', { recordType, recordId })
            }
            testID="draft-resume"
          />
          <Button
            label={t('form.discard')}
            variant="secondary"
            onPress={() => confirmAndDiscardDraft(recordId)}
            testID="draft-discard"
          />
        </WrapRow>
      </Card>
    );
  }

  return (
    <Screen title={t('drafts.title')}>
      <QueryState query={draftsQuery}>
        {allDrafts => {
          const drafts = allDrafts.filter(
            ({ recordType }) => !selectedType || recordType === selectedType,
          );
          return drafts.length > 0 ? (
            <CardList
              items={drafts}
              getKey={draft => draft.recordId}
              renderCard={renderDraft}
            />
          ) : (
            <EmptyState icon="create-outline" message={t('drafts.empty')} />
          );
        }}
      </QueryState>
    </Screen>
  );
}
