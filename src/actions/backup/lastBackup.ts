import * as z from 'zod';
import { selectTrenchStates } from '@/storage/trenchRows';
import type { Core } from '../Core';
import { readPreference, savePreference, type Preference } from '../preferences';
import type { ExportedBackup } from './exportBackup';

/** When the last backup of everything was made that is known to have left the app. */
export const lastBackupPreference: Preference<string | undefined> = {
  key: 'lastBackupAt',
  fallback: undefined,
  schema: z.iso.datetime({ offset: true }),
};

/** The fingerprint of each trench in that backup, by its id. */
export const backedUpPreference: Preference<Record<string, string>> = {
  key: 'backedUp',
  fallback: {},
  schema: z.record(z.string(), z.string()),
};

export async function noteBackupSaved(core: Core, exported: ExportedBackup): Promise<void> {
  await savePreference(core, backedUpPreference, exported.fingerprints);
  await savePreference(core, lastBackupPreference, exported.exportedAt);
}

/** Goes by what the trenches hold. Their times say nothing after an import or a change of clock. */
export async function hasWorkSinceBackup(core: Core): Promise<boolean> {
  const backedUp = readPreference(core, backedUpPreference);
  return [...(await core.database(selectTrenchStates))].some(
    ([id, { fingerprint, isExample }]) => !isExample && backedUp[id] !== fingerprint,
  );
}
