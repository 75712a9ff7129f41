import { DatabaseSync } from 'node:sqlite';
import { fileURLToPath } from 'node:url';
import { emitting, type AppProcess } from '../AppProcess';

/** expo-sqlite's SQLiteModule, on real SQLite. A kill rolls an open transaction back. */
export function sqlite(app: AppProcess) {
  class NativeStatement {
    prepared: any;
    rest: unknown[][] = [];

    runAsync = app.async((_database, parameters: object) => {
      const [firstRowValues = [], ...rest] = this.prepared.all(...Object.values(parameters));
      this.rest = rest;
      return { firstRowValues };
    });

    getAllAsync = app.async(() => this.rest);
    getColumnNamesAsync = app.async(() => this.prepared.columns().map(({ name }) => name));
    finalizeAsync = app.async(() => undefined);
  }

  /** The module hands out the connection that it already has to a path. */
  const connections = new Map<string, DatabaseSync>();
  app.onKill(() => connections.forEach((connection) => connection.close()));

  class NativeDatabase {
    private readonly database: DatabaseSync;

    constructor(private readonly uri: string) {
      // Unlike Node, the phone's SQLite starts with foreign keys off.
      const options = { enableForeignKeyConstraints: false };
      this.database = connections.get(uri) ?? new DatabaseSync(fileURLToPath(uri), options);
      connections.set(uri, this.database);
    }

    initAsync = app.async(() => undefined);
    execAsync = app.async((script: string) => this.database.exec(script));

    closeAsync = app.async(() => {
      this.database.close();
      connections.delete(this.uri);
    });

    prepareAsync = app.async((statement: NativeStatement, source: string) => {
      statement.prepared = this.database.prepare(source);
      statement.prepared.setReturnArrays(true);
    });
  }

  return emitting({
    NativeDatabase,
    NativeStatement,
    ensureDatabasePathExistsAsync: app.async(() => undefined),
  });
}
