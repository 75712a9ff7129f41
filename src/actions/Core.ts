import mapValues from 'lodash/mapValues';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Words } from '@/i18n/language';
import type { Assets } from '@/storage/Assets';
import { Damaged } from '@/storage/damage';
import { queued, type Database } from '@/storage/Database';
import type { Files } from '@/storage/Files';
import type { Images } from '@/storage/Images';
import { migrate } from '@/storage/migrate';
import { selectPreferenceBodies, Unchecked } from '@/storage/preferenceRows';
import { rebuild, RECOVERIES_KEY } from '@/storage/recovery/rebuild';
import { listCopies, PREFERENCES } from '@/storage/recovery/secondCopy';
import type { Sql } from '@/storage/Sql';
import { selectEditNos } from '@/storage/trenchRows';
import type { EntitlementProvider } from '@/subscription/EntitlementProvider';
import type { TrenchRecords } from '@/trench/records';

/** What the platform gives the core. */
export interface Devices {
  sql: Sql;
  files: Files;
  images: Images;
  assets: Assets;
  store: EntitlementProvider;
  appVersion: string;
  /** ISO 8601, in UTC. */
  now(): string;
  /** A UUID that sorts after those before it. */
  newId(): string;
}

export interface UndoStep {
  name: Words;
  before: TrenchRecords;
  /** Deleting, and taking a deletion back, need no subscription. */
  isDeletion: boolean;
}

export interface LoadedTrench {
  records: TrenchRecords;
  /** Oldest first. Kept until the app stops. */
  undoSteps: readonly UndoStep[];
  /** The steps that were undone, until the next edit. */
  redoSteps: readonly UndoStep[];
}

export const withNoSteps = (records: TrenchRecords): LoadedTrench => ({
  records,
  undoSteps: [],
  redoSteps: [],
});

/** What screens follow. A trench changes here only once its change is committed. */
export interface CoreState {
  trenches: ReadonlyMap<string, LoadedTrench>;
  /** Goes up with each commit to any trench. */
  revision: number;
  preferences: Readonly<Record<string, unknown>>;
  /** Stored files that no record names, as the sweep found them. */
  strayPaths: readonly string[];
}

/** The first argument of every action. */
export interface Core extends Omit<Devices, 'sql'> {
  database: Database;
  state: StoreApi<CoreState>;
}

/** A database that was emptied, removed or put back in time shows no damage, but its copies are ahead of it. */
async function requireAbreastOfCopies(sql: Sql, files: Files): Promise<void> {
  const [copies, editNos] = await Promise.all([listCopies(files), selectEditNos(sql)]);
  for (const [name, [newest]] of copies) {
    const isBehind = newest!.number > (editNos.get(name)?.editNo ?? 0);
    if (isBehind && name !== PREFERENCES) throw new Damaged('A trench is older than its copy');
  }
}

export async function openCore({ sql, ...devices }: Devices): Promise<Core> {
  const { files } = devices;
  const state = createStore<CoreState>(() => ({
    trenches: new Map(),
    revision: 0,
    preferences: {},
    strayPaths: [],
  }));
  const database = queued(sql, async (damaged) => {
    const recoveries = await rebuild(
      { sql: damaged, files },
      state.getState().trenches,
      devices.now(),
    );
    state.setState(({ preferences, revision }) => ({
      preferences: { ...preferences, [RECOVERIES_KEY]: recoveries },
      revision: revision + 1,
    }));
  });
  const bodies = await database(async () => {
    await migrate(sql);
    await requireAbreastOfCopies(sql, files);
    return selectPreferenceBodies(sql);
  });
  state.setState({ preferences: mapValues(bodies, (body) => new Unchecked(body)) });
  return { ...devices, database, state };
}
