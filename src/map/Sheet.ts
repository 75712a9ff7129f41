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
export interface Sheet {
  fills: readonly Fill[];
  strokes: readonly Stroke[];
}

export const emptySheet: Sheet = { fills: [], strokes: [] };

/** Bottom first. The remote tiles go between the first two. */
export const sheetNames = ['bundled', 'grid', 'phone', 'trench'] as const;
export type SheetName = (typeof sheetNames)[number];
export type Sheets = Record<SheetName, Sheet>;
