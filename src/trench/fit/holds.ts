import { anchorId, anchorKey, anchorPosition } from '../layout';
import type { Tables } from '../records';
import type { Anchor } from '../schema';
import { costOf, standardErrorsM } from './adjust';
import type { Step } from './construct';
import { awaitsFit, figureOf, type Figure } from './figures';
import { apart, residual, type Link, type Xy } from './links';
import { netOf, placesOf, withLinks, type Net } from './net';
import { Rank } from './Rank';
import { indoorMembers } from './sides';
import {
  choicesBehind,
  solve,
  solveOtherSide,
  TELLING_COST,
  triesFor,
  type Solution,
} from './solve';

/** What a position rests on: readings or a survey (`fixed`), a phone's fix, or the user's eye. */
export type Hold = 'fixed' | 'gps' | 'hand';

/** At this standard error, half a metre off is rare. */
const FIXED_WITHIN_M = 0.21;
/** Up to this standard error, the readings place a point better than any phone. */
const BY_EYE_M = 1;
/** A reading that is further off than this puts its ends in doubt. */
const DOUBTFUL_M = 0.1;
/** In squared standard errors. */
const CLEAR_GAP = 5;
/** Real readings never agree this well, unless none of them checks another. */
const UNSTRAINED_COST = 1e-6;
/** Two spots closer than this are one. */
const SAME_PLACE_M = 0.3;

interface Analysis {
  /** The tables that it is known to hold for. */
  checked: Pick<Tables, 'points' | 'areas'>;
  net: Net;
  solution: Solution;
  indexes: Map<string, number>;
  holds: Hold[];
  /** The standard error of each member that the readings place, well or not. */
  errorsM: (number | undefined)[];
  flipped: Map<Step, Solution>;
}

const shiftM = (one: Xy, other: Xy, m: number): number =>
  Math.hypot(one[2 * m]! - other[2 * m]!, one[2 * m + 1]! - other[2 * m + 1]!);

function flippedAt({ net, solution, flipped }: Analysis, step: Step): Solution {
  if (!flipped.has(step)) flipped.set(step, solveOtherSide(net, solution, step));
  return flipped.get(step)!;
}

/** What the rest is fixed to: the house, or with no house whatever was put in place by hand. */
function isDatum({ members, houses }: Net, { member, isFree }: Step): boolean {
  const { rank } = members[member]!;
  if (rank <= Rank.receiver) return true;
  return houses[0] ? houses[0].includes(member) : isFree && rank < Rank.gps;
}

/** The members that go on from any of these, in the order of setting out. */
function followers(
  steps: readonly Step[],
  isStart: (step: Step) => boolean,
  datum: ReadonlySet<number>,
): Set<number> {
  const found = new Set<number>();
  for (const step of steps) {
    if (datum.has(step.member)) continue;
    if (step.needs.some((m) => found.has(m)) || isStart(step)) found.add(step.member);
  }
  return found;
}

const endsOf = ({ a, b, c, d }: Link): number[] => [a, b, c, d];

function holdsOf(net: Net, solution: Solution): Pick<Analysis, 'holds' | 'errorsM'> {
  const { xy, steps } = solution;
  const { members, links } = net;
  const datum = new Set(steps.filter((step) => isDatum(net, step)).map(({ member }) => member));
  const isOnGps = ({ member, isFree }: Step): boolean =>
    isFree && members[member]!.rank === Rank.gps;
  const [onGps, loose] = [
    followers(steps, isOnGps, datum),
    followers(steps, (step) => step.isFree, datum),
  ];

  const strained = new Set(
    links
      .filter((link) => {
        const error =
          link.role === 'reading' || link.role === 'own' ? Math.abs(residual(xy, link)) : 0;
        return (
          error > 3 * link.sigma &&
          error * (link.isTurn ? apart(xy, link.c, link.d) : 1) > DOUBTFUL_M
        );
      })
      .flatMap(endsOf),
  );
  // The slip can be in any reading that led here, not only in the one that shows it.
  const stepOf = new Map(steps.map((step) => [step.member, step]));
  for (const m of strained) for (const need of stepOf.get(m)?.needs ?? []) strained.add(need);
  // What is loose could have lain elsewhere, so it is no evidence for a side.
  let firm: { net: Net; cost: number } | undefined;
  let triesLeft = 2 * triesFor(net);
  // The search tries one side at a time. It may have missed where it went against a clear fix, or
  // where it had several sides to combine and no reading to spare that would check the result.
  const open = steps.filter(({ choice }) => choice?.isSure === false);
  const isUnchecked = open.length > 2 && solution.cost < UNSTRAINED_COST;
  const isAgainstFix = ({ member, choice }: Step): boolean =>
    member !== solution.movedOut && (choice?.fixGap ?? 0) < -CLEAR_GAP;
  const mayHaveMissed = steps.some(
    (step) => solution.sides.has(step.member) && (isUnchecked || isAgainstFix(step)),
  );
  const indoorCount = (of: Xy): number =>
    indoorMembers(net, of).filter((m) => !loose.has(m)).length;
  function hasOtherSide(step: Step): boolean {
    const { member, choice } = step;
    if (!choice || choice.isSure) return false;

    if (mayHaveMissed || (triesLeft -= 3) < 0) return true;
    if (!firm) {
      const part = withLinks(
        net,
        links.filter((link) => !endsOf(link).some((m) => loose.has(m))),
      );
      firm = { net: part, cost: costOf(part, xy) };
    }
    const other = solveOtherSide(firm.net, solution, step);
    if (other.cost >= firm.cost + 2 * TELLING_COST) return false;
    const isTied = choice.isInFront && choice.meeting.pair.every(({ from }) => datum.has(from));
    const isThroughHouse = isTied && indoorCount(other.xy) > 0 && indoorCount(xy) === 0;
    return !isThroughHouse && shiftM(xy, other.xy, member) > SAME_PLACE_M;
  }
  const doubted = followers(
    steps,
    (step) => step.isFree || strained.has(step.member) || hasOtherSide(step),
    datum,
  );

  const anyFirm = datum.size + doubted.size < steps.length;
  const all = anyFirm ? standardErrorsM(net, xy, (m) => datum.has(m)) : [];
  const errorsM = members.map(({ links: own }, m) =>
    own.length === 0 || datum.has(m) || doubted.has(m)
      ? undefined
      : all[m]! + shiftM(xy, net.drawn, m),
  );
  const holds = members.map(({ place, links: own }, m): Hold => {
    const errorM = errorsM[m] ?? Infinity;
    const isFixed = datum.has(m) ? own.some(({ role }) => role === 'own') : errorM < FIXED_WITHIN_M;
    if (isFixed || place.source === 'survey') return 'fixed';
    // Such as far out along a line that was only seen to be straight.
    if (errorM < BY_EYE_M) return 'hand';
    return place.source === 'gps' || (place.source === 'tape' && onGps.has(m)) ? 'gps' : 'hand';
  });
  return { holds, errorsM };
}

const analyses = new WeakMap<Figure, Analysis>();

function analysisOf(records: Tables, anchor: Anchor): Analysis | undefined {
  const figure = figureOf(records, anchorId(anchor));
  if (!figure) return undefined;
  const { points, areas } = records;
  const known = analyses.get(figure);
  if (known?.checked.points === points && known.checked.areas === areas) return known;
  if (awaitsFit(figure)) return undefined;
  const places = placesOf(records, figure);
  const members = known?.net.members;
  if (members?.length === places.length && members.every(({ place }, m) => place === places[m])) {
    known!.checked = { points, areas };
    return known;
  }
  const net = netOf(records, figure);
  const solution = solve(net);
  const analysis: Analysis = {
    checked: { points, areas },
    net,
    solution,
    indexes: new Map(net.members.map((member, m) => [anchorKey(member.anchor), m])),
    ...holdsOf(net, solution),
    flipped: new Map(),
  };
  analyses.set(figure, analysis);
  return analysis;
}

export function holdOf(records: Tables, anchor: Anchor): Hold {
  const analysis = analysisOf(records, anchor);
  const hold = analysis?.holds[analysis.indexes.get(anchorKey(anchor))!];
  if (hold) return hold;
  const source = anchorPosition(records, anchor)?.source;
  return source === 'gps' ? 'gps' : source === 'survey' ? 'fixed' : 'hand';
}

/** The radius of the accuracy circle of a GPS point that is not fixed. Readings can narrow it. */
export function circleM(records: Tables, anchor: Anchor): number | undefined {
  const { accuracyM, source } = anchorPosition(records, anchor) ?? {};
  if (!accuracyM || source !== 'gps' || holdOf(records, anchor) === 'fixed') return undefined;
  const analysis = analysisOf(records, anchor);
  const errorM = analysis?.errorsM[analysis.indexes.get(anchorKey(anchor))!] ?? Infinity;
  return Math.min(accuracyM, 3 * errorM);
}

/** The figure with this member on its other side, and the member whose choice of side that is. */
export function flipOf(
  records: Tables,
  anchor: Anchor,
): { net: Net; xy: Xy; member: number } | undefined {
  const analysis = analysisOf(records, anchor);
  const m = analysis?.indexes.get(anchorKey(anchor));
  if (!analysis || m === undefined) return undefined;
  const { net, solution, holds } = analysis;
  // One that only follows another's side flips that other, unless there is no doubt of it.
  const step = choicesBehind(solution, [m]).find(
    ({ member, choice }) =>
      !choice!.isForced &&
      (member === m || holds[m] !== 'fixed' || net.members[member]!.place.sideChosen),
  );
  if (!step) return undefined;
  const { xy, cost } = flippedAt(analysis, step);
  const isMoved = (to: Xy): boolean => shiftM(solution.xy, to, m) > SAME_PLACE_M;
  if (cost >= solution.cost + TELLING_COST || !isMoved(xy)) return undefined;
  // The fit that follows the flip can swing a loose member back, and then there is none to offer.
  const members = net.members.map((member, i) =>
    i === step.member ? { ...member, place: { ...member.place, sideChosen: true } } : member,
  );
  const lasts = isMoved(solve({ ...net, members, drawn: xy }).xy);
  return lasts ? { net, xy, member: step.member } : undefined;
}

/** Whether another place fits its readings as well. It takes a fit, so ask of one at a time. */
export const canFlip = (records: Tables, anchor: Anchor): boolean =>
  Boolean(flipOf(records, anchor));
