import partition from 'lodash/partition';
import { refusal } from '@/i18n/Refusal';
import { pointFileTexts, refusalTexts } from '@/i18n/texts';
import { distanceM, nearest } from '../geometry';
import { layoutOf } from '../layout';
import { limits } from '../limits';
import { highestNumber } from '../merge/freeNames';
import type { TrenchRecords } from '../records';
import type { Area, Corner, Line, Point, Position } from '../schema';
import { shapeFault } from '../shape';
import { withPointsSurveyed, type Survey } from './points';
import type { Stamp } from './rows';

/** What a run of imported points becomes. `line` goes on from the end of the main line. */
export type Role = 'line' | 'branch' | Area['kind'];

export interface Imported extends Corner {
  source: Point['source'];
  /** The recorded point that this is the position of. It then makes no new point. */
  sameAs?: string;
}

export interface Run {
  role: Role;
  label: string;
  /** It was drawn as a polygon, or as a line that ends where it began. */
  closed: boolean;
  places: readonly Imported[];
}

export interface ImportOutcome {
  records: TrenchRecords;
  /** The names that were taken or too long, and what they became. */
  renamed: [from: string, to: string][];
  /** Polygons that bound no area, and came in as lines. */
  opened: number;
  /** Corners that lay on the one before them. */
  merged: number;
}

/** A file gives the point where two lines meet once for each, with the same digits. */
export const isSameSpot = (a: Position, b: Position): boolean => distanceM(a, b) < 0.002;

const fitting = (name: string, suffix = ''): string =>
  name.slice(0, limits.pointNameChars - suffix.length) + suffix;

/** Gives each new point a name of its own: the file's where that is free, else "070-2" or "P12". */
function namer(
  records: TrenchRecords,
  wanted: string[],
  renamed: ImportOutcome['renamed'],
): { nameFor(name: string | undefined): string; lastPointNo(): number } {
  const taken = new Set(records.points.map(({ name }) => name));
  const spokenFor = new Set(wanted);
  const copies = new Map<string, number>();
  const numbered = [...taken, ...wanted].filter((name) => name.startsWith('P'));
  let lastPointNo = Math.max(records.trench.lastPointNo ?? 0, highestNumber(numbered));
  function nameFor(name: string | undefined): string {
    let free = name ? fitting(name) : `P${++lastPointNo}`;
    while (name && (taken.has(free) || (free !== name && spokenFor.has(free)))) {
      const copy = (copies.get(fitting(name)) ?? 1) + 1;
      copies.set(fitting(name), copy);
      free = fitting(name, `-${copy}`);
    }
    if (name && free !== name) renamed.push([name, free]);
    taken.add(free);
    return free;
  }
  return { nameFor, lastPointNo: () => lastPointNo };
}

function areaFrom(
  { role, label, closed, places }: Run,
  outcome: ImportOutcome,
): Pick<Area, 'kind' | 'label' | 'corners'> {
  const corners: Corner[] = [];
  for (const { sameAs: _sameAs, name, ...place } of places) {
    const last = corners.at(-1);
    if (last && shapeFault({ kind: 'existing', corners: [last, place] })) outcome.merged++;
    else corners.push({ ...place, name: name && fitting(name) });
  }
  if (corners.length < 2) throw refusal(pointFileTexts, (t) => t.tooFewLeft);
  const kind = role as Area['kind'];
  if (kind !== 'existing' && !shapeFault({ kind, corners })) return { kind, label, corners };
  if (kind !== 'existing') outcome.opened++;
  const round = [...corners, corners[0]!];
  const closes = closed && corners.length > 2 && !shapeFault({ kind: 'existing', corners: round });
  return { kind: 'existing', label, corners: closes ? round : corners };
}

/** Adds all that a file holds in one pass: `withPoint` for each would go through them all each time. */
export function withImported(
  before: TrenchRecords,
  runs: readonly Run[],
  stamp: Stamp,
): ImportOutcome {
  const all = runs.flatMap(({ places }) => places);
  // A point that comes back as it was sent keeps its position as found.
  const isNews = (place: Imported, point?: Point): boolean =>
    !point ||
    place.source === 'survey' ||
    place.source !== point.source ||
    !isSameSpot(place, point);
  const surveys = new Map(
    all
      .filter(
        (place) => place.sameAs && isNews(place, layoutOf(before).pointById.get(place.sameAs)),
      )
      .map((place) => [place.sameAs!, place as Survey]),
  );
  const records = withPointsSurveyed(before, surveys);
  const outcome: ImportOutcome = { records, renamed: [], opened: 0, merged: 0 };
  const [ofTrench, ofAreas] = partition(runs, ({ role }) => role === 'line' || role === 'branch');
  const wanted = ofTrench.flatMap(({ places }) =>
    places.flatMap(({ name, sameAs }) => (name && !sameAs ? name : [])),
  );
  const { nameFor, lastPointNo } = namer(records, wanted, outcome.renamed);
  const ids = (): Pick<Line, 'id' | 'trenchId'> => ({
    id: stamp.newId(),
    trenchId: records.trench.id,
  });
  const [points, lines] = [[...records.points], [...records.lines]];
  const main = layoutOf(records).lines[0]!;
  const extendsOnce = ofTrench.filter(({ role }) => role === 'line').length === 1;
  let [mainSeq, branchNo] = [
    main.points.at(-1)?.seq ?? 0,
    highestNumber(lines.map(({ label }) => label)),
  ];

  function add(places: readonly Imported[], lineId: string, after: number): void {
    places.forEach(({ sameAs: _sameAs, name, ...place }, i) =>
      points.push({
        ...ids(),
        ...place,
        lineId,
        seq: after + i + 1,
        name: nameFor(name),
        createdAt: stamp.now,
      }),
    );
  }

  for (const { role, label, closed, places } of ofTrench) {
    const [first] = places;
    const fresh = places.filter(({ sameAs }) => !sameAs);
    if (role === 'line' || points.length === 0) {
      const isWholeLine = points.length === 0 && (extendsOnce || role === 'branch');
      if (closed && isWholeLine && fresh.length > 2)
        lines[lines.indexOf(main.line)] = { ...main.line, ring: true };
      add(fresh, main.line.id, mainSeq);
      mainSeq += fresh.length;
    } else if (first) {
      const parent = points.find(({ id }) => id === first.sameAs) ?? nearest(points, first)!.item;
      const own = fresh.filter((place) => place !== first || !isSameSpot(first, parent));
      if (own.length === 0) continue;
      // A branch's ring closes at its parent, which is right only when the file began it there.
      const ring = (closed && own[0] !== first && own.length > 1) || undefined;
      const line: Line = {
        ...ids(),
        kind: 'branch',
        parentPointId: parent.id,
        label: label || String(++branchNo),
        ring,
      };
      lines.push(line);
      add(own, line.id, 0);
    }
    if (points.length > limits.points)
      throw refusal(refusalTexts, (t) => t.tooManyPoints(limits.points));
  }
  const areas = ofAreas.map((run) => ({ ...ids(), ...areaFrom(run, outcome) }));
  const trench = { ...records.trench, lastPointNo: lastPointNo() };
  return {
    ...outcome,
    records: {
      ...records,
      trench,
      points,
      lines,
      areas: areas.length > 0 ? records.areas.concat(areas) : records.areas,
    },
  };
}
