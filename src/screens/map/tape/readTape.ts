import partition from 'lodash/partition';
import type { Language } from '@/i18n/language';
import { parseMeasure } from '@/i18n/parseDecimal';
import { Refusal } from '@/i18n/Refusal';
import { tapeTexts } from '@/i18n/texts/tape';
import type { Placement, Slot } from '@/trench/edits/points';
import { anchorPosition } from '@/trench/layout';
import { limits } from '@/trench/limits';
import type { Tables, TrenchRecords } from '@/trench/records';
import type { Anchor, Area, Position } from '@/trench/schema';
import { placeByDistances, placeByTurn, rectangleCorners, tapeStart } from '@/trench/tape';
import type { HouseTask, TapeTask } from '../state/tasks';
import { tapeSetting } from './correction';

const lengthOf = (typed: string): number | undefined => parseMeasure(typed, 'm')?.value;
const angleOf = (typed: string): number | undefined => parseMeasure(typed, '°')?.value;

export function lengthFault(typed: string, language: Language): string | undefined {
  const lengthM = lengthOf(typed);
  if (lengthM === undefined) return tapeTexts[language].notALength;
  const inRange = lengthM > 0 && lengthM <= limits.tapeM;
  return inRange ? undefined : tapeTexts[language].lengthRange(limits.tapeM);
}

export function angleFault(typed: string, language: Language): string | undefined {
  const angleDeg = angleOf(typed) ?? -1;
  return angleDeg >= 0 && angleDeg <= 180 ? undefined : tapeTexts[language].angleRange;
}

const usable = (...lengths: string[]): boolean => lengths.every((each) => !lengthFault(each, 'en'));

/** Every corner and point that a tape can be held to: a house first, and the newest first. */
export function anchorsOf({ areas, points }: Tables): Anchor[] {
  const [outlines, dugOut] = partition([...areas].reverse(), ({ kind }) => kind === 'outline');
  const cornersOf = ({ id, corners }: Area): Anchor[] =>
    corners.map((_, corner) => ({ areaId: id, corner }));
  return outlines
    .flatMap(cornersOf)
    .concat(points.map(({ id }) => ({ pointId: id })).reverse(), dugOut.flatMap(cornersOf));
}

/** The two places measured from: those chosen, while they exist, else the first on offer. */
export function placesOf(records: Tables, task: TapeTask): [Anchor, Anchor] | undefined {
  const offered = anchorsOf(records);
  const [first, second] = [task.first, task.second].map(({ from }, i) =>
    from && anchorPosition(records, from) ? from : offered[i],
  );
  return first && second && [first, second];
}

function byTurn(records: Tables, slot: Slot, task: TapeTask): Placement | undefined {
  const start = tapeStart(records, slot);
  if (!start || !usable(task.length)) return undefined;
  const turning = task.turn === 'left' || task.turn === 'right';
  if (turning && angleFault(task.angle, 'en')) return undefined;
  const angleDeg = angleOf(task.angle) ?? 0;
  const turnDeg = { straight: 0, left: -angleDeg, right: angleDeg, back: 180 }[task.turn];
  return placeByTurn(records, slot, lengthOf(task.length)!, turnDeg);
}

function byDistances(records: Tables, task: TapeTask): Placement | undefined {
  const places = placesOf(records, task);
  if (!places || !usable(task.first.length, task.second.length)) return undefined;
  const first = { from: places[0], distanceM: lengthOf(task.first.length)! };
  const second = { from: places[1], distanceM: lengthOf(task.second.length)! };
  return placeByDistances(records, first, second, task.side);
}

/** Where the form puts the point, or why it cannot. Neither, while a field is blank or wrong. */
export function readTape(
  trench: TrenchRecords,
  nextSlot: Slot,
  task: TapeTask,
): { placement?: Placement; refusal?: Refusal } {
  const { records, slot } = tapeSetting(trench, nextSlot, task);
  try {
    const { method } = task;
    return {
      placement: method === 'turn' ? byTurn(records, slot, task) : byDistances(records, task),
    };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}

export function readHouse(
  task: HouseTask,
  origin: Position,
): { corners: Position[]; taped: { wallM: number; depthM: number } } | undefined {
  if (!usable(task.wall, task.depth)) return undefined;
  const taped = { wallM: lengthOf(task.wall)!, depthM: lengthOf(task.depth)! };
  return {
    corners: rectangleCorners({ ...taped, origin, headingDeg: task.headingDeg, side: 'right' }),
    taped,
  };
}
