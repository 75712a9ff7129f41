import type { Position } from '@/trench/schema';

export interface Stroke {
  path: readonly Position[];
  colour: string;
  widthDp: number;
  dashDp?: readonly number[];
}

export interface Fill {
  /** The outer ring, then its holes. */
  rings: readonly (readonly Position[])[];
  colour: string;
}

/** Shapes that change together. Strokes lie on the fills, later ones on top. */
export interface Linework {
  fills: readonly Fill[];
  strokes: readonly Stroke[];
}

export const noLinework: Linework = { fills: [], strokes: [] };

export type Lineworks = Record<'bundled' | 'grid' | 'phone' | 'trench', Linework>;
