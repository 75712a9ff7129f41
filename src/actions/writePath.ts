import { countryOf } from '@/basemap/countryOf';
import type { Words } from '@/i18n/language';
import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts';
import type { Sql } from '@/storage/Sql';
import { writeTrench } from '@/storage/writeTrench';
import { mayRecord } from '@/subscription/entitlement';
import { withDeletionsNoted } from '@/trench/edits/deletion';
import type { Stamp } from '@/trench/edits/rows';
import { settled } from '@/trench/edits/settled';
import { requireSound } from '@/trench/integrity';
import { layoutOf } from '@/trench/layout';
import type { TrenchRecords } from '@/trench/records';
import type { Core, LoadedTrench } from './Core';
import { entitlementPreference, readPreference } from './preferences';
import { loadTrench } from './readTrench';
import { makingRoom } from './recovery';
import { releaseFiles } from './releaseFiles';

const UNDO_DEPTH = 30;

export function requireEntitlement(core: Core): void {
  if (!mayRecord(readPreference(core, entitlementPreference))) {
    throw refusal(refusalTexts, (t) => t.needsSubscription);
  }
}

/** Checks the trench and writes it, and only then shows it to the screens. */
export async function commit(
  core: Core,
  sql: Sql,
  after: LoadedTrench,
  before?: LoadedTrench,
): Promise<TrenchRecords> {
  requireSound(after.records, before?.records);
  await writeTrench(sql, after.records, before?.records);
  core.state.setState(({ trenches, revision }) => ({
    trenches: new Map(trenches).set(after.records.trench.id, after),
    revision: revision + 1,
  }));
  if (before) await releaseFiles(core, before, after);
  return after.records;
}

/** Gives `change` the trench as it stands when its turn comes, and commits what comes back. */
export function changeTrench(
  core: Core,
  trenchId: string,
  change: (loaded: LoadedTrench, stamp: Stamp) => LoadedTrench,
): Promise<TrenchRecords> {
  return core.database(async (sql) => {
    const before = await loadTrench(core, sql, trenchId);
    if (!before) throw refusal(refusalTexts, (t) => t.trenchGone);
    const after = change(before, { now: core.now(), newId: core.newId });
    if (after === before) return before.records;
    const records = withDeletionsNoted(after.records, before.records);
    return commit(core, sql, { ...after, records }, before);
  });
}

/** Any edit moves `updatedAt` and reopens a closed trench. */
function touched(records: TrenchRecords, now: string): TrenchRecords {
  const trench = { ...records.trench, updatedAt: now, closedAt: undefined };
  return { ...records, trench: { ...trench, status: 'open' } };
}

function withCountry(after: TrenchRecords, before: TrenchRecords): TrenchRecords {
  const [first] = layoutOf(after).points;
  if (first === layoutOf(before).points[0]) return after;
  return { ...after, trench: { ...after.trench, countryCode: first && countryOf(first) } };
}

export interface Edit {
  apply(records: TrenchRecords, stamp: Stamp): TrenchRecords;
  /** What Undo calls this step. */
  name(after: TrenchRecords, before: TrenchRecords): Words;
  isDeletion?: boolean;
}

/** The way every edit takes: the gate, the rule, an undo step and one write. */
export function editTrench(core: Core, trenchId: string, edit: Edit): Promise<TrenchRecords> {
  const { isDeletion = false } = edit;
  const write = (): Promise<TrenchRecords> =>
    changeTrench(core, trenchId, ({ records: before, undoSteps }, stamp) => {
      if (!isDeletion) requireEntitlement(core);
      const after = withCountry(settled(edit.apply(before, stamp), before), before);
      const step = { name: edit.name(after, before), before, isDeletion };
      return {
        records: touched(after, stamp.now),
        undoSteps: [...undoSteps, step].slice(-UNDO_DEPTH),
        redoSteps: [],
      };
    });
  return isDeletion ? makingRoom(core, write) : write();
}
