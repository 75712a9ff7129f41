import { addNeighbours, bodiesOf, lociOf, type Body } from './bodies';
import { wayOf, type Link, type Xy } from './links';
import { bestMeeting, circle, nearestOn, type Locus, type Spot } from './loci';
import type { Net } from './net';
import { Rank } from './Rank';
import { chooseSide, type Choice } from './sides';

/** How one member came to its spot. */
export interface Step {
  member: number;
  /** The members that it was set out from. */
  needs: readonly number[];
  /** Its readings left it free, so it went as near to its aim as they allow. */
  isFree: boolean;
  choice?: Choice;
}

export interface Construction {
  xy: Xy;
  /** In the order taken. A member with no link has none. */
  steps: Step[];
}

/** A free member keeps this far from the start of its ray, so that its leg has a direction. */
const SHORTEST_LEG_M = 0.5;
/** Two members of a body that lie closer than this cannot give it a direction. */
const SHORTEST_BASE_M = 0.05;

/**
 * Sets the figure out as one would with ruler and compasses: from the house, or else from the
 * firmest member. What is certain goes first, then what has two spots, and last what is free.
 * `sides` overrules the choice between two spots.
 */
export function construct(net: Net, sides: ReadonlyMap<number, number>): Construction {
  const { members, aims, drawn } = net;
  const xy = aims.slice();
  const placed = new Uint8Array(members.length);
  const steps: Step[] = [];
  const [waiting, mirrored, free] = [new Set<number>(), new Set<number>(), new Set<number>()];
  let bodies: Body[][] = [];
  /** The one placed member of a body that may still swing about it. */
  const pivots = new Map<Body, number>();
  const laidBodies = new Set<Body>();
  let joined = 0;
  let isGuessing = false;

  function put(step: Step, spot: Spot): void {
    const m = step.member;
    xy[2 * m] = spot[0];
    xy[2 * m + 1] = spot[1];
    placed[m] = 1;
    steps.push(isGuessing ? { ...step, isFree: true } : step);
    mirrored.delete(m);
    free.delete(m);
    addNeighbours(net, m, placed, waiting);
  }

  function join(body: Body, m: number): void {
    const pivot = pivots.get(body);
    if (pivot === undefined) {
      pivots.set(body, m);
      body.forEach((_, other) => placed[other] || waiting.add(other));
      return;
    }
    const [[fromX, fromY], [toX, toY]] = [body.get(pivot)!, body.get(m)!];
    if (laidBodies.has(body) || Math.hypot(toX - fromX, toY - fromY) < SHORTEST_BASE_M) return;
    laidBodies.add(body);
    const turn = wayOf(xy, pivot, m) - Math.atan2(toX - fromX, toY - fromY);
    const [sin, cos, needs] = [Math.sin(turn), Math.cos(turn), [pivot, m]];
    body.forEach((spot, member) => {
      if (placed[member]) return;
      const [x, y] = [spot[0] - fromX, spot[1] - fromY];
      const turned: Spot = [
        xy[2 * pivot]! + x * cos + y * sin,
        xy[2 * pivot + 1]! + y * cos - x * sin,
      ];
      put({ member, needs, isFree: false }, turned);
    });
  }

  function allLoci(m: number): Locus[] {
    const loci = lociOf(net, m, xy, placed, isGuessing);
    for (const body of bodies[m] ?? []) {
      const pivot = pivots.get(body);
      if (pivot === undefined || loci.some((each) => !each.isRay && each.from === pivot)) continue;
      const [[fromX, fromY], [toX, toY]] = [body.get(pivot)!, body.get(m)!];
      loci.push(circle(pivot, Math.hypot(toX - fromX, toY - fromY)));
    }
    return loci;
  }

  function examine(member: number, mayChoose: boolean): void {
    const loci = allLoci(member);
    const meeting = bestMeeting(loci, xy);
    if (!meeting) {
      mirrored.delete(member);
      if (loci.length > 0) free.add(member);
      return;
    }
    const { spots, pair } = meeting;
    if (spots.length === 1) {
      return put({ member, needs: pair[0].needs.concat(pair[1].needs), isFree: false }, spots[0]!);
    }
    if (!mayChoose && loci.length === 2) return void mirrored.add(member);
    let choice = chooseSide(net, member, meeting, loci, xy, placed);
    if (!mayChoose && !choice.isForced) return void mirrored.add(member);
    const side = sides.get(member) ?? choice.side;
    if (side !== choice.side) {
      const [fixGap, isInFront] = [-choice.fixGap, choice.isInFront === false];
      choice = { meeting, side, isForced: false, isSure: false, fixGap, isInFront };
    }
    put({ member, needs: loci.flatMap(({ needs }) => needs), isFree: false, choice }, spots[side]!);
  }

  /** A side that is sure can settle one that is not, so it goes first. */
  function nextMirrored(): number {
    let [best, bestGap, weighed] = [firstOf(mirrored), -Infinity, 0];
    for (const m of mirrored.size > 1 ? mirrored : []) {
      const loci = allLoci(m);
      const meeting = bestMeeting(loci, xy);
      const choice = meeting?.spots[1] && chooseSide(net, m, meeting, loci, xy, placed);
      if (!choice || choice.isSure) return m;
      if (choice.fixGap > bestGap) [best, bestGap] = [m, choice.fixGap];
      if (++weighed > 8) break;
    }
    return best;
  }

  function putFree(member: number): void {
    const loci = allLoci(member);
    const locus = loci.find(({ isRay }) => !isRay) ?? loci[0];
    let [x, y] = [aims[2 * member]!, aims[2 * member + 1]!];
    if (!locus) return put({ member, needs: [], isFree: true }, [x, y]);
    const { from } = locus;
    if (members[member]!.rank === Rank.tape) {
      // It has no aim but the way that it is drawn from there.
      x += xy[2 * from]! - drawn[2 * from]!;
      y += xy[2 * from + 1]! - drawn[2 * from + 1]!;
    }
    put({ member, needs: locus.needs, isFree: true }, nearestOn(locus, xy, x, y, SHORTEST_LEG_M));
  }

  const byRank = members
    .map((_, m) => m)
    .filter((m) => members[m]!.links.length > 0)
    .sort((a, b) => members[a]!.rank - members[b]!.rank || a - b);
  let firmest = 0;

  /** The firmest goes first. Of fixes, the one furthest out gives the best direction. */
  function nextFree(): number {
    while (placed[byRank[firmest]!]) firmest++;
    const { rank } = members[byRank[firmest]!]!;
    let [best, bestScore] = [byRank[firmest]!, -Infinity];
    for (const m of free) {
      if (members[m]!.rank !== rank) continue;
      const reachM = allLoci(m).find(({ isRay }) => !isRay)?.value ?? 0;
      const score = rank === Rank.gps ? reachM / members[m]!.sigmaM : -m;
      if (score > bestScore) [best, bestScore] = [m, score];
      if (free.size > MOST_WEIGHED) break;
    }
    return best;
  }

  const house = net.houses[0] ?? [];
  let next: number | undefined = byRank.find((m) => house.includes(m));
  while (steps.length < byRank.length) {
    if (bodies.length > 0 && joined < steps.length) {
      const { member } = steps[joined++]!;
      for (const body of bodies[member]!) join(body, member);
    } else if (waiting.size > 0) {
      const m = firstOf(waiting);
      waiting.delete(m);
      if (!placed[m]) examine(m, false);
    } else if (next !== undefined && !placed[next]) {
      putFree(next);
      next =
        steps.length === 1 ? house.find((m) => !placed[m] && allLoci(m).length > 0) : undefined;
    } else if (bodies.length === 0) bodies = bodiesOf(net, false);
    else if (mirrored.size > 0) examine(nextMirrored(), true);
    else {
      const m = nextFree();
      if (
        members[m]!.rank >= Rank.gps &&
        steps.length > 1 &&
        !isGuessing &&
        net.links.some(isGuess)
      ) {
        // From here on it is only a start. With guessed lengths, no straight run starts folded.
        [isGuessing, bodies, joined] = [true, bodiesOf(net, true), 0];
        for (const { member } of steps) addNeighbours(net, member, placed, waiting);
        continue;
      }
      putFree(m);
      // An area's next corner gives it its direction before anything else can swing it.
      const { area } = members[m]!;
      const isRigid = area && members[m + 1]?.area === area && members[m + 1]!.rank === Rank.tape;
      next = isRigid ? m + 1 : undefined;
    }
  }
  return { xy, steps };
}

const isGuess = ({ role }: Link): boolean => role === 'guess';

/** With more free members than this, the first will do. */
const MOST_WEIGHED = 60;

const firstOf = (set: ReadonlySet<number>): number => set.values().next().value!;
