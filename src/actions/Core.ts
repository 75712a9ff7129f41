import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Words } from '@/i18n/language';
import { queued, type Database } from '@/storage/Database';
import type { Assets } from '@/storage/Assets';
import type { Images } from '@/storage/Images';
import type { EntitlementProvider } from '@/subscription/EntitlementProvider';
import type { Files } from '@/storage/Files';
import { migrate } from '@/storage/migrate';
import { selectPreferences } from '@/storage/preferenceRows';
import type { Sql } from '@/storage/Sql';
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
  redoSteps?: readonly UndoStep[];
}

/** What screens follow. A trench changes here only once its change is committed. */
export interface CoreState {
  trenches: ReadonlyMap<string, LoadedTrench>;
  /** Goes up with each commit to any trench. */
  revision: number;
  preferences: Readonly<Record<string, unknown>>;
}

/** The first argument of every action. */
export interface Core extends Omit<Devices, 'sql'> {
  database: Database;
  state: StoreApi<CoreState>;
}

export async function openCore({ sql, ...devices }: Devices): Promise<Core> {
  await migrate(sql);
  const preferences = await selectPreferences(sql);
  const state = createStore<CoreState>(() => ({ trenches: new Map(), revision: 0, preferences }));
  return { ...devices, database: queued(sql), state };
}
