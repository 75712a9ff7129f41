import { useRef, type ReactElement } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { Xy } from '@/drawing/shapes';
import type { Position } from '@/trench/schema';
import { cameraAt, cornerMatrix, screenOf, zoomOf } from '../camera';
import type { Linework } from '../Linework';
import type { MapCamera } from '../MapViewProps';
import { UNDERLAY_OPACITY, type SurfaceProps } from '../SurfaceProps';
import { usePointerDrag } from './usePointerDrag';

const WHEEL_DP_PER_ZOOM = 300;
const SIDE = 1024;

export interface BrowserMapProps extends SurfaceProps {
  /** The one camera, which either map moves and both follow. */
  live: StoreApi<MapCamera>;
  isShown: boolean;
}

function Drawing({ camera, size, lineworks, underlay }: SurfaceProps): ReactElement {
  const { toXy } = screenOf(camera, size);
  const xyOf = (position: Position): string =>
    toXy(position)
      .map((dp) => Math.round(dp * 10) / 10)
      .join();
  const pathOf = (path: readonly Position[]): string => `M${path.map(xyOf).join('L')}`;
  const drawn = ({ fills, strokes }: Linework): ReactElement => (
    <g>
      {fills.map(({ rings, colour }, index) => (
        <path key={index} d={rings.map(pathOf).join('Z')} fill={colour} />
      ))}
      {strokes.map(({ path, colour, widthDp, dashDp }, index) => (
        <path
          key={index}
          d={pathOf(path)}
          stroke={colour}
          strokeWidth={widthDp}
          strokeDasharray={dashDp?.join(' ')}
          strokeLinecap={dashDp?.length ? 'butt' : 'round'}
        />
      ))}
    </g>
  );
  return (
    <g fill="none" fillRule="evenodd" strokeLinejoin="round">
      {drawn(lineworks.bundled)}
      {underlay && (
        <image
          href={underlay.uri}
          x={-SIDE / 2}
          y={-SIDE / 2}
          width={SIDE}
          height={SIDE}
          preserveAspectRatio="none"
          opacity={UNDERLAY_OPACITY}
          transform={`matrix(${cornerMatrix(underlay.corners, SIDE, camera, size)})`}
        />
      )}
      {drawn(lineworks.grid)}
      {drawn(lineworks.phone)}
      {drawn(lineworks.trench)}
    </g>
  );
}

/** Everything but the tiles, in SVG. It stays mounted, so that a drag begun on it can end. */
export function FlatMap(props: BrowserMapProps): ReactElement {
  const { camera, size, live, isShown } = props;
  const dragged = useRef<Xy>([0, 0]);

  function panBy([x, y]: Xy): void {
    const middle: Xy = [
      size.width / 2 - (x - dragged.current[0]),
      size.height / 2 - (y - dragged.current[1]),
    ];
    dragged.current = [x, y];
    live.setState((last) => cameraAt(screenOf(last, size).toPosition(middle), zoomOf(last)));
  }

  const drag = usePointerDrag({
    onMove: panBy,
    onDrop: () => (dragged.current = [0, 0]),
    onTap({ clientX, clientY, currentTarget }) {
      const { left, top } = currentTarget.getBoundingClientRect();
      props.onTap(screenOf(camera, size).toPosition([clientX - left, clientY - top]));
    },
  });

  return (
    <svg
      {...drag}
      {...size}
      aria-hidden
      style={{
        position: 'absolute',
        touchAction: 'none',
        pointerEvents: isShown ? 'auto' : 'none',
      }}
      onWheel={({ deltaY }) =>
        live.setState(cameraAt(camera.centre, zoomOf(camera) - deltaY / WHEEL_DP_PER_ZOOM))
      }
    >
      {isShown && <Drawing {...props} />}
    </svg>
  );
}
