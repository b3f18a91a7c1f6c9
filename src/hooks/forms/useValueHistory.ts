import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { HistoryCategory } from '../../domain/records/definition';
import {
  deduplicateSuggestions,
  type Suggestion,
} from '../../domain/suggestions/suggestion';
import {
  listRecentValues,
  listValuesWithPrefix,
  RECENT_VALUE_LIMIT,
} from '../../repositories/valueHistoryRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

/**
 * Returns the recent values of category, then the older ones that start with typedText.
 * createSuggestion must keep its identity between renders.
 */
export function useValueHistory(
  category: HistoryCategory,
  typedText: string,
  createSuggestion: (value: string) => Suggestion,
): Suggestion[] {
  const { database } = useServices();
  const prefix = typedText.trim();
  const { data: recentValues } = useDatabaseQuery(
    'recentValues',
    listRecentValues,
    category,
  );
  const { data: olderValues } = useQuery({
    queryKey: ['valuesWithPrefix', category, prefix],
    queryFn: () => listValuesWithPrefix(database, category, prefix),
    enabled: prefix !== '' && recentValues?.length === RECENT_VALUE_LIMIT,
    placeholderData: keepPreviousData,
  });
  const recentSuggestions = useMemo(
    () => (recentValues ?? []).map(createSuggestion),
    [recentValues, createSuggestion],
  );
  return deduplicateSuggestions([
    ...recentSuggestions,
    ...(olderValues ?? []).map(createSuggestion),
  ]);
}
