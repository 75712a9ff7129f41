export type SqlValue = string | number | null;

/** One connection to SQLite. */
export interface Sql {
  /** Runs statements that take no parameters. */
  exec(script: string): Promise<void>;
  run(statement: string, parameters: SqlValue[]): Promise<void>;
  all<Result>(query: string, parameters: SqlValue[]): Promise<Result[]>;
  /** Sets the file aside, and goes on with an empty one. */
  startOver(): Promise<void>;
}
