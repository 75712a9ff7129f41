import sortBy from 'lodash/sortBy';
import { useState, type CSSProperties, type ReactElement } from 'react';
import type { Xy } from '@/drawing/shapes';
import { screenOf } from '../camera';
import type { Marker } from '../markers';
import { LabelMarker, PhoneMarker, PointMarker } from '../PointMarker';
import type { SurfaceProps } from '../SurfaceProps';
import { usePointerDrag } from './usePointerDrag';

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
      <PointMarker point={point} />
    </div>
  );
}

/** The same views as on the phones, laid over the map. Taps go through to the map beneath. */
export function DomMarkers(props: SurfaceProps): ReactElement {
  const { toXy, toPosition } = screenOf(props.camera, props.size);
  return (
    <div style={overlay}>
      {props.labels.map((label) => (
        <div key={label.id} style={{ ...placedAt(toXy(label.position)), display: 'flex' }}>
          <LabelMarker label={label} />
        </div>
      ))}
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
          <div
            key={point.id}
            style={{
              ...placedAt(toXy(point.position)),
              zIndex: point.selected ? 2 : point.symbol ? 1 : 0,
            }}
          >
            <PointMarker point={point} />
          </div>
        ),
      )}
    </div>
  );
}
