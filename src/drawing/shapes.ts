/** x runs right and y runs down. On paper the unit is the point, 1/72 inch. */
export type Xy = readonly [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Paint {
  stroke?: string;
  strokeWidth?: number;
  dash?: readonly number[];
  /** By the non-zero rule: a ring that winds the other way is a hole. */
  fill?: string;
}

export interface PathShape extends Paint {
  kind: 'path';
  /** An SVG path of absolute M, L, C and Z alone, with spaces between numbers. See `paths.ts`. */
  d: string;
}

export type Face = 'sans' | 'bold' | 'mono';

export interface Lettering {
  size: number;
  face: Face;
  color: string;
}

/** One line of text. `y` is its baseline. */
export interface TextShape extends Lettering {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
}

/** A JPEG that has been written to the PDF. Its size is in pixels. */
export interface Picture {
  id: number;
  width: number;
  height: number;
  /** Faded, to lie under a drawing. */
  pale?: boolean;
}

/** Its shapes are clipped, scaled, turned clockwise and moved to `at`, in that order. */
export interface GroupShape {
  kind: 'group';
  shapes: readonly Shape[];
  at?: Xy;
  turnDeg?: number;
  scale?: number;
  /** A path. */
  clip?: string;
  /** Lies under the shapes from 0,0, at a unit for each pixel. Only the PDF draws it. */
  picture?: Picture;
}

export type Shape = PathShape | TextShape | GroupShape;

/** What the screen and the PDF both draw. */
export interface Drawing {
  width: number;
  height: number;
  shapes: readonly Shape[];
}

/** A large drawing awaits this between its parts, so that the screen keeps moving. */
export type Pause = () => Promise<void>;

export const path = (d: string, paint: Paint): PathShape => ({ kind: 'path', d, ...paint });

export function text(
  words: string,
  at: Xy,
  { size, face, color }: Lettering,
  anchor?: TextShape['anchor'],
): TextShape {
  return { kind: 'text', text: words, x: at[0], y: at[1], size, face, color, anchor };
}

export function group(
  shapes: readonly Shape[],
  placing: Omit<GroupShape, 'kind' | 'shapes'>,
): GroupShape {
  return { kind: 'group', shapes, ...placing };
}
