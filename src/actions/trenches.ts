import pickBy from 'lodash/pickBy';
import { dayOf } from '@/i18n/format';
import { say } from '@/i18n/language';
import { stepTexts } from '@/i18n/texts';
import { inTransaction } from '@/storage/Database';
import { markLoose } from '@/storage/looseFiles';
import { writePreference } from '@/storage/preferenceRows';
import { listCopies, removeCopies } from '@/storage/recovery/secondCopy';
import { deleteTrenchRows } from '@/storage/trenchRows';
import { emptyTables, filePathsOf, type TrenchRecords } from '@/trench/records';
import { trenchSchema, type Trench } from '@/trench/schema';
import { withNoSteps, type Core } from './Core';
import { withOwnFirm } from './firm';
import { loadTrench } from './readTrench';
import { makingRoom } from './recovery';
import { releaseFiles } from './releaseFiles';
import { changeTrench, commit, editTrench, requireEntitlement } from './writePath';

export type TrenchDetails = Pick<
  Trench,
  | 'name'
  | 'purpose'
  | 'note'
  | 'jobRef'
  | 'address'
  | 'propertyNo'
  | 'caseNo'
  | 'filledOn'
  | 'revisionNote'
  | 'firm'
>;

export function createTrench(core: Core, details: TrenchDetails): Promise<TrenchRecords> {
  return core.database(async (sql) => {
    requireEntitlement(core);
    const now = core.now();
    const trench = trenchSchema.parse({
      ...details,
      id: core.newId(),
      status: 'open',
      createdAt: now,
      updatedAt: now,
    });
    const main = { id: core.newId(), trenchId: trench.id, kind: 'main', label: 'Main' } as const;
    const bare = { ...emptyTables, trench, lines: [main] };
    const records = withOwnFirm(bare, core.state.getState(), { now, newId: core.newId });
    return commit(core, sql, withNoSteps(records));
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
    // Closing is no step of its own, so the steps before it must not take its date away.
    const dated = (state: TrenchRecords): TrenchRecords =>
      closedAt && !state.trench.filledOn
        ? { ...state, trench: { ...state.trench, filledOn: dayOf(closedAt) } }
        : state;
    const trench = { ...records.trench, status, closedAt, updatedAt: now };
    return {
      records: dated({ ...records, trench }),
      undoSteps: loaded.undoSteps.map((step) => ({ ...step, before: dated(step.before) })),
      redoSteps: [],
    };
  });
}

export function deleteTrench(core: Core, trenchId: string): Promise<void> {
  return core.database(async (sql) => {
    const loaded = await loadTrench(core, sql, trenchId);
    if (!loaded) return;
    const keys = Object.keys(core.state.getState().preferences);
    const ownKeys = keys.filter((key) => key.startsWith(`${trenchId}/`));
    const paths = filePathsOf(loaded.records);
    const deleteRows = (): Promise<void> =>
      inTransaction(sql, async () => {
        await deleteTrenchRows(sql, trenchId);
        await markLoose(sql, paths);
        for (const key of ownKeys) await writePreference(sql, key, undefined);
      });
    // A copy left behind would bring the trench back.
    await removeCopies(core.files, (await listCopies(core.files)).get(trenchId));
    await makingRoom(core, deleteRows, paths);
    core.state.setState(({ trenches, revision, preferences }) => ({
      trenches: new Map([...trenches].filter(([id]) => id !== trenchId)),
      revision: revision + 1,
      preferences: pickBy(preferences, (_, key) => !ownKeys.includes(key)),
    }));
    await releaseFiles(core, loaded);
  });
}
