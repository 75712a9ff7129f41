import { queue } from './queue';
import type { Sql } from './Sql';

export type Work<Result> = (sql: Sql) => Promise<Result>;

/** The only way to the connection. Work takes turns, so nothing sees a half-done transaction. */
export type Database = <Result>(work: Work<Result>) => Promise<Result>;

export function queued(sql: Sql): Database {
  const turn = queue();
  return (work) => turn(() => work(sql));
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
