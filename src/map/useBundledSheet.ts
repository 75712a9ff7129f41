import type { Extent } from './extent';
import { emptySheet, type Sheet } from './Sheet';

export function useBundledSheet(_extent: Extent | undefined): Sheet {
  return emptySheet;
}
