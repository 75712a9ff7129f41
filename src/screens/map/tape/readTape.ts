import type { TaskOf } from '@/actions/editorState';
import type { Slot } from '@/trench/edits/points';
import type { ReadingInput } from '@/trench/edits/readings';
import { bearingDeg, signedDeg, type Side } from '@/trench/geometry';
import { anchorId, anchorPosition } from '@/trench/layout';
import { readingsAt } from '@/trench/readings';
import type { Tables } from '@/trench/records';
import type { Anchor, Point } from '@/trench/schema';
import { outsideOf } from '@/trench/shape';
import { onWall, tapeStart, type Taping, type Wall } from '@/trench/taped';
import { nearestWall, placesOf, wallsOf } from './places';
import { lengthOf, offsetOf, outOf, turnOf } from './typedTape';

export type TapeTask = TaskOf<'tape'>;

export function blankTape(method: TapeTask['method']): TapeTask {
  const [first, second] = [{ length: '' }, { length: '' }];
  const typed = { length: '', angle: '90', along: '', out: '' };
  return { kind: 'tape', method, turn: 'straight', first, second, ...typed };
}

/** A tape form, with a likely answer for each choice that the user has not made. */
export interface TapeForm {
  task: TapeTask;
  /** For a distance and a turn. */
  start?: { from: Point; behind: Point | undefined };
  way: NonNullable<TapeTask['way']>;
  /** For distances. */
  places: Anchor[];
  wall?: Wall;
  /** The wall is part of an open line, and has no outside. */
  isOpen: boolean;
  side: Side;
}

export interface TapeSetting {
  records: Tables;
  slot: Slot;
  places?: readonly Anchor[];
}

/** The wall that was chosen, else the one that `near` stands on or is nearest, else the first. */
function wallFor(records: Tables, task: TapeTask, near: Anchor | undefined): Wall | undefined {
  const exists = (anchor: Anchor): boolean => !!anchorPosition(records, anchor);
  if (task.wall && exists(task.wall.from) && exists(task.wall.toward)) return task.wall;
  const walls = wallsOf(records, task.to);
  if (!near) return walls[0];
  const stoodOn = readingsAt(records, near).findLast((reading) => reading.kind === 'wall');
  if (stoodOn && !task.to) return { from: stoodOn.from, toward: stoodOn.toward };
  return nearestWall(records, walls, anchorPosition(records, near)!);
}

function likelySide(records: Tables, wall: Wall, to: Anchor | undefined): Side {
  if (!to) return anchorId(wall.from) === anchorId(wall.toward) ? outsideOf(records, wall) : 'left';
  const [a, b, point] = [wall.from, wall.toward, to].map((each) => anchorPosition(records, each)!);
  return signedDeg(bearingDeg(a!, point!) - bearingDeg(a!, b!)) > 0 ? 'right' : 'left';
}

export function tapeForm({ records, slot, places: last }: TapeSetting, task: TapeTask): TapeForm {
  const { method, to } = task;
  const start = method === 'turn' ? tapeStart(records, slot) : undefined;
  const firstLeg = start && !start.behind ? { pointId: start.from.id } : undefined;
  const places = method === 'distances' ? placesOf(records, task, last) : [];
  const wall = method === 'wall' || firstLeg ? wallFor(records, task, to ?? firstLeg) : undefined;
  const leavesWall = firstLeg && readingsAt(records, firstLeg).some(({ kind }) => kind === 'wall');
  const base = wall ?? (places[1] && { from: places[0]!, toward: places[1] });
  return {
    task,
    start,
    way: (firstLeg && wall && (task.way ?? (leavesWall && 'out'))) || 'compass',
    places,
    wall,
    isOpen: records.areas.some(
      (a) => a.kind === 'existing' && wall && a.id === anchorId(wall.from),
    ),
    side: task.side ?? (base ? likelySide(records, base, to) : 'left'),
  };
}

/** Where the form puts a new point. Nothing while a field is blank or wrong. */
export function tapingOf({
  task,
  start,
  way,
  places,
  wall,
  isOpen,
  side,
}: TapeForm): Taping | undefined {
  if (task.method === 'wall') {
    const [alongM, outM] = [offsetOf(task.along), outOf(task.out)];
    if (!wall || alongM === undefined || outM === undefined) return undefined;
    return { method: 'wall', wall, alongM, outM: isOpen && side === 'left' ? -outM : outM };
  }
  if (task.method === 'distances') {
    const [first, second] = [task.first, task.second].map(({ length }, i) => {
      const [from, distanceM] = [places[i], lengthOf(length)];
      return from && distanceM ? { from, distanceM } : undefined;
    });
    return first && second && { method: 'distances', first, second, side };
  }
  const [lengthM, turnDeg] = [lengthOf(task.length), turnOf(task)];
  if (!start || !lengthM) return undefined;
  if (way !== 'compass') {
    const isLeft = way === 'out' && isOpen && side === 'left';
    return { method: 'leg', lengthM, wall: wall!, way: isLeft ? 'in' : way };
  }
  return turnDeg === undefined ? undefined : { method: 'turn', lengthM, turnDeg };
}

/** The readings to something already drawn. One distance is enough. None while a field is wrong. */
export function readingsOf(records: Tables, form: TapeForm, to: Anchor): ReadingInput[] {
  const taping = tapingOf(form);
  if (taping?.method === 'wall')
    return [onWall(records, taping.wall, to, taping.alongM, taping.outM)];
  const typed = form.places
    .map((from, i) => ({ from, length: form.task[i ? 'second' : 'first'].length }))
    .filter(({ length }) => length.trim());
  if (!typed.every(({ length }) => lengthOf(length))) return [];
  return typed.map(({ from, length }) => ({
    kind: 'distance',
    from,
    to,
    distanceM: lengthOf(length)!,
  }));
}

/** What the tape is held to. */
export function heldTo({ start, way, places, wall }: TapeForm): Anchor[] {
  const onWallToo = wall && (!start || way !== 'compass');
  return [
    ...places,
    ...(start ? [{ pointId: start.from.id }] : []),
    ...(onWallToo ? [wall.from, wall.toward] : []),
  ];
}
