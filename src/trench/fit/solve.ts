import { adjusted, costOf, HELD } from './adjust';
import { aligned, weightOf } from './align';
import { construct, type Step } from './construct';
import { residual, type Xy } from './links';
import { handedness } from './loci';
import type { Member, Net } from './net';
import { Rank } from './Rank';
import { indoorMembers } from './sides';

/** Choices between two spots that are overruled, by member. */
type Sides = ReadonlyMap<number, number>;

export interface Solution {
  xy: Xy;
  steps: Step[];
  sides: Sides;
  cost: number;
  /** The member whose side was overruled to take the trench out of the house. */
  movedOut?: number;
}

/** Lets what the readings leave free swing towards its fixes. */
function relaxed(net: Net, start: Xy, steps: readonly Step[]): Xy {
  const { members, aims } = net;
  const isFreeFix = ({ member, isFree }: Step): boolean =>
    isFree && members[member]!.rank === Rank.gps;
  // The first two only say where the whole lies and which way it faces.
  if (!steps.slice(2).some(isFreeFix)) return start;
  const isAdrift = members[steps[0]!.member]!.rank === Rank.gps;
  const swings = new Uint8Array(members.length);
  for (const step of steps) {
    const follows = isAdrift || isFreeFix(step) || step.needs.some((m) => swings[m]);
    swings[step.member] = Number(follows && members[step.member]!.rank >= Rank.gps);
  }
  const pulls = members.map((member, m) =>
    swings[m] && member.rank === Rank.gps ? weightOf(member) : 0,
  );
  const isOffAim = (m: number): boolean =>
    Math.hypot(start[2 * m]! - aims[2 * m]!, start[2 * m + 1]! - aims[2 * m + 1]!) > 0.01;
  if (!pulls.some((pull, m) => pull && isOffAim(m))) return start;
  const usual = pulls.reduce((most, pull) => Math.max(most, pull));
  const damping = pulls.map((pull, m) => (swings[m] ? pull || usual / 100 : HELD));
  const rounds = members.length > 300 ? 3 : 6;
  return [1 / 5, 1 / 25].reduce(
    (xy, share) => adjusted(net, xy, { damping, pulls, slackM: share / Math.sqrt(usual), rounds }),
    start,
  );
}

/** Who gives way when the readings are made to hold. Only the ratios matter. */
function dampingOf(member: Member): number {
  if (member.rank === Rank.gps) return Math.min(1e-4, 2.5e-4 * weightOf(member));
  if (member.rank === Rank.tape) return member.area ? 0.1 : 1e-6;
  return [HELD, 10, 0.1, 1e-2, 1e-3][member.rank]!;
}

function solveOnce(net: Net, sides: Sides): Solution & { setOut: Xy } {
  const { xy: setOut, steps } = construct(net, sides);
  const damping = net.members.map(dampingOf);
  const rounds = net.members.length > 300 ? 12 : 40;
  function meeting(start: Xy): Solution & { setOut: Xy } {
    const xy = aligned(net, adjusted(net, start, { damping, slackM: 0, rounds }), steps);
    return { xy, setOut, steps, sides, cost: costOf(net, xy) };
  }
  const placed = aligned(net, setOut, steps);
  const swung = relaxed(net, placed, steps);
  const solution = meeting(swung);
  // The fixes can fold a long, loose line so that it does not come straight again.
  const isFolded = swung !== placed && solution.cost > costOf(net, placed) + TELLING_COST;
  return isFolded ? meeting(placed) : solution;
}

/** What comes after a step is set out anew when that step changes, so it forgets its sides. */
function otherSideAt({ steps, sides }: Solution, step: Step, pinned: Sides): Sides {
  const earlier = new Set(steps.slice(0, steps.indexOf(step)).map(({ member }) => member));
  const kept = [...sides].filter(([member]) => earlier.has(member));
  return new Map([...kept, ...pinned]).set(step.member, 1 - step.choice!.side);
}

/** The adjustment can drag a member over to its other side. It is then set out from there. */
function solveWith(net: Net, sides: Sides): Solution {
  let solution = solveOnce(net, sides);
  for (let round = 0; round < 3; round++) {
    const { xy, setOut, steps } = solution;
    const dragged = steps.find(({ member: m, choice, isFree }) => {
      if (!choice || isFree || choice.meeting.sine < 0.1) return false;
      const handOf = (of: Xy): number =>
        handedness(choice.meeting, of, [of[2 * m]!, of[2 * m + 1]!]);
      return handOf(xy) * handOf(setOut) < 0;
    });
    if (!dragged) break;
    if (sides.has(dragged.member)) return { ...solution, cost: Infinity };
    const again = solveOnce(net, otherSideAt(solution, dragged, sides));
    if (again.cost > solution.cost + TELLING_COST) break;
    solution = again;
  }
  return solution;
}

/** The same, with the other spot taken at this step. Its cost is infinite if that cannot hold. */
const solveFlipped = (
  net: Net,
  solution: Solution,
  step: Step,
  pinned: Sides = new Map(),
): Solution => solveWith(net, otherSideAt(solution, step, pinned));

/** The steps with a choice that these members were set out from, the nearest first. */
export function choicesBehind({ steps }: Solution, members: readonly number[]): Step[] {
  const stepOf = new Map(steps.map((step) => [step.member, step]));
  const behind = new Set(members);
  for (const m of behind) for (const need of stepOf.get(m)?.needs ?? []) behind.add(need);
  return [...behind].flatMap((m) => stepOf.get(m) ?? []).filter(({ choice }) => choice);
}

function fixCost({ members, aims }: Net, xy: Xy): number {
  return members.reduce((sum, member, m) => {
    const squared = (xy[2 * m]! - aims[2 * m]!) ** 2 + (xy[2 * m + 1]! - aims[2 * m + 1]!) ** 2;
    return member.rank === Rank.gps ? sum + squared * weightOf(member) : sum;
  }, 0);
}

/** A cost that is less by this much is no chance of the tape's. */
export const TELLING_COST = 10;

/** How many more solutions there is time to try. */
export const triesFor = ({ members }: Net): number => Math.ceil(400 / members.length);

/** A side taken early can be wrong, and only a later reading shows it. Then the other is tried. */
function solveStrained(
  net: Net,
  first: Solution,
  tries: number,
  pinned: Sides = new Map(),
): Solution {
  let best = first;
  let tried = new Set(pinned.keys());
  for (let left = tries; best.cost > TELLING_COST && left > 0; left--) {
    const { xy } = best;
    const strained = net.links
      .map((link) => ({ link, error: Math.abs(residual(xy, link)) / link.sigma }))
      .filter(({ error }) => error > 2.5)
      .sort((one, other) => other.error - one.error)
      .flatMap(({ link }) => [link.d, link.c, link.b, link.a]);
    const open = choicesBehind(best, strained).filter(
      ({ member, choice }) => !choice!.isForced && !tried.has(member),
    );
    // Whoever pins a side asks what is likely beside it, not what is possible at all.
    const step = open.find(({ choice }) => !choice!.isSure) ?? (pinned.size ? undefined : open[0]);
    if (!step) break;
    tried.add(step.member);
    const other = solveFlipped(net, best, step, pinned);
    const cost = other.cost + Math.max(0, fixCost(net, other.xy) - fixCost(net, xy));
    // A slip of the tape is a little less wrong on one side, which is no reason to go there.
    if (cost < Math.min(best.cost - TELLING_COST, best.cost * 0.7)) {
      [best, tried] = [other, new Set([...pinned.keys(), step.member])];
    }
  }
  return best;
}

/** With the other spot taken at this step, and later sides mended to suit it. */
export function solveOtherSide(net: Net, solution: Solution, step: Step): Solution {
  const pinned = new Map([[step.member, 1 - step.choice!.side]]);
  return solveStrained(net, solveFlipped(net, solution, step), 5, pinned);
}

/** A spot outside the house can still drag the points that follow it through the house. */
function outdoors(net: Net, solution: Solution): Solution {
  const indoors = indoorMembers(net, solution.xy);
  if (indoors.length === 0) return solution;
  const behind = choicesBehind(solution, indoors).filter(({ choice }) => !choice!.isForced);
  const isChosen = ({ member }: Step): boolean =>
    Boolean(net.members[member]!.place.sideChosen) || net.members[member]!.rank === Rank.tape;
  if (behind.some(isChosen)) return solution;
  for (const step of behind.reverse().slice(0, triesFor(net) / 8)) {
    const other = solveOtherSide(net, solution, step);
    const fitsAsWell = other.cost < solution.cost + TELLING_COST;
    if (fitsAsWell && indoorMembers(net, other.xy).length === 0)
      return { ...other, movedOut: step.member };
  }
  return solution;
}

export function solve(net: Net): Solution {
  let best = solveStrained(net, solveWith(net, new Map()), triesFor(net));
  // Where a member's own fix leaves its side in doubt, the fixes of those that follow it have a say.
  const weighed = new Set<number>();
  while (weighed.size < Math.min(3, (triesFor(net) - 16) / 5)) {
    const { steps, sides } = best;
    const step = steps.find(
      ({ member, choice, isFree }) =>
        choice?.isSure === false &&
        !(isFree || weighed.has(member) || sides.has(member)) &&
        steps.some((other) => other.needs.includes(member)),
    );
    if (!step) break;
    weighed.add(step.member);
    const other = solveFlipped(net, best, step);
    if (other.cost + fixCost(net, other.xy) < best.cost + fixCost(net, best.xy) - 0.1) best = other;
  }
  return outdoors(net, best);
}
