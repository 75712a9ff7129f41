import { isDamage } from './damage';
import { queue } from './queue';
import type { Sql } from './Sql';

export type Work<Result> = (sql: Sql) => Promise<Result>;

/**
 * The only way to the connection. Work takes turns, so nothing sees a half-done transaction. Work
 * that meets damage is run again once that is mended, so it must be safe to repeat.
 */
export type Database = <Result>(work: Work<Result>) => Promise<Result>;

export function queued(sql: Sql, mend: Work<void>): Database {
  const turn = queue();
  /** A mending that fails late, as on a full disk, leaves nothing to work on. */
  let isEmptied = false;
  const startOver = (): Promise<void> => {
    isEmptied = true;
    return sql.startOver();
  };
  return (work) =>
    turn(async () => {
      try {
        if (!isEmptied) return await work(sql);
      } catch (error) {
        if (!isDamage(error)) throw error;
      }
      await mend({ ...sql, startOver });
      isEmptied = false;
      return work(sql);
    });
}

export async function inTransaction(sql: Sql, work: () => Promise<void>): Promise<void> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    await work();
    await sql.exec('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already, and says so with an error of its own.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
