import { say } from '@/i18n/language';
import { stepTexts } from '@/i18n/texts/steps';
import { inTransaction } from '@/storage/Database';
import { writePreference } from '@/storage/preferenceRows';
import { deleteTrenchRows } from '@/storage/trenchRows';
import { limits } from '@/trench/limits';
import { emptyTables, type TrenchRecords } from '@/trench/records';
import { trenchSchema, type Firm, type Trench } from '@/trench/schema';
import type { Core } from './Core';
import { firmPreference, readPreference } from './preferences';
import { loadTrench } from './readTrench';
import { releaseFiles } from './releaseFiles';
import { changeTrench, commit, editTrench, requireEntitlement } from './writePath';

export type TrenchDetails = Pick<
  Trench,
  'name' | 'purpose' | 'note' | 'jobRef' | 'address' | 'propertyNo' | 'firm'
>;

/** Settings keeps the firm as it was typed. A line that it marks as too long is left out. */
function firmFromSettings(core: Core): Firm | undefined {
  const lines = Object.entries(readPreference(core, firmPreference))
    .map(([name, text = '']) => [name, text.trim()] as const)
    .filter(([, text]) => text && text.length <= limits.labelChars);
  return lines.length ? Object.fromEntries(lines) : undefined;
}

export function createTrench(core: Core, details: TrenchDetails): Promise<TrenchRecords> {
  return core.database(async (sql) => {
    requireEntitlement(core);
    const now = core.now();
    const trench = trenchSchema.parse({
      ...details,
      firm: details.firm ?? firmFromSettings(core),
      id: core.newId(),
      status: 'open',
      createdAt: now,
      updatedAt: now,
    });
    const main = { id: core.newId(), trenchId: trench.id, kind: 'main', label: 'Main' } as const;
    return commit(core, sql, { records: { ...emptyTables, trench, lines: [main] }, undoSteps: [] });
  });
}

export function saveDetails(
  core: Core,
  trenchId: string,
  details: TrenchDetails,
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (records) => ({
      ...records,
      trench: trenchSchema.parse({ ...records.trench, ...details }),
    }),
    name: () => say(stepTexts, (t) => t.edit(t.noun.details)),
  });
}

export function setStatus(
  core: Core,
  trenchId: string,
  status: Trench['status'],
): Promise<TrenchRecords> {
  return changeTrench(core, trenchId, (loaded, { now }) => {
    requireEntitlement(core);
    const { records } = loaded;
    if (records.trench.status === status) return loaded;
    const closedAt = status === 'closed' ? now : undefined;
    const trench = { ...records.trench, status, closedAt, updatedAt: now };
    return { ...loaded, records: { ...records, trench } };
  });
}

export function deleteTrench(core: Core, trenchId: string): Promise<void> {
  return core.database(async (sql) => {
    const loaded = await loadTrench(core, sql, trenchId);
    if (!loaded) return;
    const keys = Object.keys(core.state.getState().preferences);
    const ownKeys = keys.filter((key) => key.startsWith(`${trenchId}/`));
    await inTransaction(sql, async () => {
      await deleteTrenchRows(sql, trenchId);
      for (const key of ownKeys) await writePreference(sql, key, undefined);
    });
    core.state.setState(({ trenches, revision, preferences }) => ({
      trenches: new Map([...trenches].filter(([id]) => id !== trenchId)),
      revision: revision + 1,
      preferences: { ...preferences, ...Object.fromEntries(ownKeys.map((k) => [k, undefined])) },
    }));
    await releaseFiles(core, loaded);
  });
}
