import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { Xy } from '@/drawing/shapes';
import { cameraAt, screenOf, zoomOf } from '../camera';
import type { Camera } from '../MapViewProps';
import type { SurfaceProps } from '../SurfaceProps';
import { useSteady } from '../useSteady';
import { DomOverlay } from './DomOverlay';
import { SvgSheet } from './SvgSheet';
import { usePointerDrag } from './usePointerDrag';

const WHEEL_DP_PER_ZOOM = 300;

/** For a browser without WebGL: everything but the tiles, in SVG. */
export function FlatSurface(props: SurfaceProps): ReactElement {
  const { size, sheets, onReady, onMove } = props;
  const [camera, setCamera] = useState(props.camera);
  const dragged = useRef<Xy>([0, 0]);
  const { toXy, toPosition } = useMemo(() => screenOf(camera, size), [camera, size]);

  const read = useSteady(async () => camera);
  useEffect(() => onReady({ read, jumpTo: setCamera }), [onReady, read]);
  useEffect(onMove, [onMove, camera]);

  function panBy([x, y]: Xy): void {
    const middle: Xy = [
      size.width / 2 - (x - dragged.current[0]),
      size.height / 2 - (y - dragged.current[1]),
    ];
    dragged.current = [x, y];
    setCamera((last): Camera => cameraAt(screenOf(last, size).toPosition(middle), zoomOf(last)));
  }

  const drag = usePointerDrag({
    onMove: panBy,
    onDrop: () => (dragged.current = [0, 0]),
    onTap({ clientX, clientY, currentTarget }) {
      const { left, top } = currentTarget.getBoundingClientRect();
      props.onTap(toPosition([clientX - left, clientY - top]));
    },
  });

  return (
    <>
      <svg
        {...drag}
        {...size}
        aria-hidden
        style={{ position: 'absolute', touchAction: 'none' }}
        onWheel={({ deltaY }) =>
          setCamera(cameraAt(camera.centre, zoomOf(camera) - deltaY / WHEEL_DP_PER_ZOOM))
        }
      >
        <SvgSheet sheet={sheets.bundled} toXy={toXy} />
      </svg>
      <DomOverlay {...props} camera={camera} />
    </>
  );
}
