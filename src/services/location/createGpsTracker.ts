import type { GpsReceiver } from '../../adapters/location';
import type { Unsubscribe } from '../../adapters/platform';
import {
  CURRENT_FIX_DURATION_MS,
  MAX_FIX_AGE_MS,
  type GpsFix,
  type GpsState,
} from '../../domain/location/gpsFix';
import { getMonotonicTimeMs } from './clock';
import { startGpsSession } from './startGpsSession';

/** Spans the gap between one screen releasing the watch and the next one acquiring it. */
const RELEASE_DELAY_MS = 3000;
const INITIAL_STATE: GpsState = { status: 'searching', fix: null };

export type GpsTracker = ReturnType<typeof createGpsTracker>;

/** The app's one GPS watch, shared by reference counting. */
export function createGpsTracker(receiver: GpsReceiver) {
  const listeners = new Set<() => void>();
  const references = new Set<{ runsInBackground?: boolean }>();
  let state = INITIAL_STATE;
  let isInForeground = true;
  let hasPrompted = false;
  let isPromptBlocked = false;
  let pendingPrompt: Promise<void> | undefined;
  let stopCurrentSession: Unsubscribe | undefined;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(newState: GpsState) {
    if (
      newState.status !== state.status ||
      newState.fix !== state.fix ||
      newState.agedFix !== state.agedFix
    ) {
      state = newState;
      listeners.forEach(listener => listener());
    }
  }

  function handleSessionState(newState: GpsState) {
    if (newState.status !== 'denied') {
      setState(newState);
    } else if (hasPrompted || !isInForeground) {
      setState({ status: isPromptBlocked ? 'blocked' : 'denied', fix: null });
    } else {
      // The only prompt without a tap in this launch. If it fails, the banner offers another.
      promptForPermission().catch(() => undefined);
    }
  }

  /** Reads the clock, because the expiry timer fires late while the JavaScript thread is busy. */
  function findFix(maxAgeMs: number): GpsFix | null {
    const fix = state.fix ?? state.agedFix;
    return fix && getMonotonicTimeMs() - fix.receivedAtMs < maxAgeMs
      ? fix
      : null;
  }

  function isWatchNeeded() {
    return [...references].some(
      ({ runsInBackground }) => isInForeground || runsInBackground,
    );
  }

  function stopSession(newState: GpsState) {
    stopCurrentSession?.();
    stopCurrentSession = undefined;
    setState(newState);
  }

  /** Reads the permission again. */
  function restartSession() {
    stopSession({ status: state.status, fix: null });
    updateSession();
  }

  function updateSession() {
    clearTimeout(releaseTimer);
    if (isWatchNeeded()) {
      stopCurrentSession ??= startGpsSession(receiver, handleSessionState);
    } else if (isInForeground && stopCurrentSession) {
      releaseTimer = setTimeout(
        () => stopSession(INITIAL_STATE),
        RELEASE_DELAY_MS,
      );
    } else {
      // Android runs no timer in the background.
      stopSession(INITIAL_STATE);
    }
  }

  function promptForPermission(): Promise<void> {
    hasPrompted = true;
    pendingPrompt ??= receiver
      .requestPermission()
      .then(({ isBlocked }) => {
        isPromptBlocked = isBlocked;
        if (state.status !== 'fixed') {
          restartSession();
        }
      })
      .finally(() => {
        pendingPrompt = undefined;
      });
    return pendingPrompt;
  }

  return {
    getState: () => state,
    /** Returns the fix that is current at the time of the call. */
    getCurrentFix: () => findFix(CURRENT_FIX_DURATION_MS),
    /** Returns the current or the aged fix. The caller must show the age of an aged one. */
    getRecentFix: () => findFix(MAX_FIX_AGE_MS),
    /** listener is called from the receiver's callback, once for each fix. */
    subscribe(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /**
     * Keeps the watch running until the returned function is called. Unless runsInBackground is
     * set, it stops while the app is in the background or unmounted.
     */
    acquireWatch(options?: { runsInBackground: boolean }): Unsubscribe {
      const reference = { ...options };
      references.add(reference);
      updateSession();
      return () => {
        references.delete(reference);
        updateSession();
      };
    },
    setForeground(isForeground: boolean) {
      isInForeground = isForeground;
      // A watch that ran on does not notice that precise location was allowed in the settings.
      if (isForeground && state.status === 'approximate') {
        restartSession();
      }
      updateSession();
    },
    /** Shows the prompt or the settings page that resolves the current status. */
    async requestAccess() {
      const { status } = state;
      if (status === 'locationOff') {
        return receiver.openLocationSettings();
      }
      if (status === 'denied' || status === 'approximate') {
        await promptForPermission();
      }
      if (
        status === 'blocked' ||
        (status === 'approximate' && isPromptBlocked)
      ) {
        await receiver.openPermissionSettings();
      }
    },
  };
}
