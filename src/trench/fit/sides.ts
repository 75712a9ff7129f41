import type { Xy } from './links';
import { handedness, missOf, type Locus, type Meeting, type Spot } from './loci';
import type { Net } from './net';
import { Rank } from './Rank';

/** Which of two mirrored spots a member took. */
export interface Choice {
  side: number;
  /** Its other readings rule out the other spot. */
  isForced: boolean;
  /** There is no real doubt of it, even if the readings allow the other spot too. */
  isSure: boolean;
  /** Whether it is the other spot that only a tape through the house reaches, if either is. */
  isInFront?: boolean;
  /** How much nearer this spot is to its fix than the other, in squared standard errors. */
  fixGap: number;
  meeting: Meeting;
}

/** With less between them, the other readings cannot tell the spots apart before they are fitted. */
const TELLING_MISS_M = 0.3;
const FORCING_MISS_M = 2;
/** A point this near a wall is not inside the house. */
const WALL_M = 0.15;
/** In squared standard errors. A fix that favours a spot by this much is wrong once in thousands. */
const SURE_GAP = 14;
const LIKELY_GAP = 3;
/** A fix further than this from both spots says that the house is drawn elsewhere than it stands. */
const STRAY_FIX = 6;

function isInside(corners: readonly number[], xy: Xy, x: number, y: number): boolean {
  let inside = false;
  let nearest = Infinity;
  for (let i = 0, last = corners[corners.length - 1]!; i < corners.length; last = corners[i++]!) {
    const wallX = xy[2 * corners[i]!]! - xy[2 * last]!;
    const wallY = xy[2 * corners[i]! + 1]! - xy[2 * last + 1]!;
    const toX = x - xy[2 * last]!;
    const toY = y - xy[2 * last + 1]!;
    const along = (toX * wallX + toY * wallY) / (wallX * wallX + wallY * wallY);
    const share = along > 1 ? 1 : along > 0 ? along : 0;
    const squared = (toX - share * wallX) ** 2 + (toY - share * wallY) ** 2;
    if (squared < nearest) nearest = squared;
    if (toY < 0 !== toY < wallY && toX < (toY / wallY) * wallX) inside = !inside;
  }
  return inside && nearest >= WALL_M ** 2;
}

/** The points that lie in a house, where a trench seldom runs. */
export function indoorMembers({ members, houses }: Net, xy: Xy): number[] {
  return members.flatMap(({ area }, m) =>
    !area && houses.some((corners) => isInside(corners, xy, xy[2 * m]!, xy[2 * m + 1]!)) ? m : [],
  );
}

/**
 * The other readings decide if they can. Else it is the side that the user chose, else the one
 * outside the house, else the one nearer to where the member was found.
 */
export function chooseSide(
  net: Net,
  m: number,
  meeting: Meeting,
  loci: readonly Locus[],
  xy: Xy,
  placed: Uint8Array,
): Choice {
  const { spots, pair } = meeting;
  const { place, rank, sigmaM } = net.members[m]!;
  const { aims, drawn } = net;
  /** How much more of it the second spot has, so that above 0 speaks for the first. */
  const gap = (measure: (spot: Spot) => number): number => measure(spots[1]!) - measure(spots[0]!);
  const sideBy = (amount: number): number => (amount < 0 ? 1 : 0);

  const miss = loci.length > 2 ? gap((spot) => missOf(loci, xy, spot)) : 0;
  if (Math.abs(miss) > FORCING_MISS_M)
    return { side: sideBy(miss), isForced: true, isSure: true, fixGap: 0, meeting };

  const isChosen = place.sideChosen || rank === Rank.tape;
  const asDrawn = isChosen ? handedness(meeting, drawn, [drawn[2 * m]!, drawn[2 * m + 1]!]) : 0;
  const chosen = asDrawn * handedness(meeting, xy, spots[0]!);
  const houses = chosen
    ? []
    : net.houses.filter((corners) => corners.every((each) => placed[each]));
  const isIndoors = (spot: Spot): boolean =>
    houses.some((corners) => isInside(corners, xy, spot[0], spot[1]));
  const indoors = gap((spot) => Number(isIndoors(spot)));
  const offFix = ([x, y]: Spot): number =>
    ((x - aims[2 * m]!) ** 2 + (y - aims[2 * m + 1]!) ** 2) / sigmaM ** 2;
  const fix = gap(offFix);
  // No tape is pulled through a house.
  const isBehind = ([x, y]: Spot): boolean =>
    pair.some(({ from }) =>
      [0.1, 0.25, 0.5].some((share) =>
        isIndoors([
          x * share + xy[2 * from]! * (1 - share),
          y * share + xy[2 * from + 1]! * (1 - share),
        ]),
      ),
    );
  const behind = chosen || indoors ? 0 : gap((spot) => Number(isBehind(spot)));
  const isStray = rank === Rank.gps && spots.every((spot) => offFix(spot) > STRAY_FIX);

  const liked = sideBy(chosen || indoors || (isStray && behind) || fix);
  const side = Math.abs(miss) > TELLING_MISS_M ? sideBy(miss) : liked;
  const isInFront = behind ? sideBy(behind) === side : undefined;
  const choice = {
    side,
    isForced: false,
    isSure: false,
    isInFront,
    fixGap: side ? -fix : fix,
    meeting,
  };
  if (side !== liked) return choice;
  if (chosen || indoors) return { ...choice, isSure: true };
  if (behind) return { ...choice, isSure: isInFront === true && choice.fixGap > LIKELY_GAP };
  return { ...choice, isSure: !isStray && choice.fixGap > SURE_GAP };
}
