import type { Face, Lettering } from './shapes';

/** The colours of the drafting sheet. */
export const inks = {
  paper: '#FFFFFF',
  wash: '#EDF1F8',
  ink: '#0B1633',
  pencil: '#3E4862',
  rule: '#B9C2D6',
  blue: '#12379B',
  marker: '#FFD84A',
} as const;

export function lettering(size: number, face: Face = 'sans', color: string = inks.ink): Lettering {
  return { size, face, color };
}
