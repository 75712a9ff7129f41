import type { Step } from './construct';
import { wayOf, type Xy } from './links';
import type { Member, Net } from './net';
import { Rank } from './Rank';

/** The turn that best lays these members on their aims, about the two centres. */
function bestTurn(
  net: Net,
  xy: Xy,
  group: readonly number[],
  [x, y, aimX, aimY]: Centres,
): number | undefined {
  let [cross, dot] = [0, 0];
  for (const m of group) {
    const weight = weightOf(net.members[m]!);
    const [east, north] = [xy[2 * m]! - x, xy[2 * m + 1]! - y];
    const [toEast, toNorth] = [net.aims[2 * m]! - aimX, net.aims[2 * m + 1]! - aimY];
    cross += weight * (north * toEast - east * toNorth);
    dot += weight * (east * toEast + north * toNorth);
  }
  return Math.hypot(cross, dot) > 1e-8 ? Math.atan2(cross, dot) : undefined;
}

type Centres = [x: number, y: number, aimX: number, aimY: number];

export const weightOf = ({ sigmaM }: Member): number => 1 / (sigmaM * sigmaM);

function centresOf({ members, aims }: Net, xy: Xy, group: readonly number[]): Centres {
  const total = group.reduce((sum, m) => sum + weightOf(members[m]!), 0);
  const mean = (of: Xy, axis: number): number =>
    group.reduce((sum, m) => sum + weightOf(members[m]!) * of[2 * m + axis]!, 0) / total;
  return [mean(xy, 0), mean(xy, 1), mean(aims, 0), mean(aims, 1)];
}

/** A house keeps the way that it was turned by hand, wherever a surveyed point may pull it. */
function houseTurn(net: Net, xy: Xy, corners: readonly number[]): number | undefined {
  const first = corners[0]!;
  const { area } = net.members[first]!;
  const isTyped = corners.every((m) => m === first || net.members[m]!.area !== area);
  if (!isTyped) return bestTurn(net, xy, corners, centresOf(net, xy, corners));
  const next = net.members.findIndex((other) => other.area === area && other.rank === Rank.tape);
  return next < 0 ? undefined : wayOf(net.drawn, first, next) - wayOf(xy, first, next);
}

/** Slides the whole onto its firmest members, and turns it by the firmest that give a direction. */
export function aligned(net: Net, xy: Xy, steps: readonly Step[]): Xy {
  const byRank: number[][] = [];
  for (const { member } of steps) (byRank[net.members[member]!.rank] ??= []).push(member);
  const groups = byRank.slice(0, Rank.tape).filter(Boolean);
  if (groups.length === 0) return xy;
  const centres = centresOf(net, xy, groups[0]!);
  let turn: number | undefined;
  for (const group of groups) {
    turn ??=
      group === byRank[Rank.house] ? houseTurn(net, xy, group) : bestTurn(net, xy, group, centres);
  }
  const [sin, cos, [fromX, fromY, toX, toY]] = [Math.sin(turn ?? 0), Math.cos(turn ?? 0), centres];
  const result = xy.slice();
  for (const { member: m } of steps) {
    const x = xy[2 * m]! - fromX;
    const y = xy[2 * m + 1]! - fromY;
    const isSurveyed = net.members[m]!.rank === Rank.survey;
    result[2 * m] = isSurveyed ? net.aims[2 * m]! : toX + x * cos + y * sin;
    result[2 * m + 1] = isSurveyed ? net.aims[2 * m + 1]! : toY + y * cos - x * sin;
  }
  return result;
}
