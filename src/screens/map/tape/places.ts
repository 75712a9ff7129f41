import CheapRuler from 'cheap-ruler';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { TaskOf } from '@/actions/editorState';
import type { Language } from '@/i18n/language';
import { distanceM } from '@/trench/geometry';
import { anchorId, anchorKey, anchorPosition } from '@/trench/layout';
import { anchorName, cornerLetter } from '@/trench/names';
import { isSame } from '@/trench/readings';
import type { Tables } from '@/trench/records';
import type { Anchor, Area, Position } from '@/trench/schema';
import type { Wall } from '@/trench/taped';

type TapeTask = TaskOf<'tape'>;

const cornersOf = ({ id, corners }: Area): Anchor[] =>
  corners.map((_, corner) => ({ areaId: id, corner }));

const housesAndRest = ({ areas }: Tables): [Area[], Area[]] =>
  partition([...areas].reverse(), ({ kind }) => kind === 'outline');

/** As the map shows it: "P3", or a corner's letter. */
export const markOf = (records: Tables, anchor: Anchor, language: Language): string =>
  'corner' in anchor ? cornerLetter(anchor.corner) : anchorName(records, anchor, language);

/** Every corner and point that a tape can be held to: a house first, and the newest first. */
export function anchorsOf(records: Tables): Anchor[] {
  const [houses, rest] = housesAndRest(records);
  const points = records.points.map(({ id }) => ({ pointId: id })).reverse();
  return houses.flatMap(cornersOf).concat(points, rest.flatMap(cornersOf));
}

/** The nearest two corners of a house, else the nearest two of anything. */
function likeliest(records: Tables, to: Anchor, all: Anchor[]): Anchor[] {
  const isOther = (anchor: Anchor): boolean => anchorId(anchor) !== anchorId(to);
  const corners = housesAndRest(records)[0].flatMap(cornersOf).filter(isOther);
  const among = corners.length > 0 ? corners : all.filter(isOther);
  const subject = anchorPosition(records, to)!;
  const nearest = sortBy(among, (anchor) => distanceM(anchorPosition(records, anchor)!, subject));
  return sortBy(nearest.slice(0, 2), (anchor) => among.indexOf(anchor));
}

/** Up to two places to measure from: those chosen, else the last two that were, else the likeliest. */
export function placesOf(records: Tables, task: TapeTask, last: readonly Anchor[] = []): Anchor[] {
  const { to } = task;
  const usable = (anchor?: Anchor): anchor is Anchor =>
    !!anchor && !!anchorPosition(records, anchor) && !(to && isSame(anchor, to));
  const chosen = [task.first.from, task.second.from];
  if (chosen.every(usable)) return chosen;
  const all = anchorsOf(records);
  const offered = uniqBy([...last, ...(to ? likeliest(records, to, all) : []), ...all], anchorKey)
    .filter((anchor) => !chosen.some((other) => other && isSame(other, anchor)))
    .filter(usable);
  return chosen.flatMap((from) => (usable(from) ? from : (offered.shift() ?? [])));
}

/** The form with this place in one of its two rows. The other gives way if it had the same. */
export function withPlace(
  task: TapeTask,
  places: Anchor[],
  row: 'first' | 'second',
  from: Anchor,
): TapeTask {
  const [own, other] = row === 'first' ? places : [places[1], places[0]];
  const otherRow = row === 'first' ? 'second' : 'first';
  const swaps = !!other && isSame(other, from);
  return {
    ...task,
    [row]: { ...task[row], from },
    // A typed distance stays with the place that it was typed for.
    [otherRow]: swaps ? { from: own, length: '' } : { ...task[otherRow], from: other },
  };
}

/** Taps on the map take turns at the two rows, and pass over one that has its distance. */
export function withPlaceTapped(task: TapeTask, places: Anchor[], from: Anchor): TapeTask {
  if (task.to && isSame(task.to, from)) return task;
  const rows =
    task.tapped === 'first' ? (['second', 'first'] as const) : (['first', 'second'] as const);
  const row = rows.find((each) => !task[each].length);
  const isTyped = places.some(
    (place, i) => isSame(place, from) && task[i ? 'second' : 'first'].length,
  );
  if (!row || isTyped) return task;
  const tapped = places.length > 1 ? row : 'first';
  return { ...withPlace(task, places, tapped, from), tapped };
}

/** Every side of every area and existing line, a house's first. None that ends at `to`. */
export function wallsOf(records: Tables, to?: Anchor): Wall[] {
  return housesAndRest(records)
    .flat()
    .flatMap((area) => {
      const corners = cornersOf(area);
      const ends = area.kind === 'existing' ? corners.slice(1) : [...corners.slice(1), corners[0]!];
      return ends.map((toward, i) => ({ from: corners[i]!, toward }));
    })
    .filter(({ from, toward }) => !to || !(isSame(from, to) || isSame(toward, to)));
}

export function distanceToPathM(position: Position, path: readonly Position[]): number {
  const xy = ({ lat, lon }: Position): [number, number] => [lon, lat];
  const ruler = new CheapRuler(position.lat, 'meters');
  return ruler.distance(ruler.pointOnLine(path.map(xy), xy(position)).point, xy(position));
}

export function nearestWall(records: Tables, walls: Wall[], near: Position): Wall | undefined {
  const ends = ({ from, toward }: Wall): Position[] =>
    [from, toward].map((end) => anchorPosition(records, end)!);
  return minBy(walls, (wall) => distanceToPathM(near, ends(wall)));
}

export const reversed = ({ from, toward }: Wall): Wall => ({ from: toward, toward: from });

/** The wall that a tap was nearest, to be measured from the end that it was nearest. */
export function wallTapped(records: Tables, task: TapeTask, tap: Position): Wall | undefined {
  const wall = nearestWall(records, wallsOf(records, task.to), tap);
  const fromTapM = ({ from }: Wall): number => distanceM(anchorPosition(records, from)!, tap);
  return wall && minBy([wall, reversed(wall)], fromTapM);
}
