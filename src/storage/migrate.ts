import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts/refusals';
import { inTransaction } from './Database';
import type { Sql } from './Sql';

const recordTable = (name: string): string => `
  CREATE TABLE ${name} (
    trenchId TEXT NOT NULL REFERENCES trenches (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (trenchId, id)
  ) STRICT, WITHOUT ROWID;`;

/** Script n takes the database from version n to n + 1. A released script never changes. */
const migrations: readonly string[] = [
  `CREATE TABLE trenches (
    id TEXT PRIMARY KEY,
    updatedMs INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    pointCount INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX trenchesByUpdate ON trenches (updatedMs DESC, id DESC, searchText);
  CREATE TABLE preferences (key TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT, WITHOUT ROWID;
  ${[
    'lines',
    'points',
    'areas',
    'linearInstallations',
    'pointInstallations',
    'depths',
    'photos',
    'attachments',
    'backfillLayers',
  ]
    .map(recordTable)
    .join('')}`,
];

export async function migrate(sql: Sql, scripts = migrations): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > scripts.length) throw refusal(refusalTexts, (t) => t.newerDatabase);
  // FULL: a commit must survive a dead battery, not only a killed app.
  await sql.exec('PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL');
  for (const [from, script] of scripts.entries()) {
    if (from < version) continue;
    await inTransaction(sql, () => sql.exec(`${script}; PRAGMA user_version = ${from + 1}`));
  }
}
