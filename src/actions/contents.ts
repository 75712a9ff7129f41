import { say } from '@/i18n/language';
import { stepTexts } from '@/i18n/texts';
import { layersIn } from '@/trench/backfill';
import {
  withLayer,
  withLayerMoved,
  withLayersCopied,
  withStretch,
  type CopyTarget,
  type LayerInput,
  type StretchInput,
} from '@/trench/edits/backfill';
import { withDepth } from '@/trench/edits/depths';
import { withLinearInstallation, withPart, type PartInput } from '@/trench/edits/installations';
import { existing, type Input, type Stamp } from '@/trench/edits/rows';
import type { TrenchRecords } from '@/trench/records';
import type { Trench } from '@/trench/schema';
import type { Core } from './Core';
import { listTrenches, readTrench } from './readTrench';
import { saving } from './records';
import { editTrench } from './writePath';

export const savePointInstallation = saving<'pointInstallations', PartInput>(
  'pointInstallations',
  withPart,
);
export const saveLinearInstallation = saving('linearInstallations', withLinearInstallation);
export const saveLayer = saving<'backfillLayers', LayerInput>('backfillLayers', withLayer);
export const saveStretch = saving<'backfillStretches', StretchInput>(
  'backfillStretches',
  withStretch,
);
export const saveDepth = saving('depths', withDepth);

/** The action that adds several records, which one Undo takes back. */
function addingAll<T extends 'depths' | 'linearInstallations'>(
  table: T,
  rule: (records: TrenchRecords, input: Input<T>, stamp: Stamp) => TrenchRecords,
): (core: Core, trenchId: string, inputs: readonly Input<T>[]) => Promise<TrenchRecords> {
  return (core, trenchId, inputs) =>
    editTrench(core, trenchId, {
      apply: (records, stamp) => inputs.reduce((sum, input) => rule(sum, input, stamp), records),
      name: () => say(stepTexts, (t) => t.add(t.noun[table])),
    });
}

export const addDepths = addingAll('depths', withDepth);
export const addPipes = addingAll('linearInstallations', withLinearInstallation);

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

/** Copies the layers of a stretch, in this trench or another. */
export async function copyBackfill(
  core: Core,
  trenchId: string,
  fromTrenchId: string,
  { fromStretchId, ...target }: CopyTarget & { fromStretchId?: string } = {},
): Promise<TrenchRecords> {
  const layers = layersIn(existing(await readTrench(core, fromTrenchId)), fromStretchId);
  return editTrench(core, trenchId, {
    apply: (records, stamp) => withLayersCopied(records, layers, target, stamp),
    name: () => say(stepTexts, (t) => (target.replace ? t.edit : t.add)(t.noun.backfill)),
  });
}

/** The user's own last trench with the same purpose that has pipes. */
export async function lastSuchJob(
  core: Core,
  { id, purpose }: Pick<Trench, 'id' | 'purpose'>,
): Promise<TrenchRecords | undefined> {
  const latest = await listTrenches(core, { purpose, having: 'linearInstallations', limit: 10 });
  const last = latest.find(({ trench }) => trench.id !== id && !trench.example);
  return last && readTrench(core, last.trench.id);
}
