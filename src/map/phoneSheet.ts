import range from 'lodash/range';
import { destination } from '@/trench/geometry';
import type { PhonePosition } from './MapViewProps';
import { emptySheet, type Sheet } from './Sheet';

/** The circle that the phone says it is within. */
export function phoneSheet(phone: PhonePosition | undefined): Sheet {
  if (!phone?.accuracyM) return emptySheet;
  const { accuracyM } = phone;
  const path = range(0, 361, 6).map((headingDeg) => destination(phone, accuracyM, headingDeg));
  return {
    fills: [{ rings: [path], colour: '#1A73E812' }],
    strokes: [{ path, colour: '#1A73E866', widthDp: 1 }],
  };
}
