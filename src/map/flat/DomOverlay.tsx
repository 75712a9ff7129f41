import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { memo, useMemo, useState, type CSSProperties, type ReactElement } from 'react';
import type { Xy } from '@/drawing/shapes';
import { screenOf } from '../camera';
import type { Marker } from '../markersIn';
import { PhoneMarker, PointMarker } from '../PointMarker';
import type { SurfaceProps } from '../SurfaceProps';
import { SvgSheet } from './SvgSheet';
import { usePointerDrag } from './usePointerDrag';

const SameMarker = memo(PointMarker, isEqual);

const untouchable: CSSProperties = { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' };

/** Contained, so that a new marker does not make the browser lay out the screen around it. */
const overlay: CSSProperties = { ...untouchable, right: 0, bottom: 0, contain: 'strict' };

const placedAt = ([x, y]: Xy): CSSProperties => ({
  ...untouchable,
  transform: `translate(-50%, -50%) translate(${x}px, ${y}px)`,
  userSelect: 'none',
});

const grip: CSSProperties = {
  zIndex: 2,
  padding: 10,
  cursor: 'grab',
  pointerEvents: 'auto',
  touchAction: 'none',
};

const Fixed = memo(function Fixed({ point, at }: { point: Marker; at: Xy }): ReactElement {
  return (
    <div style={{ ...placedAt(at), zIndex: point.selected ? 2 : point.symbol ? 1 : 0 }}>
      <SameMarker point={point} />
    </div>
  );
}, isEqual);

interface DraggableProps {
  point: Marker;
  at: Xy;
  onDrop(at: Xy): void;
  onTap(): void;
}

function Draggable({ point, at, onDrop, onTap }: DraggableProps): ReactElement {
  const [by, setBy] = useState<Xy>([0, 0]);
  const moved = ([x, y]: Xy): Xy => [at[0] + x, at[1] + y];
  const drag = usePointerDrag({
    onTap,
    onMove: setBy,
    onDrop(dropped) {
      setBy([0, 0]);
      onDrop(moved(dropped));
    },
  });
  return (
    <div {...drag} style={{ ...placedAt(moved(by)), ...grip }}>
      <SameMarker point={point} />
    </div>
  );
}

/**
 * All that lies over the browser's background map. It needs neither WebGL nor a worker, so a new
 * point shows in the next frame. Taps go through to the map beneath.
 */
export function DomOverlay(props: SurfaceProps): ReactElement {
  const { camera, size } = props;
  const { toXy, toPosition } = useMemo(() => screenOf(camera, size), [camera, size]);
  const { grid, phone, trench } = props.sheets;
  return (
    <div style={overlay}>
      <svg {...size} data-testid="map-shapes" aria-hidden style={untouchable}>
        {[grid, phone, trench].map((sheet, place) => (
          <SvgSheet key={place} sheet={sheet} toXy={toXy} />
        ))}
      </svg>
      {props.phone && (
        <div style={placedAt(toXy(props.phone))}>
          <PhoneMarker />
        </div>
      )}
      {/* In an order that holds still: a marker that changes place makes the browser lay all out anew. */}
      {sortBy(props.markers, 'id').map((point) =>
        point.draggable ? (
          <Draggable
            key={point.id}
            point={point}
            at={toXy(point.position)}
            onDrop={(at) => props.onDrag(point.id, toPosition(at))}
            onTap={() => props.onTap(point.position)}
          />
        ) : (
          <Fixed key={point.id} point={point} at={toXy(point.position)} />
        ),
      )}
    </div>
  );
}
