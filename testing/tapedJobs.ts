import { mainLineEnd, withPoint, withRing } from '@/trench/edits/points';
import { withReadings } from '@/trench/edits/readings';
import { settled, type PureEdit } from '@/trench/edits/settled';
import { planeAt } from '@/trench/geometry';
import { withHouse } from '@/trench/house';
import { emptyTables } from '@/trench/records';
import { onWall } from '@/trench/taped';
import { seededRandom } from './seededRandom';

const oslo = { lat: 59.9075, lon: 10.7531 };
const plane = planeAt(oslo);

export const at = (eastM, northM) => plane.toPosition({ eastM, northM });
export const metresOf = (position) => Object.values(plane.toOffset(position));

/** A trench that is edited as the write path would, but with no database. */
export function drawing() {
  let ids = 0;
  const now = '2027-01-06T08:00:00Z';
  const stamp = { now, newId: () => `id${++ids}` };
  const trench = {
    id: 't',
    name: 'Job',
    purpose: 'other',
    status: 'open',
    createdAt: now,
    updatedAt: now,
  };
  const d = {
    stamp,
    records: {
      ...emptyTables,
      trench,
      lines: [{ id: 'main', trenchId: 't', kind: 'main', label: '' }],
    } as any,
    edit: (edit: PureEdit) => (d.records = settled(edit(d.records, stamp), d.records)),
    /** Gives its anchor. */
    point(eastM, northM, how = {}, slot = mainLineEnd(d.records)) {
      const placement = { ...at(eastM, northM), source: 'gps' as const, accuracyM: 5, ...how };
      d.edit((records) => withPoint(records, slot, placement, stamp));
      return { pointId: d.records.points.at(-1).id };
    },
    /** From A at the origin and east, with the house to the south. Gives its corners' anchors. */
    house(walls = [10, 8], more = {}) {
      const typed = walls.map((lengthM) => ({
        lengthM: Math.abs(lengthM),
        turnDeg: Math.sign(lengthM) * 90,
      }));
      const house = { label: 'House', origin: at(0, 0), headingDeg: 90, walls: typed, ...more };
      const { id, corners } = d.edit((records) => withHouse(records, house, stamp)).areas.at(-1);
      return corners.map((_, corner) => ({ areaId: id, corner }));
    },
    read: (...put) => d.edit((records) => withReadings(records, { put }, stamp)),
  };
  return d;
}

export const distance = (from, to, distanceM) => ({ kind: 'distance', from, to, distanceM });
export const turn = (from, corner, to, turnDeg = 0) => ({
  kind: 'turn',
  from,
  at: corner,
  to,
  turnDeg,
});

/**
 * A house placed by hand, a line walked with a poor phone, and enough readings to settle it, not
 * yet entered. The truth is in metres, with corner A at the origin and the wall A–B running east.
 */
export function tapedJob(seed: number, { runs = 0 } = {}) {
  const random = seededRandom(seed);
  const between = (low, high) => low + (high - low) * random();
  const normal = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const taped = (metres) => Math.max(0, Math.round((metres + 0.02 * normal()) * 100) / 100);
  const d = drawing();

  const [wide, deep, notch] = [between(8, 15), between(7, 12), between(2.5, 4.5)];
  const isL = random() < 0.5;
  const outline = isL
    ? [
        [0, 0],
        [wide, 0],
        [wide, notch - deep],
        [wide - notch, notch - deep],
        [wide - notch, -deep],
        [0, -deep],
      ]
    : [
        [0, 0],
        [wide, 0],
        [wide, -deep],
        [0, -deep],
      ];
  const walls = (isL ? [wide, deep - notch, -notch, notch, wide - notch] : [wide, deep, wide]).map(
    (lengthM) => Math.sign(lengthM) * taped(Math.abs(lengthM)),
  );
  const corners = d.house(walls, { origin: at(normal(), normal()), headingDeg: 90 + 2 * normal() });
  const truth = new Map(corners.map((corner, i) => [corner, outline[i]]));
  const apart = (a, b) => Math.hypot(...truth.get(a).map((value, i) => value - truth.get(b)[i]));

  const readings = [];
  const tape = (from, to) => readings.push(distance(from, to, taped(apart(from, to))));
  const accuracyM = between(3, 10);
  function walkTo([x, y], slot?) {
    // A phone's accuracy is the radius that holds two fixes in three.
    const [east, north] = [normal(), normal()].map((error) => (error * accuracyM) / 1.5);
    const anchor = d.point(x + east, y + north, { accuracyM }, slot);
    truth.set(anchor, [x, y]);
    return anchor;
  }
  /** A straight run with up to two points on the way. Gives its end. */
  function run(start, [x, y], slot?) {
    const [[fromX, fromY], count] = [truth.get(start), Math.ceil(between(0, 3))];
    const path = [start];
    for (let i = 1; i <= count; i++) {
      const [share, wobble] = [i / count, i < count ? 0.02 : 0];
      const spot = [
        fromX + (x - fromX) * share + wobble * normal(),
        fromY + (y - fromY) * share + wobble * normal(),
      ];
      path.push(
        walkTo(spot, slot && i > 1 ? { at: 'end', lineId: d.records.lines.at(-1).id } : slot),
      );
      tape(path[i - 1], path[i]);
      if (i > 1) readings.push(turn(path[i - 2], path[i - 1], path[i]));
    }
    return path.at(-1);
  }
  const onward = (from, lengthM, way) =>
    truth.get(from).map((value, i) => value + lengthM * [Math.sin(way), Math.cos(way)][i]);
  const tie = (point, ...from) => from.forEach((corner) => tape(corners.at(corner), point));

  if (!runs && random() < 0.25) {
    const out = between(1, 2.5);
    const first = walkTo([-out, out]);
    readings.push(
      onWall(
        d.records,
        { from: corners[1], toward: corners[0] },
        first,
        taped(wide + out),
        taped(out),
      ),
    );
    const second = run(first, [wide + out, out]);
    tie(second, 0, 1);
    const third = run(second, [wide + out, -deep - out]);
    tie(third, 2);
    const last = run(third, [-out, -deep - out]);
    tie(last, -1);
    tape(last, first);
    d.edit((records) => withRing(records, 'main', true, d.stamp));
  } else {
    const alongM = between(2, wide - 2);
    const bends = [walkTo([alongM, 0])];
    readings.push(
      onWall(d.records, { from: corners[0], toward: corners[1] }, bends[0], taped(alongM), 0),
    );
    for (let i = 0, count = runs || Math.ceil(between(1, 3)); i < count; i++) {
      const way = between(0.2, 0.7) * ((i + seed) % 2 ? 1 : -1);
      bends.push(run(bends[i], onward(bends[i], between(6, 12), way)));
      // Beyond a tape's length from the house, a bend is tied to the one before the last.
      if (i > 2) tape(bends[i - 1], bends.at(-1));
      else if (i === count - 1 || random() < 0.3) tie(bends.at(-1), 0, 1);
      else tie(bends.at(-1), truth.get(bends.at(-1))[0] < wide / 2 ? 1 : 0);
    }
    if (random() < 0.5) {
      const way = between(1.1, 1.7) * (random() < 0.5 ? 1 : -1);
      tie(run(bends[1], onward(bends[1], between(4, 9), way), { at: 'branch', ...bends[1] }), 0, 1);
    }
  }

  /** How far each point is from the truth, as seen from the house as it is drawn. */
  function errorsM() {
    const [[ax, ay], [bx, by]] = d.records.areas[0].corners.slice(0, 2).map(metresOf);
    const way = Math.atan2(by - ay, bx - ax);
    return [...truth].slice(corners.length).map(([anchor, [x, y]], i) => {
      const [east, north] = metresOf(d.records.points[i]).map(
        (value, axis) => value - [ax, ay][axis],
      );
      const along = east * Math.cos(way) + north * Math.sin(way);
      return {
        anchor,
        offM: Math.hypot(along - x, north * Math.cos(way) - east * Math.sin(way) - y),
      };
    });
  }
  const shuffled = () =>
    readings
      .map((reading) => ({ reading, key: random() }))
      .sort((a, b) => a.key - b.key)
      .map(({ reading }) => reading);
  return Object.assign(d, { shuffled, errorsM });
}
