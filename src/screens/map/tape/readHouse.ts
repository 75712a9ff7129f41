import dropRightWhile from 'lodash/dropRightWhile';
import takeWhile from 'lodash/takeWhile';
import type { TaskOf } from '@/actions/editorState';
import { houseCorners, type HouseWall, type TracedHouse, type WalledHouse } from '@/trench/house';
import type { Position } from '@/trench/schema';
import { lengthOf, turnOf } from './typedTape';

export type HouseTask = TaskOf<'house'>;

export const blankHouse: HouseTask = {
  kind: 'house',
  walls: [
    { length: '', turn: 'right' },
    { length: '', turn: 'right' },
  ],
  headingDeg: 90,
};

/** A wall that was begun at the end and left blank is no wall. There are at least two. */
export function wallsMeant({ walls }: HouseTask): HouseTask['walls'] {
  return dropRightWhile(walls, ({ length }, i) => i > 1 && !length.trim());
}

/** The walls up to the first that cannot be read. */
function wallsRead(task: HouseTask): HouseWall[] {
  const read = wallsMeant(task).map(({ length, turn, angle = '90' }) => ({
    lengthM: lengthOf(length),
    intoDeg: turnOf({ turn, angle }),
  }));
  const sound = takeWhile(read, ({ lengthM, intoDeg }) => !!lengthM && intoDeg !== undefined);
  return sound.map(({ lengthM }, i) => ({
    lengthM: lengthM!,
    turnDeg: sound[i + 1]?.intoDeg ?? 0,
  }));
}

/** As far as it has been typed, with corner A at `origin`. */
export function cornersSoFar(task: HouseTask, origin: Position): Position[] {
  return task.traced?.corners ?? houseCorners({ ...task, origin, walls: wallsRead(task) });
}

/** Nothing while a field is wrong, or blank where it is needed. */
export function readHouse(
  task: HouseTask,
  origin: Position,
): WalledHouse | TracedHouse | undefined {
  if (task.traced) {
    const { corners, lengths } = task.traced;
    const isSound = lengths.every((length) => !length.trim() || lengthOf(length));
    return isSound ? { corners, lengthsM: lengths.map(lengthOf) } : undefined;
  }
  const walls = wallsRead(task);
  const isWhole = walls.length === wallsMeant(task).length;
  return isWhole ? { origin, headingDeg: task.headingDeg, walls } : undefined;
}

export function withBuilding(task: HouseTask, corners: Position[]): HouseTask {
  const isTaped = task.traced?.lengths.some(Boolean);
  return isTaped ? task : { ...task, traced: { corners, lengths: corners.map(() => '') } };
}
