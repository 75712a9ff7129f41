import type { Xy } from './links';
import { bestMeeting, locusOf, type Locus, type Spot } from './loci';
import type { Net } from './net';
import { Rank } from './Rank';

/** Members whose readings leave them only one shape, each at its spot in a frame of their own. */
export type Body = Map<number, Spot>;

export function lociOf(
  net: Net,
  m: number,
  xy: Xy,
  placed: Uint8Array,
  mayGuess: boolean,
): Locus[] {
  const loci: Locus[] = [];
  for (const link of net.members[m]!.links) {
    if (link.role === 'guess' && !mayGuess) continue;
    const locus = locusOf(link, m, xy, placed);
    // What was read goes before what was only drawn or guessed.
    if (locus && (link.role === 'drawn' || link.role === 'guess')) loci.push(locus);
    else if (locus) loci.unshift(locus);
  }
  return loci;
}

/** Adds the unplaced members that share a link with `m`. */
export function addNeighbours(net: Net, m: number, placed: Uint8Array, to: Set<number>): void {
  for (const link of net.members[m]!.links) {
    if (!placed[link.a]) to.add(link.a);
    if (!placed[link.b]) to.add(link.b);
    if (!placed[link.c]) to.add(link.c);
    if (!placed[link.d]) to.add(link.d);
  }
}

/** The bodies that each member is in: such as a straight run with its lengths, or a house. */
export function bodiesOf(net: Net, mayGuess: boolean): Body[][] {
  const { members, links, aims } = net;
  const bodies = members.map((): Body[] => []);
  const keep = (body: Body): void => body.forEach((_, m) => bodies[m]!.push(body));
  const [xy, placed] = [new Float64Array(aims.length), new Uint8Array(members.length)];
  // Bodies seldom overlap. Where they do, finding them all would take the square of the time.
  let stepsLeft = 20 * members.length + 200;
  const hasTurn = members.map((member) => member.links.some((link) => link.isTurn));

  for (const { isTurn, role, a, b, value } of links) {
    if (role === 'guess' && !mayGuess) continue;
    if (isTurn || stepsLeft < 0 || bodies[a]!.some((body) => body.has(b))) continue;
    if (!hasTurn[a] || !hasTurn[b]) continue;
    const body: Body = new Map();
    const waiting = new Set<number>();
    const put = (m: number, spot: Spot): void => {
      body.set(m, spot);
      xy[2 * m] = spot[0];
      xy[2 * m + 1] = spot[1];
      placed[m] = 1;
      addNeighbours(net, m, placed, waiting);
    };
    put(a, [0, 0]);
    put(b, [0, value]);
    for (const m of waiting) {
      waiting.delete(m);
      stepsLeft--;
      const spots = placed[m]
        ? undefined
        : bestMeeting(lociOf(net, m, xy, placed, mayGuess), xy)?.spots;
      if (spots?.length === 1) put(m, spots[0]!);
    }
    body.forEach((_, m) => (placed[m] = 0));

    if (body.size > 2) keep(body);
  }

  const surveyed: Body = new Map();
  members.forEach(({ rank, links: own }, m) => {
    if (rank <= Rank.receiver && own.length > 0) surveyed.set(m, [aims[2 * m]!, aims[2 * m + 1]!]);
  });
  if (surveyed.size > 1) keep(surveyed);
  return bodies;
}
