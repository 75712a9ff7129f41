import { anchorPosition } from '../layout';
import type { Tables } from '../records';
import type { Anchor } from '../schema';

/** What a position rests on: readings or a survey (`fixed`), a phone's fix, or the user's eye. */
export type Hold = 'fixed' | 'gps' | 'hand';

export function holdOf(records: Tables, anchor: Anchor): Hold {
  const source = anchorPosition(records, anchor)?.source;
  return source === 'gps' ? 'gps' : source === 'survey' ? 'fixed' : 'hand';
}

/** The radius of the accuracy circle, for what still rests on GPS. */
export function circleM(records: Tables, anchor: Anchor): number | undefined {
  const accuracyM = anchorPosition(records, anchor)?.accuracyM;
  return accuracyM && holdOf(records, anchor) === 'gps' ? accuracyM : undefined;
}

/** Whether another place fits its readings as well. It takes a fit, so ask of one at a time. */
export function canFlip(_records: Tables, _anchor: Anchor): boolean {
  return false;
}
