import type { GpsReceiver } from '../../adapters/location';
import type { Unsubscribe } from '../../adapters/platform';
import {
  isFixCurrent,
  type GpsFix,
  type GpsState,
} from '../../domain/geo/gpsFix';
import { getMonotonicTimeMs } from './getMonotonicTimeMs';
import { startGpsSession } from './startGpsSession';

/** Spans the gap between one screen releasing the watch and the next one acquiring it. */
const RELEASE_DELAY_MS = 3000;
const INITIAL_STATE: GpsState = { status: 'searching', fix: null };

/** The app's one GPS watch, shared by reference counting. */
export interface GpsTracker {
  getState(): GpsState;
  /** Returns the fix that is current at the time of the call, such as at the shutter. */
  getCurrentFix(): GpsFix | null;
  subscribe(listener: () => void): Unsubscribe;
  /** Keeps the watch running until the returned function is called. */
  acquireWatch(): Unsubscribe;
  setForeground(isForeground: boolean): void;
  /** Shows the prompt or the settings page that resolves the current status. */
  requestAccess(): Promise<void>;
}

export function createGpsTracker(receiver: GpsReceiver): GpsTracker {
  const listeners = new Set<() => void>();
  let state = INITIAL_STATE;
  let referenceCount = 0;
  let isInForeground = true;
  let hasPrompted = false;
  let isPromptBlocked = false;
  let pendingPrompt: Promise<void> | undefined;
  let stopCurrentSession: Unsubscribe | undefined;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(newState: GpsState) {
    if (newState.status !== state.status || newState.fix !== state.fix) {
      state = newState;
      listeners.forEach(listener => listener());
    }
  }

  function handleSessionState(newState: GpsState) {
    if (newState.status !== 'denied') {
      setState(newState);
    } else if (hasPrompted) {
      setState({ status: isPromptBlocked ? 'blocked' : 'denied', fix: null });
    } else {
      // The only prompt without a tap in this launch. If it fails, the banner offers another.
      promptForPermission().catch(() => undefined);
    }
  }

  function startSessionIfNeeded() {
    if (referenceCount > 0 && isInForeground) {
      stopCurrentSession ??= startGpsSession(receiver, handleSessionState);
    }
  }

  function stopSession(newState: GpsState) {
    stopCurrentSession?.();
    stopCurrentSession = undefined;
    setState(newState);
  }

  function promptForPermission(): Promise<void> {
    hasPrompted = true;
    pendingPrompt ??= receiver
      .requestPermission()
      .then(({ isBlocked }) => {
        isPromptBlocked = isBlocked;
        if (state.status !== 'fixed') {
          stopSession({ status: state.status, fix: null });
          startSessionIfNeeded();
        }
      })
      .finally(() => {
        pendingPrompt = undefined;
      });
    return pendingPrompt;
  }

  return {
    getState: () => state,
    // The expiry timer fires late while the JavaScript thread is busy.
    getCurrentFix: () =>
      state.fix && isFixCurrent(state.fix, getMonotonicTimeMs())
        ? state.fix
        : null,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    acquireWatch() {
      referenceCount += 1;
      clearTimeout(releaseTimer);
      startSessionIfNeeded();
      return () => {
        referenceCount -= 1;
        if (referenceCount === 0 && stopCurrentSession) {
          releaseTimer = setTimeout(
            () => stopSession(INITIAL_STATE),
            RELEASE_DELAY_MS,
          );
        }
      };
    },
    setForeground(isForeground) {
      isInForeground = isForeground;
      if (isForeground) {
        startSessionIfNeeded();
      } else {
        clearTimeout(releaseTimer);
        stopSession(INITIAL_STATE);
      }
    },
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
