import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts';
import { checkChanges } from '@/trench/integrity';
import { emptyTables } from '@/trench/records';
import type { Trench } from '@/trench/schema';
import { fromVersion1 } from '@/trench/version1';
import { Damaged, parseStored } from './damage';
import { inTransaction } from './Database';
import type { Sql } from './Sql';
import { selectVersion1Bodies, version1Tables } from './version1Rows';
import { editsView, writeTrench } from './writeTrench';

const VERSION = 2;
/** A number past this is no later app's, but a changed bit. */
const LAST_LIKELY_VERSION = 100;

/**
 * `place` is the order of recording. `rowSum` adds up the checksums of the trench's records.
 * `editNo` counts its writes, and `copiedNo` is the one that its second copy holds.
 */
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
    rowSum INTEGER NOT NULL,
    editNo INTEGER NOT NULL DEFAULT 1,
    copiedNo INTEGER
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
  PRAGMA user_version = ${VERSION};
  ${editsView}`;

async function upgradeVersion1(sql: Sql): Promise<void> {
  const trenches = await sql.all<{ id: string; body: string }>('SELECT id, body FROM trenches', []);
  await sql.exec(`ALTER TABLE trenches RENAME TO oldTrenches; ${schema}`);
  for (const { id, body } of trenches) {
    const old = { ...emptyTables, trench: parseStored<Trench>(body) };
    for (const table of version1Tables) {
      Object.assign(old, {
        [table]: (await selectVersion1Bodies(sql, table, id)).map(parseStored),
      });
    }
    const records = checkChanges(old) ? undefined : fromVersion1(old);
    if (!records || checkChanges(records)) throw new Damaged('A version 1 record has changed');
    await writeTrench(sql, records);
  }
  await sql.exec(
    [...version1Tables, 'oldTrenches'].map((table) => `DROP TABLE ${table};`).join(''),
  );
}

/** Brings a new or an older database to today's version, in one transaction. */
export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version < 0 || version > LAST_LIKELY_VERSION) throw new Damaged('The version has changed');
  if (version > VERSION) throw refusal(refusalTexts, (t) => t.newerDatabase);
  // FULL: a commit must survive a dead battery, not only a killed app.
  await sql.exec('PRAGMA synchronous = FULL');
  if (version === VERSION) return sql.exec(editsView);
  await inTransaction(sql, () => (version === 1 ? upgradeVersion1(sql) : sql.exec(schema)));
}
