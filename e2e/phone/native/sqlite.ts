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

  class NativeDatabase {
    private readonly database: DatabaseSync;

    constructor(uri: string) {
      // Unlike Node, the phone's SQLite starts with foreign keys off.
      this.database = new DatabaseSync(fileURLToPath(uri), { enableForeignKeyConstraints: false });
      app.onKill(() => this.database.close());
    }

    initAsync = app.async(() => undefined);
    execAsync = app.async((script: string) => this.database.exec(script));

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
