import type { Position } from '@/trench/schema';
import { eurefUtm, statedIn, statedUtm, withoutSystemNames, type Stated } from './grids';
import { isLink, pairInLink } from './links';
import {
  candidatesFor,
  evidentAmong,
  isDegrees,
  isMetres,
  placeIn,
  type Candidate,
} from './systems';
import { readWritten, type Written } from './written';

export type CoordinateFault = 'unreadable' | 'outOfRange' | 'emptyLink' | 'otherSystem';

export interface TypedCoordinates {
  /** Absent while the user has to say which of the candidates it is. */
  read: Candidate | undefined;
  /** The zones to choose from, when the text names none. */
  candidates: Candidate[];
  heightM?: number;
}

/** Direction marks, joiners and soft hyphens, which come along when a position is copied. */
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** "32V 598056 6642681". */
const LEADING_ZONE =
  /^[^\d]*?(\d\d|\d(?= ?[c-x])) ?([c-x])?[\s,;]+(?=\D{0,9}\d{3}\s?\d{3}|\d\s\d{3}\s\d{3})/i;
const LONGEST_TEXT = 2000;

function writtenIn(text: string): (Written & { stated?: Stated }) | CoordinateFault {
  if (isLink(text)) {
    const pair = pairInLink(text);
    // Norgeskart's `lat` and `lon` are metres in zone 33, wherever in Norway they lie.
    const stated = /norgeskart/i.test(text) ? { grid: eurefUtm(33) } : undefined;
    return pair ? { pair, labelled: true, stated } : 'emptyLink';
  }
  const stated = statedIn(text);
  if (stated && 'other' in stated) return 'otherSystem';
  const bare = withoutSystemNames(text);
  const [zone, number, letter] = LEADING_ZONE.exec(bare) ?? [];
  const afterZone = zone && !stated ? readWritten(bare.slice(zone.length)) : undefined;
  if (afterZone && !isDegrees(afterZone.pair))
    return { ...afterZone, stated: statedUtm(Number(number), letter) };
  const written = readWritten(bare);
  return written ? { ...written, stated } : 'unreadable';
}

/** Reads a position as it is typed or pasted. `near` is where the trench or the phone is. */
export function readTyped(
  typed: string,
  near: Position | undefined,
): TypedCoordinates | CoordinateFault {
  if (typed.length > LONGEST_TEXT) return 'unreadable';
  const written = writtenIn(typed.replace(INVISIBLE, '').trim());
  if (typeof written === 'string') return written;
  const { pair, labelled, stated, heightM } = written;
  const degrees = isDegrees(pair);
  const system = degrees ? labelled && 'latLon' : stated && 'grid' in stated && stated.grid;
  if (system) {
    const position = placeIn(system, pair);
    return position ? { read: { system, position }, candidates: [], heightM } : 'outOfRange';
  }
  const candidates = degrees || isMetres(pair) ? candidatesFor(pair, near) : [];
  const read = evidentAmong(candidates, near);
  if (!degrees) return candidates.length > 0 ? { read, candidates, heightM } : 'outOfRange';
  // Latitude is first by custom, so another order needs a place to speak for it.
  const chosen = read ?? candidates.find((candidate) => candidate.system === 'latLon');
  return chosen ? { read: chosen, candidates: [], heightM } : 'outOfRange';
}
