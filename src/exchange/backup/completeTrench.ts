import { refusal } from '@/i18n/Refusal';
import { importTexts } from '@/i18n/texts/import';
import { findFault } from '@/trench/integrity';
import { layoutOf } from '@/trench/layout';
import type { TrenchRecords } from '@/trench/records';
import type { ReadTrench } from './format';

/** Names the points that have no name, along the trench, going on from the highest number. */
function namePoints(records: ReadTrench): void {
  if (records.points.every((point) => point.name)) return;
  let number = records.points.reduce(
    (most, { name }) => Math.max(most, Number(/^P(\d{1,9})$/.exec(name)?.[1] ?? 0)),
    records.trench.lastPointNo ?? 0,
  );
  for (const point of layoutOf(records).points) point.name ??= `P${++number}`;
  records.trench.lastPointNo = number;
}

/** Fills in what the app needs and the format leaves optional, then checks every reference. */
export function completeTrench(records: ReadTrench, newId: () => string): TrenchRecords {
  const { trench, lines } = records;
  if (lines.length === 0) {
    lines.push({ id: newId(), trenchId: trench.id, kind: 'main', label: 'Main' });
  }
  namePoints(records);
  const fault = findFault(records);
  if (!fault) return records;
  const { table, id, field } = fault;
  const cause = fault.cause === 'repeated' ? 'repeatedValue' : 'danglingReference';
  throw refusal(importTexts, (t) => t[cause](trench.name, `${table}.${field}`, id));
}
