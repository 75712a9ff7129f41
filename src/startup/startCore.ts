import Constants from 'expo-constants';
import { AppState } from 'react-native';
import { openCore, type Core } from '@/actions/Core';
import { holdReserve, renewCopies } from '@/actions/recovery';
import { followEntitlement } from '@/actions/subscription';
import { sweep } from '@/actions/sweep';
import { assets } from '@/device/assets';
import { files } from '@/device/files';
import { images } from '@/device/images';
import { newId } from '@/device/newId';
import { openSql } from '@/device/sql';
import { store } from '@/device/store';
import { upgradeDrafts } from '@/screens/installations/version1Drafts';
import type { Sql } from '@/storage/Sql';

/** The list is drawn before the files are looked through. */
const TIDYING_DELAY_MS = 3000;

let sql: Sql | undefined;
let started: Promise<Core> | undefined;

/** A copy that cannot be made now is tried again at the next occasion. */
export const keepCopies = (core: Core): void => void renewCopies(core).catch(() => undefined);

async function tidy(core: Core): Promise<void> {
  for (const chore of [sweep, renewCopies, holdReserve]) await chore(core).catch(() => undefined);
}

async function start(): Promise<Core> {
  const core = await openCore({
    sql: (sql ??= await openSql()),
    files,
    images,
    assets,
    store,
    appVersion: Constants.expoConfig?.version ?? '',
    now: () => new Date().toISOString(),
    newId,
  });
  // A draft that cannot be moved now is moved at the next start.
  await upgradeDrafts(core).catch(() => undefined);
  followEntitlement(core);
  AppState.addEventListener('change', (state) => state !== 'active' && keepCopies(core));
  setTimeout(() => void tidy(core), TIDYING_DELAY_MS);
  return core;
}

/** Once for each process: Android mounts the app again when its text or display size changes. */
export function startCore(): Promise<Core> {
  started ??= start().catch((error: unknown) => {
    started = undefined;
    throw error;
  });
  return started;
}
