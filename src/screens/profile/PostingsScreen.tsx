import { useState } from 'react';
import { View } from 'react-native';
import { AppText, MutedText, SecondaryText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { WrapRow } from '../../components/ui/Chip';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { joinDetails } from '../../domain/collections';
import { shiftDate } from '../../domain/diary/calendarDates';
import type { FormatContext } from '../../domain/formatContext';
import {
  findPostingOnDate,
  type Posting,
  type PostingDetails,
} from '../../domain/profile/profile';
import { formatDate, formatDateRange } from '../../domain/time/formatDate';
import { useUndoableAction } from '../../hooks/storage/useUndoableAction';
import { useDeleteQuestion } from '../../hooks/ui/useDestructiveQuestions';
import { useToday } from '../../hooks/ui/useToday';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listPostings } from '../../repositories/profile/profileRepository';
import { deletePosting } from '../../usecases/profile/editPostings';
import { PostingSheet } from './PostingSheet';

/** Returns the designation, then the units from the smallest. */
function formatPosting(
  { designation, beat, range, division }: PostingDetails,
  t: FormatContext['t'],
): string {
  return joinDetails([t(`designations.${designation}`), beat, range, division]);
}

function formatPostingDates(
  { effectiveFrom: startDate }: Posting,
  nextPosting: Posting | undefined,
  { t, language }: FormatContext,
): string {
  if (!nextPosting?.effectiveFrom) {
    return startDate
      ? t('postings.from', { date: formatDate(startDate, language) })
      : t('dateRanges.all');
  }
  const endDate = shiftDate(nextPosting.effectiveFrom, -1);
  return startDate
    ? formatDateRange({ startDate, endDate }, language)
    : t('postings.until', { date: formatDate(endDate, language) });
}

interface PostingCardProps {
  posting: Posting;
  /** From the first to the last. */
  postings: readonly Posting[];
}

function PostingCard({ posting, postings }: PostingCardProps) {
  const context = useFormatContext();
  const { t } = context;
  const confirmAndDelete = useDeleteQuestion();
  const [isEditing, setIsEditing] = useState(false);
  const deleteAction = useUndoableAction(deletePosting, () =>
    t('postings.deleted'),
  );
  const index = postings.indexOf(posting);
  const adjacentPosting = postings[index - 1] ?? postings[index + 1];
  const today = useToday();

  const confirmAndDeletePosting = (replacement: Posting) =>
    confirmAndDelete({
      title: t('postings.deleteTitle'),
      message: t('postings.deleteMessage', {
        posting: formatPosting(posting, t),
        replacement: formatPosting(replacement, t),
      }),
      onDelete: () => deleteAction.mutateAsync(posting.id),
    });

  return (
    <Card testID="posting-row">
      <View>
        {findPostingOnDate(postings, today) === posting && (
          <AppText variant="label" color="accent">
            {t('postings.current')}
          </AppText>
        )}
        {(posting.effectiveFrom ?? '') > today && (
          <AppText variant="label" color="warning">
            {t('postings.notStarted')}
          </AppText>
        )}
        <AppText variant="bodyStrong">{formatPosting(posting, t)}</AppText>
        <SecondaryText>
          {formatPostingDates(posting, postings[index + 1], context)}
        </SecondaryText>
      </View>
      <WrapRow>
        <Button
          label={t('common.edit')}
          icon="create-outline"
          variant="secondary"
          onPress={() => setIsEditing(true)}
          testID="posting-edit"
        />
        {adjacentPosting && (
          <Button
            label={t('common.delete')}
            icon="trash-outline"
            variant="plain"
            onPress={() => confirmAndDeletePosting(adjacentPosting)}
            testID="posting-delete"
          />
        )}
      </WrapRow>
      {isEditing && (
        <PostingSheet posting={posting} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

export function PostingsScreen() {
  const { t } = useFormatContext();
  const postingsQuery = useDatabaseQuery('postings', listPostings);
  return (
    <Screen title={t('postings.title')} testID="postings">
      <QueryState query={postingsQuery}>
        {postings => (
          <ScrollBody>
            <MutedText>{t('postings.introduction')}</MutedText>
            {[...postings].reverse().map(posting => (
              <PostingCard
                key={posting.id}
                posting={posting}
                postings={postings}
              />
            ))}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
