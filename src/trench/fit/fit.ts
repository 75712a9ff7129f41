import type { TrenchRecords } from '../records';
import type { Anchor } from '../schema';
import type { Figure } from './figures';

export function withFigureFitted(records: TrenchRecords, _figure: Figure): TrenchRecords {
  return records;
}

export function withFlipped(records: TrenchRecords, _anchor: Anchor): TrenchRecords {
  return records;
}
