import type { Adapters } from '../adapters';
import { openAppServices, type AppServices } from './appServices';
import { createErrorLog, type ErrorLog } from './errorLog/errorLog';

/**
 * Owns the services for the life of the JavaScript process. An entry point creates it, because
 * Android unmounts `App` with its activity, while a foreground service keeps the process running.
 */
export interface AppRuntime {
  adapters: Adapters;
  errorLog: ErrorLog;
  /** Starts to open the services before React renders. The next openServices reports a failure. */
  preloadServices(): void;
  /**
   * Returns the same services until they are closed; after a failure it tries again.
   * Each listener replaces the previous one, and is told at once of damage found or an upgrade under way.
   */
  openServices(
    onDatabaseDamage: () => void,
    onUpgradeProgress?: (fraction: number) => void,
  ): Promise<AppServices>;
  /** Never rejects: damage can fail any step, and recovery must open all the same. */
  closeServices(): Promise<void>;
}

export function createAppRuntime(adapters: Adapters): AppRuntime {
  let servicesPromise: Promise<AppServices> | undefined;
  let damageListener: (() => void) | undefined;
  let upgradeListener: ((fraction: number) => void) | undefined;
  let hasFoundDamage = false;
  let upgradeFraction: number | undefined;

  function reportDamage() {
    hasFoundDamage = true;
    damageListener?.();
  }

  function reportUpgrade(fraction: number) {
    upgradeFraction = fraction;
    upgradeListener?.(fraction);
  }

  function resetState() {
    servicesPromise = undefined;
    hasFoundDamage = false;
  }

  async function createServices(): Promise<AppServices> {
    try {
      return await openAppServices(adapters, reportDamage, reportUpgrade);
    } catch (error) {
      resetState();
      throw error;
    } finally {
      upgradeFraction = undefined;
    }
  }

  return {
    adapters,
    errorLog: createErrorLog(adapters.preferences),
    preloadServices() {
      (servicesPromise ??= createServices()).catch(() => undefined);
    },
    openServices(onDatabaseDamage, onUpgradeProgress) {
      damageListener = onDatabaseDamage;
      upgradeListener = onUpgradeProgress;
      if (hasFoundDamage) {
        onDatabaseDamage();
      }
      if (upgradeFraction !== undefined) {
        onUpgradeProgress?.(upgradeFraction);
      }
      return (servicesPromise ??= createServices());
    },
    async closeServices() {
      const services = await servicesPromise?.catch(() => undefined);
      await services?.patrolRecorder.close().catch(() => undefined);
      await services?.draftWriter.flushWrites().catch(() => undefined);
      await services?.database.close().catch(() => undefined);
      resetState();
    },
  };
}
