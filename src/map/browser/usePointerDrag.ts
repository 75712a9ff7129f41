import { useRef, type DOMAttributes, type PointerEvent } from 'react';
import type { Xy } from '@/drawing/shapes';

/** A finger that moves less than this has tapped. */
const SLOP_DP = 6;

interface Drag {
  /** `by` is measured from where the pointer went down. */
  onMove(by: Xy): void;
  onDrop(by: Xy): void;
  onTap(event: PointerEvent): void;
}

export function usePointerDrag({ onMove, onDrop, onTap }: Drag): DOMAttributes<Element> {
  const press = useRef<{ from: Xy; by?: Xy }>(undefined);
  return {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      press.current = { from: [event.clientX, event.clientY] };
    },
    onPointerMove({ clientX, clientY }) {
      if (!press.current) return;
      const by: Xy = [clientX - press.current.from[0], clientY - press.current.from[1]];
      if (!press.current.by && Math.hypot(...by) < SLOP_DP) return;
      press.current.by = by;
      onMove(by);
    },
    // It follows both a release and a cancel.
    onLostPointerCapture(event) {
      const by = press.current?.by;
      press.current = undefined;
      if (by) onDrop(by);
      else onTap(event);
    },
  };
}
