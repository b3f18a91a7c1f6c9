import type { GpsReading, GpsReceiver } from '../../adapters/location';
import type { Unsubscribe } from '../../adapters/platform';
import {
  createGpsFix,
  CURRENT_FIX_DURATION_MS,
  MAX_FIX_AGE_MS,
  type GpsFix,
  type GpsState,
  type GpsStatus,
} from '../../domain/location/gpsFix';
import { getMonotonicTimeMs } from './clock';

/** Quick settings change the location switch without backgrounding the app, so it is polled. */
const RETRY_INTERVAL_MS = 1000;
const SILENCE_TIMEOUT_MS = 8000;

/** Watches the receiver, and reconnects whenever that becomes possible, until it is stopped. */
export function startGpsSession(
  receiver: GpsReceiver,
  onState: (state: GpsState) => void,
): Unsubscribe {
  /** Incremented on each disconnect, which invalidates the pending receiver calls. */
  let generation = 0;
  let stopWatch: Unsubscribe | undefined;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function disconnectReceiver() {
    generation += 1;
    clearTimeout(pollTimer);
    clearTimeout(expiryTimer);
    stopWatch?.();
    stopWatch = undefined;
  }

  function scheduleReconnect(status: GpsStatus) {
    disconnectReceiver();
    pollTimer = setTimeout(connectReceiver, RETRY_INTERVAL_MS);
    onState({ status, fix: null });
  }

  /** A silent watch is probed, not restarted: a cold receiver needs 30 s without interruption. */
  function scheduleSilenceProbe() {
    const startGeneration = generation;
    clearTimeout(pollTimer);
    pollTimer = setTimeout(async () => {
      const isEnabled = await receiver.isLocationEnabled().catch(() => false);
      if (generation !== startGeneration) {
        return;
      }
      if (isEnabled) {
        scheduleSilenceProbe();
      } else {
        scheduleReconnect('locationOff');
      }
    }, SILENCE_TIMEOUT_MS);
  }

  function startWatch(isPrecise: boolean) {
    const noFixState: GpsState = {
      status: isPrecise ? 'searching' : 'approximate',
      fix: null,
    };
    function reportAgedFix(agedFix: GpsFix) {
      expiryTimer = setTimeout(
        () => onState(noFixState),
        agedFix.receivedAtMs + MAX_FIX_AGE_MS - getMonotonicTimeMs(),
      );
      onState({ ...noFixState, agedFix });
    }
    function handleReading(reading: GpsReading) {
      const fix = createGpsFix(reading, getMonotonicTimeMs());
      if (fix) {
        clearTimeout(expiryTimer);
        expiryTimer = setTimeout(
          () => reportAgedFix(fix),
          CURRENT_FIX_DURATION_MS,
        );
        scheduleSilenceProbe();
        onState({ status: isPrecise ? 'fixed' : 'approximate', fix });
      }
    }
    stopWatch = receiver.watchPosition({
      isPrecise,
      onReading: handleReading,
      onInterrupted: () => scheduleReconnect('searching'),
    });
    scheduleSilenceProbe();
    onState(noFixState);
  }

  async function readAvailability() {
    const permission = await receiver.checkPermission();
    const canWatch =
      (permission === 'granted' || permission === 'approximate') &&
      (await receiver.isLocationEnabled());
    return { permission, canWatch };
  }

  async function connectReceiver() {
    const startGeneration = generation;
    const availability = await readAvailability().catch(() => null);
    if (generation !== startGeneration) {
      return;
    }
    if (!availability) {
      scheduleReconnect('searching');
      return;
    }
    const { permission, canWatch } = availability;
    if (canWatch) {
      startWatch(permission === 'granted');
    } else {
      scheduleReconnect(permission === 'granted' ? 'locationOff' : permission);
    }
  }

  connectReceiver();
  return disconnectReceiver;
}
