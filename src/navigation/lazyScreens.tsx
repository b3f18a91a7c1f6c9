import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { createElement, useEffect, type ComponentType } from 'react';
import { QueryState } from '../components/ui/QueryState';

/**
 * The screens that start-up does not need, in the order of their preload. A browser downloads and
 * evaluates each group as a whole. Metro inlines requires, so a phone still evaluates a screen
 * only when it is first opened.
 */
export const SCREEN_GROUPS = {
  lists: () => import('./screenGroups/lists'),
  records: () => import('./screenGroups/records'),
  tools: () => import('./screenGroups/tools'),
};

type GroupName = keyof typeof SCREEN_GROUPS;
type ScreenGroup<Name extends GroupName> = Awaited<
  ReturnType<(typeof SCREEN_GROUPS)[Name]>
>;

function getGroupQuery(groupName: GroupName) {
  return queryOptions<Record<PropertyKey, unknown>>({
    queryKey: ['screenGroup', groupName],
    queryFn: SCREEN_GROUPS[groupName],
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
}

/** Unlike React.lazy, it renders a preloaded screen at once and not after a fallback. */
export function createLazyScreen<
  Name extends GroupName,
  ScreenName extends keyof ScreenGroup<Name>,
>(groupName: Name, screenName: ScreenName) {
  return function LazyScreen(props: object) {
    return (
      <QueryState query={useQuery(getGroupQuery(groupName))}>
        {screens => createElement(screens[screenName] as ComponentType, props)}
      </QueryState>
    );
  } as ScreenGroup<Name>[ScreenName];
}

/** Loads one group at a time after the caller has mounted, so that a tap waits for at most one. */
export function useScreenPreload(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    async function preloadGroups() {
      for (const groupName of Object.keys(SCREEN_GROUPS)) {
        await queryClient.prefetchQuery(getGroupQuery(groupName as GroupName));
      }
    }
    preloadGroups();
  }, [queryClient]);
}
