import type { SqlDriver } from '../../adapters/sql';
import { toAppError } from '../../domain/errors';

/** Returns a driver that calls onDamage when any statement finds the file corrupt. */
export function observeDatabaseDamage(
  driver: SqlDriver,
  onDamage: () => void,
): SqlDriver {
  return {
    ...driver,
    async openConnection(databaseName) {
      const connection = await driver.openConnection(databaseName);
      return {
        ...connection,
        execute: (statement, parameters) =>
          connection.execute(statement, parameters).catch(error => {
            if (toAppError(error).code === 'databaseDamaged') {
              onDamage();
            }
            throw error;
          }),
      };
    },
  };
}
