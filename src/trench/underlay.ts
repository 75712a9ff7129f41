import { planeAt } from './geometry';
import { anchorPosition } from './layout';
import type { Tables } from './records';
import type { Attachment, Pin, Position } from './schema';

/** A pinned picture, as it lies on the ground. */
export interface Underlay {
  attachment: Attachment;
  widthPx: number;
  heightPx: number;
  /** The picture's top left, top right, bottom right and bottom left. */
  corners: [Position, Position, Position, Position];
  metresPerPx: number;
  /** The way the picture's top points, clockwise from true north. */
  turnDeg: number;
}

/** Two pins closer than this on the ground give neither a scale nor a direction. */
const LEAST_APART_M = 0.1;

export function pinPosition(records: Tables, pin: Pin): Position {
  const { lat, lon } = (pin.anchor && anchorPosition(records, pin.anchor)) ?? pin;
  return { lat, lon };
}

/** Moves, turns and scales the picture so that both pins hold. Nothing when they cannot. */
export function underlayOf(records: Tables, attachment: Attachment): Underlay | undefined {
  if (!attachment.underlay) return undefined;
  const { widthPx, heightPx, pins } = attachment.underlay;
  const [first, second] = pins as [Pin, Pin];
  const plane = planeAt(pinPosition(records, first));
  const { eastM, northM } = plane.toOffset(pinPosition(records, second));
  const fromFirst = (x: number, y: number): [right: number, up: number] => [
    (x - first.x) * widthPx,
    (first.y - y) * heightPx,
  ];
  const [across, upward] = fromFirst(second.x, second.y);
  const squaredPx = across ** 2 + upward ** 2;
  if (squaredPx < 1 || Math.hypot(eastM, northM) < LEAST_APART_M) return undefined;
  // One pixel to the right is this far east and north.
  const east = (eastM * across + northM * upward) / squaredPx;
  const north = (northM * across - eastM * upward) / squaredPx;
  function onGround(x: number, y: number): Position {
    const [right, up] = fromFirst(x, y);
    return plane.toPosition({
      eastM: right * east - up * north,
      northM: right * north + up * east,
    });
  }
  const corners: Underlay['corners'] = [
    onGround(0, 0),
    onGround(1, 0),
    onGround(1, 1),
    onGround(0, 1),
  ];
  if (corners.some(({ lat }) => Math.abs(lat) > 90)) return undefined;
  const turnDeg = (Math.atan2(-north, east) * 180) / Math.PI;
  return { attachment, widthPx, heightPx, corners, metresPerPx: Math.hypot(east, north), turnDeg };
}

/** The pictures that lie under the plan, the lowest first. */
export function underlaysOf(records: Tables): Underlay[] {
  return records.attachments.flatMap((attachment) => underlayOf(records, attachment) ?? []);
}
