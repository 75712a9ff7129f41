import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts/refusals';
import { emptyTables } from '@/trench/records';
import { fromVersion1 } from '@/trench/version1';
import { inTransaction } from './Database';
import type { Sql } from './Sql';
import { writeTrench } from './writeTrench';

const VERSION = 2;

/** `place` is the order of recording. `rowSum` adds up the checksums of the trench's records. */
const schema = `
  CREATE TABLE trenches (
    id TEXT PRIMARY KEY,
    updatedMs INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    pointCount INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    sketch TEXT NOT NULL,
    body TEXT NOT NULL,
    checksum INTEGER NOT NULL,
    rowSum INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX trenchesByEdit ON trenches (updatedMs DESC, id DESC, searchText);
  CREATE TABLE records (
    place INTEGER PRIMARY KEY,
    trenchId TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    checksum INTEGER NOT NULL,
    body TEXT NOT NULL,
    UNIQUE (trenchId, kind, id)
  ) STRICT;
  CREATE TABLE looseFiles (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS preferences (
    key TEXT PRIMARY KEY,
    body TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
  PRAGMA user_version = ${VERSION};`;

/** Version 1 had a table for each of these, in the order of their ids. */
const version1Tables = [
  'lines',
  'points',
  'areas',
  'linearInstallations',
  'pointInstallations',
  'depths',
  'photos',
  'attachments',
  'backfillLayers',
];

async function upgradeVersion1(sql: Sql): Promise<void> {
  await sql.exec(`ALTER TABLE trenches RENAME TO oldTrenches; ${schema}`);
  for (const { id, body } of await sql.all<{ id: string; body: string }>(
    'SELECT * FROM oldTrenches',
    [],
  )) {
    const records = { ...emptyTables, trench: JSON.parse(body) };
    for (const table of version1Tables) {
      const rows = await sql.all<{ body: string }>(
        `SELECT body FROM ${table} WHERE trenchId = ? ORDER BY id`,
        [id],
      );
      Object.assign(records, { [table]: rows.map((row) => JSON.parse(row.body)) });
    }
    await writeTrench(sql, fromVersion1(records));
  }
  await sql.exec(
    [...version1Tables, 'oldTrenches'].map((table) => `DROP TABLE ${table};`).join(''),
  );
}

/** Brings a new or an older database to today's version, in one transaction. */
export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > VERSION) throw refusal(refusalTexts, (t) => t.newerDatabase);
  // FULL: a commit must survive a dead battery, not only a killed app.
  await sql.exec('PRAGMA synchronous = FULL');
  if (version === VERSION) return;
  await inTransaction(sql, () => (version === 1 ? upgradeVersion1(sql) : sql.exec(schema)));
}
