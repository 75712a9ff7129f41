import { tangentPlaneAt, type LocalPlane } from '../geometry';
import { anchorKey } from '../layout';
import type { Tables } from '../records';
import type { Anchor, Area, Corner, Position } from '../schema';
import type { Figure } from './figures';
import { addLinks, drawnLinks, guessedLinks, inOrder, type Link, type Xy } from './links';
import { Rank } from './Rank';

/** What a phone that names no accuracy is taken to have. */
export const UNKNOWN_ACCURACY_M = 10;
/** No phone is this good by itself. */
const RECEIVER_M = 0.1;

export interface Member {
  anchor: Anchor;
  place: Corner;
  area: Area | undefined;
  rank: number;
  /** The standard error of its aim. */
  sigmaM: number;
  links: Link[];
}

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
