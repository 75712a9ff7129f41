import { useRef, type ReactElement } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { Xy } from '@/drawing/shapes';
import type { Position } from '@/trench/schema';
import { cameraAt, cornerMatrix, screenOf, zoomOf } from '../camera';
import type { Linework, Stroke } from '../Linework';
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

/** Strokes in a row that look alike, such as the grid's, share one element. */
function Shapes(props: Pick<SurfaceProps, 'camera' | 'size'> & Linework): ReactElement {
  const { toXy } = screenOf(props.camera, props.size);
  function xyOf(position: Position): string {
    const [x, y] = toXy(position);
    return `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;
  }
  const pathOf = (path: readonly Position[]): string => `M${path.map(xyOf).join('L')}`;
  const runs: (Omit<Stroke, 'path'> & { d: string })[] = [];
  for (const { path, colour, widthDp, dashDp } of props.strokes) {
    const last = runs.at(-1);
    const isAlike = last?.colour === colour && last.widthDp === widthDp && last.dashDp === dashDp;
    if (isAlike) last.d += pathOf(path);
    else runs.push({ colour, widthDp, dashDp, d: pathOf(path) });
  }
  return (
    <>
      {props.fills.map(({ rings, colour }, index) => (
        <path key={index} d={rings.map(pathOf).join('Z')} fill={colour} />
      ))}
      {runs.map(({ d, colour, widthDp, dashDp }, index) => (
        <path
          key={index}
          d={d}
          stroke={colour}
          strokeWidth={widthDp}
          strokeDasharray={dashDp?.join(' ')}
          strokeLinecap={dashDp?.length ? 'butt' : 'round'}
        />
      ))}
    </>
  );
}

function Drawing({ camera, size, lineworks, underlay }: SurfaceProps): ReactElement {
  return (
    <g fill="none" fillRule="evenodd" strokeLinejoin="round">
      <Shapes camera={camera} size={size} {...lineworks.bundled} />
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
      <Shapes camera={camera} size={size} {...lineworks.grid} />
      <Shapes camera={camera} size={size} {...lineworks.phone} />
      <Shapes camera={camera} size={size} {...lineworks.trench} />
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
