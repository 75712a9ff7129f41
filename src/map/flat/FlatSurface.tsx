import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { Xy } from '@/drawing/shapes';
import type { Position } from '@/trench/schema';
import { cameraAt, screenOf, zoomOf } from '../camera';
import type { Camera } from '../MapViewProps';
import { sheetNames } from '../Sheet';
import type { SurfaceProps } from '../SurfaceProps';
import { useSteady } from '../useSteady';
import { DomMarkers } from './DomMarkers';
import { usePointerDrag } from './usePointerDrag';

const WHEEL_DP_PER_ZOOM = 300;

/** For a browser without WebGL: everything but the tiles, in SVG. */
export function FlatSurface(props: SurfaceProps): ReactElement {
  const { size, sheets, onReady, onMove } = props;
  const [camera, setCamera] = useState(props.camera);
  const dragged = useRef<Xy>([0, 0]);
  const { toXy, toPosition } = screenOf(camera, size);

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
  const pathOf = (path: readonly Position[]): string => `M${path.map(toXy).join('L')}`;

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
        {sheetNames.map((name) => (
          <g key={name} fill="none" fillRule="evenodd" strokeLinejoin="round">
            {sheets[name].fills.map(({ rings, colour }, index) => (
              <path key={index} d={rings.map(pathOf).join('Z')} fill={colour} />
            ))}
            {sheets[name].strokes.map(({ path, colour, widthDp, dashDp }, index) => (
              <path
                key={index}
                d={pathOf(path)}
                stroke={colour}
                strokeWidth={widthDp}
                strokeDasharray={dashDp?.join(' ')}
              />
            ))}
          </g>
        ))}
      </svg>
      <DomMarkers {...props} camera={camera} />
    </>
  );
}
