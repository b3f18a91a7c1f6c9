import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { WrapRow } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import type { Draft } from '../../domain/forms/draft';
import { summarizeDraft } from '../../domain/forms/summarizeDraft';
import { formatDateTime } from '../../domain/time/formatDate';
import { useDraftDiscarder, useDrafts } from '../../hooks/useDrafts';
import type { RouteProps } from '../../navigation/routes';

export function DraftsScreen({ route, navigation }: RouteProps<'Drafts'>) {
  const { t, language } = useFormatContext();
  const draftsQuery = useDrafts();
  const confirmAndDiscardDraft = useDraftDiscarder();
  const selectedType = route.params?.recordType;

  function renderDraft(draft: Draft) {
    const { recordType, recordId } = draft;
    return (
      <Card key={recordId} testID="draft-row">
        <AppText variant="bodyStrong">{summarizeDraft(draft, t)}</AppText>
        <AppText variant="small" color="mutedText">
          {formatDateTime(draft.createdAt, language)}
        </AppText>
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
            <ScrollBody>{drafts.map(renderDraft)}</ScrollBody>
          ) : (
            <EmptyState icon="create-outline" message={t('drafts.empty')} />
          );
        }}
      </QueryState>
    </Screen>
  );
}
