import { say, type Words } from '@/i18n/language';
import { stepTexts } from '@/i18n/texts/steps';
import { withArea, withCornerEdited, type CornerEdit } from '@/trench/edits/areas';
import { withLayer, withLayerMoved, type LayerInput } from '@/trench/edits/backfill';
import { without } from '@/trench/edits/deletion';
import { withLinearInstallation } from '@/trench/edits/installations';
import { withTies } from '@/trench/edits/points';
import { existing, putRow, rowById, type Input, type Stamp } from '@/trench/edits/rows';
import { pointName } from '@/trench/names';
import { layersOf, type Table, type TrenchRecords } from '@/trench/records';
import type { Core } from './Core';
import { readTrench } from './readTrench';
import { editTrench } from './writePath';

type Rule<I> = (records: TrenchRecords, input: I, stamp: Stamp) => TrenchRecords;
type Save<I> = (core: Core, trenchId: string, input: I) => Promise<TrenchRecords>;

/** The action that adds a record, or changes it when the input has an id. */
export function saving<T extends Exclude<Table, 'points'>, I extends { id?: string } = Input<T>>(
  table: T,
  rule: Rule<I> = (records, input, stamp) => putRow(records, table, input as never, stamp),
): Save<I> {
  return (core, trenchId, input) =>
    editTrench(core, trenchId, {
      apply: (records, stamp) => rule(records, input, stamp),
      name: () => say(stepTexts, (t) => (input.id ? t.edit : t.add)(t.noun[table])),
    });
}

export const saveArea = saving('areas', withArea);
export const savePointInstallation = saving('pointInstallations');
export const saveLinearInstallation = saving('linearInstallations', withLinearInstallation);
export const saveLayer = saving<'backfillLayers', LayerInput>('backfillLayers', withLayer);

export const saveDepth = saving('depths', (records, input: Input<'depths'>, stamp) => {
  if (input.installationId) rowById(records, 'linearInstallations', input.installationId);
  return putRow(records, 'depths', input, stamp);
});

export const renameLine = saving('lines', (records, input: { id: string; label: string }, stamp) =>
  putRow(records, 'lines', { ...rowById(records, 'lines', input.id), ...input }, stamp),
);

export function editCorner(core: Core, trenchId: string, edit: CornerEdit): Promise<TrenchRecords> {
  const verb = ({ move: 'move', addAfter: 'add', remove: 'delete' } as const)[edit.kind];
  return editTrench(core, trenchId, {
    isDeletion: edit.kind === 'remove',
    apply: (records) => withCornerEdited(records, edit),
    name: () => say(stepTexts, (t) => t[verb](t.noun.corner)),
  });
}

export function moveLayer(
  core: Core,
  trenchId: string,
  layerId: string,
  direction: 'up' | 'down',
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (records) => withLayerMoved(records, layerId, direction),
    name: () => say(stepTexts, (t) => t.move(t.noun.backfillLayers)),
  });
}

/** Lays the other trench's layers on top of this one's. */
export async function copyBackfill(
  core: Core,
  trenchId: string,
  fromTrenchId: string,
): Promise<TrenchRecords> {
  const layers = layersOf(existing(await readTrench(core, fromTrenchId)));
  return editTrench(core, trenchId, {
    apply: (records, stamp) =>
      layers.reduce((sum, layer) => withLayer(sum, { ...layer, id: undefined }, stamp), records),
    name: () => say(stepTexts, (t) => t.add(t.noun.backfill)),
  });
}

export function deleteRecord(
  core: Core,
  trenchId: string,
  table: Table,
  id: string,
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    isDeletion: true,
    apply: (records) => without(records, table, id),
    name: (_after, before): Words =>
      say(stepTexts, (t) => t.delete(table === 'points' ? pointName(before, id) : t.noun[table])),
  });
}

/** Deletes some of a point's ties or of a pipe's changes, by their places in the list. */
export function deleteEntries(
  core: Core,
  trenchId: string,
  owner: { table: 'points' | 'linearInstallations'; id: string },
  places: readonly number[],
): Promise<TrenchRecords> {
  const isKept = (_: unknown, place: number): boolean => !places.includes(place);
  return editTrench(core, trenchId, {
    isDeletion: true,
    apply(records, stamp) {
      const row = rowById(records, owner.table, owner.id);
      return 'changes' in row
        ? putRow(
            records,
            'linearInstallations',
            { ...row, changes: row.changes.filter(isKept) },
            stamp,
          )
        : withTies(records, row.id, (row.ties ?? []).filter(isKept), stamp);
    },
    name: () =>
      say(stepTexts, (t) => t.delete(owner.table === 'points' ? t.noun.ties : t.noun.changes)),
  });
}
