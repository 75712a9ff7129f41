import { counted } from '../phrasing';

/** Readings, and what the plan makes of them. */
export const readingTexts = {
  between: (from: string, to: string): string => `${from} to ${to}`,
  distanceFrom: (distance: string, from: string): string => `${distance} from ${from}`,
  turnAt: (at: string, from: string, to: string): string => `At ${at}, from ${from} to ${to}`,
  turnHere: (turn: string, from: string, to: string): string => `${turn}, from ${from} to ${to}`,
  straight: 'Straight on',
  turn: {
    left: (angle: string): string => `${angle} left`,
    right: (angle: string): string => `${angle} right`,
  },
  wall: (area: string, from: string, to: string): string => `${area}, wall ${from}–${to}`,
  side: (area: string, from: string, to: string): string => `${area}, ${from}–${to}`,
  squareTo: (wall: string): string => `Square to ${wall}`,
  along: (wall: string): string => `Along ${wall}`,
  angleTo: (turn: string, wall: string): string => `${turn} of ${wall}`,
  alongFrom: (distance: string, corner: string): string => `${distance} along from ${corner}`,
  off: {
    outside: (distance: string): string => `${distance} out`,
    inside: (distance: string): string => `${distance} in`,
    left: (distance: string): string => `${distance} to the left`,
    right: (distance: string): string => `${distance} to the right`,
  },
  onPlan: (figure: string): string => `on the plan: ${figure}`,
  fitted: 'fitted to tape',
  unknownAccuracy: 'accuracy unknown',
  hold: { fixed: 'Fixed by readings', gps: 'Rests on GPS' },
  checkTitle: 'Check this reading',
  checkText: (reading: string): string =>
    `${reading}. The readings do not agree, so there may be a slip in this or in another. If you keep it, it stays as you typed it.`,
  keep: 'Keep it',
  change: 'Change it',
  fitTitle: 'Fit the plan to the tape?',
  fitText: (count: string): string =>
    `The plan was drawn by an earlier version, and does not agree with all its readings. This moves ${count}.`,
  fit: 'Fit the plan',
  awaitsFit: 'The plan was drawn by an earlier version, and does not agree with all its readings.',
  corners: counted('corner', 'corners'),
  and: ' and ',
  flip: (name: string): string => `flip ${name}`,
  fitStep: 'fit the plan',
  lengths: {
    title: 'Lengths',
    hint: 'Type what you taped, and tick where the trench runs straight on. Leave the rest blank.',
    straightAt: (point: string): string => `Straight at ${point}`,
    more: 'Show more stretches',
    others: 'Also taped between these points',
    tooFewTitle: 'No stretch to measure',
    tooFew: 'Add at least two points on the map first.',
  },
  samePlace: 'Choose two different places.',
  nothingToFlip: (name: string): string => `The readings leave ${name} no other place.`,
  cornersCoincide: (first: string, second: string): string =>
    `Corners ${first} and ${second} are on the same spot.`,
  sidesCross: (first: string, second: string): string =>
    `Side ${first} crosses side ${second}. Take the corners in order, round the area.`,
  lineNeedsTwo: 'A line needs at least two corners.',
};
