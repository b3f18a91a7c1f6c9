import { useEffect, useRef, useState } from 'react';
import type { MapOverlaySummary } from '../../domain/map/mapOverlay';
import { isCancellation } from '../../services/tasks/cancellation';
import { importMapOverlay } from '../../usecases/importMapOverlay';
import { useAction } from '../useAction';

/** Runs an import with progress. Unmounting cancels it. */
export function useOverlayImport(
  onImported: (overlay: MapOverlaySummary) => void,
) {
  const { mutate, isPending, error } = useAction(importMapOverlay);
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    isPending,
    /** Null unless a file is being read. */
    fraction: isPending ? fraction : null,
    error: isCancellation(error) ? null : error,
    startImport() {
      controllerRef.current = new AbortController();
      setFraction(null);
      mutate(
        { onProgress: setFraction, signal: controllerRef.current.signal },
        { onSuccess: overlay => overlay && onImported(overlay) },
      );
    },
    cancelImport: () => controllerRef.current?.abort(),
  };
}
