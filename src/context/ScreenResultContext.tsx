import {
  useCallback,
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
} from 'react';
import type { Coordinates } from '../domain/location/location';
import type { Photo } from '../domain/photos/photo';
import { createRequiredContext } from './createRequiredContext';

/** What the Map and Camera screens return to the form that opened them. */
interface ScreenResults {
  coordinates: Coordinates;
  photo: Photo;
}

type ResultListeners = Map<string, (result: never) => void>;

const [ListenersContext, useListeners] = createRequiredContext<ResultListeners>(
  'ScreenResultContext',
);

export function ScreenResultProvider({ children }: PropsWithChildren) {
  const [listeners] = useState<ResultListeners>(() => new Map());
  return <ListenersContext value={listeners}>{children}</ListenersContext>;
}

/** Returns a resultId for a route's parameters, which must be serialisable and so hold no callback. */
export function useResultListener<Kind extends keyof ScreenResults>(
  kind: Kind,
  onResult: (result: ScreenResults[Kind]) => void,
): string {
  const listeners = useListeners();
  const resultId = useId();
  useEffect(() => {
    listeners.set(kind + resultId, onResult);
    return () => {
      listeners.delete(kind + resultId);
    };
  }, [listeners, kind, resultId, onResult]);
  return resultId;
}

/** Returns a function that sends a result, and returns false when its listener has unmounted. */
export function useResultSender<Kind extends keyof ScreenResults>(kind: Kind) {
  const listeners = useListeners();
  return useCallback(
    (resultId: string, result: ScreenResults[Kind]) => {
      const listener = listeners.get(kind + resultId);
      listener?.(result as never);
      return listener !== undefined;
    },
    [listeners, kind],
  );
}
