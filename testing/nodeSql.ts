import { DatabaseSync } from 'node:sqlite';

/** Real SQLite, behind the interface that the app uses. */
export function nodeSql(path = ':memory:') {
  const database = new DatabaseSync(path);
  return {
    exec: async (script) => database.exec(script),
    run: async (statement, parameters) => void database.prepare(statement).run(...parameters),
    all: async (query, parameters) => database.prepare(query).all(...parameters),
    close: () => database.close(),
  };
}
