import fs from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

/** Real SQLite, behind the interface that the app uses. */
export function nodeSql(path = ':memory:') {
  let database = new DatabaseSync(path);
  return {
    exec: async (script) => database.exec(script),
    run: async (statement, parameters) => void database.prepare(statement).run(...parameters),
    all: async (query, parameters) => database.prepare(query).all(...parameters),
    async startOver() {
      database.close();
      for (const suffix of ['', '-wal', '-journal']) fs.rmSync(path + suffix, { force: true });
      database = new DatabaseSync(path);
    },
    close: () => database.close(),
  };
}
