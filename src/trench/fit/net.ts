import { tangentPlaneAt, type LocalPlane } from '../geometry';
import { anchorId, anchorKey } from '../layout';
import type { Tables } from '../records';
import type { Anchor, Area, Corner, Position, Reading } from '../schema';
import type { Figure } from './figures';

/** How firmly a member keeps to where it was found. Each gives way to those before it. */
export const Rank = {
  survey: 0,
  receiver: 1,
  house: 2,
  hand: 3,
  /** Placed by hand, and then taped to. */
  tapedTo: 4,
  gps: 5,
  /** It was never found anywhere: its readings are all that place it. */
  tape: 6,
} as const;

/** What a phone that names no accuracy is taken to have. */
export const UNKNOWN_ACCURACY_M = 10;
/** No phone is this good by itself. */
const RECEIVER_M = 0.1;

const RADIANS = Math.PI / 180;
/** Standard errors, in metres and radians. */
const sigma = {
  tape: 0.02,
  turn: RADIANS,
  wall: 0.01,
  corner: 0.3 * RADIANS,
  drawnSide: 0.3,
  drawnCorner: 3 * RADIANS,
};

export interface Member {
  anchor: Anchor;
  place: Corner;
  area: Area | undefined;
  rank: number;
  /** The standard error of its aim. */
  sigmaM: number;
  links: Link[];
}

/** A length from `a` to `b`, or the turn from the way `a`–`b` to the way `c`–`d`. */
export interface Link {
  isTurn: boolean;
  a: number;
  b: number;
  c: number;
  d: number;
  /** Metres, or radians clockwise. */
  value: number;
  sigma: number;
  /**
   * `own` is a reading within one area, and `drawn` keeps the shape that an area was drawn in.
   * `guess` is a turn's leg that has no length. It only keeps the leg from shrinking to nothing.
   */
  role: 'reading' | 'own' | 'drawn' | 'guess';
}

/** Metres east and north, as x, y, x, y … in the order of the members. */
export type Xy = Float64Array;

/** A figure as numbers. Nothing in it tells in which order the readings were taken. */
export interface Net {
  plane: LocalPlane;
  members: Member[];
  links: Link[];
  drawn: Xy;
  /** Where each member would lie with no reading. */
  aims: Xy;
  /** The members of each house, corner by corner. Only houses whose shape is known. */
  houses: number[][];
}

export const aimOf = (place: Corner): Position => place.carriedTo ?? place.found ?? place;

export const wrapped = (angle: number): number =>
  angle - 2 * Math.PI * Math.round(angle / (2 * Math.PI));

/** Clockwise from north. */
export const wayOf = (xy: Xy, a: number, b: number): number =>
  Math.atan2(xy[2 * b]! - xy[2 * a]!, xy[2 * b + 1]! - xy[2 * a + 1]!);

export function apart(xy: Xy, a: number, b: number): number {
  const [x, y] = [xy[2 * b]! - xy[2 * a]!, xy[2 * b + 1]! - xy[2 * a + 1]!];
  return Math.sqrt(x * x + y * y);
}

/** What the positions give, less what was read. */
export function residual(xy: Xy, link: Link): number {
  if (link.role === 'guess') return Math.min(0, Math.log(apart(xy, link.a, link.b) + 0.01));
  if (!link.isTurn) return apart(xy, link.a, link.b) - link.value;
  return wrapped(wayOf(xy, link.c, link.d) - wayOf(xy, link.a, link.b) - link.value);
}

/** In the order of recording: the areas' corners, then the points. */
export function placesOf({ areas, points }: Tables, { ids }: Figure): Corner[] {
  const corners = areas.filter(({ id }) => ids.has(id)).flatMap((area) => area.corners);
  return corners.concat(points.filter(({ id }) => ids.has(id)));
}

function memberOf(anchor: Anchor, place: Corner, area?: Area): Member {
  const { source = 'crosshair', accuracyM } = place;
  const sigmaM = source === 'gps' ? accuracyM || UNKNOWN_ACCURACY_M : 1;
  let rank: number = area?.kind === 'outline' ? Rank.house : Rank.hand;
  if (source === 'gps') rank = sigmaM <= RECEIVER_M ? Rank.receiver : Rank.gps;
  else if (source !== 'crosshair') rank = Rank[source];
  return { anchor, place, area, rank, sigmaM, links: [] };
}

const length = (a: number, b: number, value: number, sigma: number, role: Link['role']): Link => ({
  isTurn: false,
  a,
  b,
  c: a,
  d: b,
  value,
  sigma,
  role,
});

function addLinks(links: Link[], reading: Reading, at: (anchor: Anchor) => number): void {
  const [from, to] = [at(reading.from), at(reading.to)];
  const isOwn = 'areaId' in reading.from && anchorId(reading.from) === anchorId(reading.to);
  const role = isOwn ? 'own' : 'reading';
  if (reading.kind === 'distance') {
    const error = isOwn ? sigma.wall : sigma.tape;
    links.push(length(Math.min(from, to), Math.max(from, to), reading.distanceM, error, role));
  } else if (reading.kind === 'turn') {
    const [b, c] = [at(reading.toward ?? reading.at), at(reading.at)];
    const [value, error] = [reading.turnDeg * RADIANS, isOwn ? sigma.corner : sigma.turn];
    links.push({ isTurn: true, a: from, b, c, d: to, value, sigma: error, role });
  } else {
    const reachM = Math.hypot(reading.alongM, reading.outM);
    links.push(length(from, to, reachM, sigma.tape, role));
    if (reachM < sigma.tape) return;
    const [b, value] = [at(reading.toward), Math.atan2(reading.outM, reading.alongM)];
    links.push({
      isTurn: true,
      a: from,
      b,
      c: from,
      d: to,
      value,
      sigma: sigma.tape / reachM,
      role,
    });
  }
}

/** Weak links that keep what was drawn by hand in shape, wherever no reading says better. */
function drawnLinks({ members, aims }: Net, corners: number[], own: readonly Link[]): Link[] {
  const count = corners.length;
  const isClosed = members[corners[0]!]!.area!.kind !== 'existing';
  const isDrawn = (m: number | undefined): m is number =>
    m !== undefined && members[m]!.rank > Rank.receiver && members[m]!.rank !== Rank.gps;
  const read = new Set(own.map(({ isTurn, a, b }) => (isTurn ? `${b}` : `${a} ${b}`)));
  const links: Link[] = [];
  corners.forEach((a, i) => {
    const [b, d] = [1, 2].map((step) => corners[isClosed ? (i + step) % count : i + step]);
    if (!isDrawn(a) || !isDrawn(b)) return;
    if (!read.has(`${Math.min(a, b)} ${Math.max(a, b)}`)) {
      links.push(length(a, b, apart(aims, a, b), sigma.drawnSide, 'drawn'));
    }
    if (!isDrawn(d) || read.has(`${b}`)) return;
    const value = wrapped(wayOf(aims, b, d) - wayOf(aims, a, b));
    links.push({ isTurn: true, a, b, c: b, d, value, sigma: sigma.drawnCorner, role: 'drawn' });
  });
  return links;
}

const SHORTEST_GUESS_M = 2;

function guessedLinks({ links, aims, members }: Net): Link[] {
  const key = (a: number, b: number): number => Math.min(a, b) * members.length + Math.max(a, b);
  const known = new Set<number>();
  for (const { isTurn, a, b } of links) if (!isTurn) known.add(key(a, b));
  const guesses: Link[] = [];
  function guess(a: number, b: number): void {
    if (known.has(key(a, b)) || (members[a]!.rank < Rank.gps && members[b]!.rank < Rank.gps))
      return;
    known.add(key(a, b));
    const lengthM = Math.max(SHORTEST_GUESS_M, apart(aims, a, b));
    guesses.push(length(Math.min(a, b), Math.max(a, b), lengthM, 1, 'guess'));
  }
  for (const { isTurn, role, a, b, c, d } of links) {
    if (!isTurn || role !== 'reading') continue;
    guess(a, b);
    guess(c, d);
  }
  return guesses;
}

/** The same members, joined by these links alone. */
export function withLinks(net: Net, links: Link[]): Net {
  const members = net.members.map((member): Member => ({ ...member, links: [] }));
  attach(members, links);
  return { ...net, members, links };
}

function attach(members: readonly Member[], links: readonly Link[]): void {
  for (const link of links) {
    const add = (m: number): unknown => {
      const own = members[m]!.links;
      return own[own.length - 1] === link || own.push(link);
    };
    add(link.a);
    add(link.b);
    add(link.c);
    add(link.d);
  }
}

const inOrder = (one: Link, other: Link): number =>
  one.d - other.d ||
  one.a - other.a ||
  one.b - other.b ||
  one.c - other.c ||
  Number(one.isTurn) - Number(other.isTurn) ||
  one.value - other.value;

export function netOf(records: Tables, { ids, readings }: Figure): Net {
  const members: Member[] = [];
  const cornersOfAreas = records.areas
    .filter(({ id }) => ids.has(id))
    .map((area) => {
      const own = area.corners.map((each, corner) =>
        memberOf({ areaId: area.id, corner }, each, area),
      );
      // A typed house that has lost its corner A still lies where it was put.
      if (own.every(({ rank }) => rank === Rank.tape)) own[0]!.rank = Rank.house;
      return own.map((member) => members.push(member) - 1);
    });
  for (const point of records.points) {
    if (ids.has(point.id)) members.push(memberOf({ pointId: point.id }, point));
  }
  const indexes = new Map<string, number>();
  members.forEach(({ anchor }, m) => indexes.set(anchorKey(anchor), m));
  const at = (anchor: Anchor): number => indexes.get(anchorKey(anchor))!;

  const links: Link[] = [];
  for (const reading of readings) {
    addLinks(links, reading, at);
    const taped = members[at(reading.to)]!;
    if (taped.rank === Rank.hand && !taped.area && reading.kind !== 'turn')
      taped.rank = Rank.tapedTo;
  }

  const firmest = members.reduce((best, member) => (member.rank < best.rank ? member : best));
  const plane = tangentPlaneAt(aimOf(firmest.place));
  const [drawn, aims] = [
    new Float64Array(2 * members.length),
    new Float64Array(2 * members.length),
  ];
  members.forEach(({ place }, m) => {
    const here = plane.toOffset(place);
    const aim = aimOf(place) === place ? here : plane.toOffset(aimOf(place));
    drawn[2 * m] = here.eastM;
    drawn[2 * m + 1] = here.northM;
    aims[2 * m] = aim.eastM;
    aims[2 * m + 1] = aim.northM;
  });

  const net: Net = { plane, members, links, drawn, aims, houses: [] };
  const allOwn = links.filter(({ role }) => role === 'own');
  for (const corners of cornersOfAreas) {
    const { area } = members[corners[0]!]!;
    const own = allOwn.filter(({ a }) => members[a]!.area === area);
    // That many lengths and turns leave a shape no freedom.
    const needed = 2 * corners.length - 3;
    const weak = own.length < needed ? drawnLinks(net, corners, own) : [];
    for (const link of weak) links.push(link);
    const isKnown =
      own.length + weak.length >= needed || corners.every((m) => members[m]!.rank <= Rank.receiver);
    if (area!.kind === 'outline' && isKnown) net.houses.push(corners);
  }
  for (const link of guessedLinks(net)) links.push(link);
  attach(members, links.sort(inOrder));
  return net;
}
