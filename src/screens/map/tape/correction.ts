import type { Task, TaskOf } from '@/actions/editorState';
import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { readingsNaming } from '@/trench/fit/figures';
import { anchorId } from '@/trench/layout';
import { distanceBetween, isSame } from '@/trench/readings';
import type { Tables } from '@/trench/records';
import type { Anchor, Reading } from '@/trench/schema';
import { onWall } from '@/trench/taped';
import { lengthOf, offsetOf, outOf, turnOf, type TypedTurn } from './typedTape';

export type CorrectTask = TaskOf<'correct'>;
export type TypedReading = Record<'length' | 'along' | 'out', string> & TypedTurn;

/** What was taped to get there: its distances, its place on a wall, and the turn before it. */
export function readingsTo(records: Tables, anchor: Anchor): Reading[] {
  return readingsNaming(records, anchorId(anchor)).filter(({ to }) => isSame(to, anchor));
}

export function readingsCorrected(records: Tables, { anchor, readingId }: CorrectTask): Reading[] {
  if (!readingId) return readingsTo(records, anchor);
  return records.readings.filter(({ id }) => id === readingId);
}

/** The reading's fields as they were typed. */
export function asTyped(reading: Reading, language: Language): TypedReading {
  const typed: TypedReading = { length: '', along: '', out: '', turn: 'straight', angle: '90' };
  const text = (value: number): string => formatNumber(Math.abs(value), language);
  if (reading.kind === 'distance') return { ...typed, length: text(reading.distanceM) };
  if (reading.kind === 'wall') {
    return { ...typed, along: text(reading.alongM), out: reading.outM ? text(reading.outM) : '' };
  }
  const { turnDeg } = reading;
  if (turnDeg % 180 === 0) return { ...typed, turn: turnDeg ? 'back' : 'straight' };
  return { ...typed, turn: turnDeg > 0 ? 'right' : 'left', angle: text(turnDeg) };
}

export const fieldKey = ({ id }: Reading, field: string): string => `${id} ${field}`;

export function typedNow(reading: Reading, task: CorrectTask, language: Language): TypedReading {
  const fields = Object.entries(asTyped(reading, language));
  return Object.fromEntries(
    fields.map(([field, text]) => [field, task.typed[fieldKey(reading, field)] ?? text]),
  ) as TypedReading;
}

/** Nothing while a field is wrong. */
export function corrected(
  records: Tables,
  reading: Reading,
  typed: TypedReading,
): Reading | undefined {
  if (reading.kind === 'distance') {
    const distanceM = lengthOf(typed.length);
    return distanceM === undefined ? undefined : { ...reading, distanceM };
  }
  if (reading.kind === 'turn') {
    const turnDeg = turnOf(typed);
    return turnDeg === undefined ? undefined : { ...reading, turnDeg };
  }
  const [alongM, outM] = [offsetOf(typed.along), outOf(typed.out)];
  if (alongM === undefined || outM === undefined) return undefined;
  // It stays on its side of the wall. One that stood on the wall goes outside.
  const sign = Math.sign(reading.outM || onWall(records, reading, reading.to, 0, 1).outM);
  return { ...reading, alongM, outM: outM * sign || 0 };
}

/** Version 1 corrected a point in the form that had placed it. */
export function withoutVersion1(records: Tables, task: Task): Task {
  if (task.kind !== 'tape' || !task.pointId) return task;
  const anchor = { pointId: task.pointId };
  const typed: Record<string, string> = {};
  if (task.method === 'turn') {
    const own = readingsTo(records, anchor);
    const [distance, turn] = ['distance', 'turn'].map((kind) => own.find((r) => r.kind === kind));
    if (distance) typed[fieldKey(distance, 'length')] = task.length;
    if (turn) typed[fieldKey(turn, 'turn')] = task.turn;
    if (turn) typed[fieldKey(turn, 'angle')] = task.angle;
    return { kind: 'correct', anchor, typed };
  }
  for (const { from, length } of [task.first, task.second]) {
    const distance = from && distanceBetween(records, anchor, from);
    // It was being taped from somewhere else, which is a new reading.
    if (!distance) return { ...task, pointId: undefined, to: anchor };
    typed[fieldKey(distance, 'length')] = length;
  }
  return { kind: 'correct', anchor, typed };
}
