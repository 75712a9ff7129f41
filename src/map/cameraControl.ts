import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { cameraAt, cameraFitting, isWellInView, zoomOf, type Size } from './camera';
import { extentOf, type Extent } from './extent';
import type { CameraMoves, MapCamera, MapViewProps } from './MapViewProps';
import type { SurfaceHandle } from './SurfaceProps';

const FOLLOW_EVERY_MS = 150;
/** Stands in until the view has been laid out. */
const PHONE: Size = { width: 360, height: 360 };

export interface Viewport {
  camera: MapCamera;
  /** Both absent until the view has been laid out. */
  size?: Size;
  /** The same object for as long as it covers the same ground. */
  extent?: Extent;
}

export interface CameraControl extends CameraMoves {
  viewport: StoreApi<Viewport>;
  /** Begins anew, at this view once there is a size. */
  open(start: MapViewProps['start']): void;
  resize(size: Size): void;
  setInsets(insets: MapViewProps['insetsDp']): void;
  /** From here on the surface has the true camera. Until then it is the last one asked for. */
  attach(surface: SurfaceHandle): void;
  detach(): void;
  /** The surface has moved. */
  follow(): void;
}

export function cameraControl(): CameraControl {
  let start: MapViewProps['start'] = [];
  let insets: MapViewProps['insetsDp'];
  const first = (size: Size): MapCamera =>
    'centre' in start ? start : cameraFitting(start, size, insets);
  const viewport = createStore<Viewport>(() => ({ camera: first(PHONE) }));
  const now = (): Viewport & { size: Size } => ({ size: PHONE, ...viewport.getState() });
  let surface: SurfaceHandle | undefined;
  let jumps = 0;

  function show(camera: MapCamera, size = viewport.getState().size): void {
    const [before, extent] = [viewport.getState().extent, size && extentOf(camera, size)];
    viewport.setState({ camera, size, extent: isEqual(before, extent) ? before : extent });
  }

  function jumpTo(camera: MapCamera): void {
    jumps++;
    show(camera);
    surface?.jumpTo(camera, now().size);
  }

  const readCamera = async (): Promise<MapCamera> => surface?.read(now().size) ?? now().camera;

  const follow = throttle(async () => {
    const jumpsBefore = jumps;
    // A native map rejects while it is being taken down.
    const camera = await readCamera().catch(() => now().camera);
    if (jumps === jumpsBefore && !isEqual(camera, now().camera)) show(camera);
  }, FOLLOW_EVERY_MS);

  const centreOn: CameraMoves['centreOn'] = (centre, metresPerDp = now().camera.metresPerDp) =>
    jumpTo(cameraAt(centre, zoomOf({ centre, metresPerDp })));

  return {
    viewport,
    follow: () => void follow(),
    readCamera,
    centreOn,
    fit: (positions) => jumpTo(cameraFitting(positions, now().size, insets)),
    reveal(position) {
      const { camera, size } = now();
      if (!isWellInView(position, camera, size, insets)) centreOn(position);
    },
    zoomBy: (steps) => centreOn(now().camera.centre, now().camera.metresPerDp / 2 ** steps),
    open(given) {
      [start, jumps] = [given, 0];
      viewport.setState({ camera: first(PHONE) }, true);
    },
    setInsets: (given) => void (insets = given),
    resize(size) {
      // A screen beneath another has no size in a browser.
      if (size.width === 0 || size.height === 0) return;
      const before = viewport.getState().size;
      if (isEqual(size, before)) return;
      const isUntouched = jumps === 0 && !before;
      show(isUntouched ? first(size) : now().camera, size);
    },
    attach(ready) {
      surface = ready;
      jumps++;
      surface.jumpTo(now().camera, now().size);
    },
    detach() {
      surface = undefined;
      follow.cancel();
    },
  };
}
