import { Mutex } from 'async-mutex';
import type { SqlConnection, SqlRow, SqlValue } from '../adapters/sql';
import { toAppError } from '../domain/errors';

export interface SqlExecutor {
  /** Runs one statement with bound parameters. Row is the caller's claim about the columns. */
  execute<Row = SqlRow>(
    statement: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits all statements of action, or none. No other statement runs meanwhile, so action
   * must use the executor it is given: a call on the database itself would deadlock.
   */
  runTransaction<Result>(
    action: (sql: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

export function createDatabase(
  connection: SqlConnection,
  onDamage?: () => void,
): Database {
  const mutex = new Mutex();
  const sql: SqlExecutor = {
    execute: <Row>(statement: string, parameters: readonly SqlValue[] = []) =>
      connection.execute(statement, parameters).catch(error => {
        if (toAppError(error).code === 'databaseDamaged') {
          onDamage?.();
        }
        throw error;
      }) as Promise<Row[]>,
  };
  return {
    execute: <Row>(statement: string, parameters?: readonly SqlValue[]) =>
      mutex.runExclusive(() => sql.execute<Row>(statement, parameters)),
    runTransaction: action =>
      mutex.runExclusive(async () => {
        try {
          await sql.execute('BEGIN IMMEDIATE');
          const result = await action(sql);
          await sql.execute('COMMIT');
          return result;
        } catch (error) {
          // SQLite rolls back by itself after some errors, and then rejects ROLLBACK.
          await sql.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
