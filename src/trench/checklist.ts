import { layoutOf } from './layout';
import type { Tables, TrenchRecords } from './records';
import type { LinearInstallation, PointInstallation, Trench } from './schema';

type CountRule = (records: Tables) => number;

const pipes =
  (matches: (pipe: LinearInstallation) => boolean): CountRule =>
  (records) =>
    records.linearInstallations.filter(matches).length;

const ofType = (...types: LinearInstallation['type'][]): CountRule =>
  pipes((pipe) => types.includes(pipe.type));

const ofKind =
  (kind: PointInstallation['kind']): CountRule =>
  (records) =>
    records.pointInstallations.filter((part) => part.kind === kind).length;

const countRules = {
  line: (records) => layoutOf(records).lines.filter(({ path }) => path.length >= 2).length,
  water: ofType('water'),
  sewer: ofType('sewer', 'combined'),
  drain: ofType('drain'),
  cable: ofType('cable', 'duct'),
  fall: pipes((pipe) => pipe.fallPct !== undefined),
  // "No" counts too: demanding tape would be an assessment.
  warningTape: (records) =>
    pipes((pipe) => pipe.warningTape !== 'unknown')(records) +
    records.backfillLayers.filter((layer) => layer.warningTape).length,
  connection: ofKind('connection'),
  chamber: ofKind('chamber'),
  depth: (records) => records.depths.length,
  photo: (records) => records.photos.length,
  backfill: (records) => records.backfillLayers.length,
} satisfies Record<string, CountRule>;

export type ChecklistKey = keyof typeof countRules;

const purposeItems: Record<Trench['purpose'], ChecklistKey[]> = {
  water_sewer: ['water', 'sewer', 'warningTape', 'connection'],
  drainage: ['drain', 'fall', 'chamber'],
  cable: ['cable', 'warningTape'],
  other: [],
};

export interface ChecklistItem {
  key: ChecklistKey;
  count: number;
}

export function checklistOf(records: TrenchRecords): ChecklistItem[] {
  const own = purposeItems[records.trench.purpose];
  const keys: ChecklistKey[] = ['line', ...own, 'depth', 'photo', 'backfill'];
  return keys.map((key) => ({ key, count: countRules[key](records) }));
}
