import { cameraAt, screenOf, zoomOf } from '@/map/camera';
import type { MapCamera } from '@/map/MapViewProps';
import type { Position } from '@/trench/schema';
import type { MapPicture, Xy } from '../../Driver';
import type { AppProcess } from '../AppProcess';
import type { Frame, View } from '../layout/Layout';
import { emit } from './hostViews';

/** A real map takes its time to start, and the user may have acted by then. */
const READY_AFTER_MS = 300;

const apart = (a: Xy, b: Xy): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

export const isOn = ([x, y]: Xy, box: Frame): boolean =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

export const runsThrough = (path: Xy[], spot: Xy, slackDp: number): boolean =>
  path
    .slice(1)
    .some((to, i) => apart(path[i]!, spot) + apart(spot, to) - apart(path[i]!, to) < slackDp);

/** What both platforms' maps share: a camera of their own, that moves a moment after it is told to. */
export abstract class NativeMap {
  static readonly of = new WeakMap<View, NativeMap>();
  isReady = false;
  protected moved?: MapCamera;

  constructor(
    protected readonly app: AppProcess,
    readonly view: View,
  ) {
    NativeMap.of.set(view, this);
  }

  protected abstract initialCamera(): MapCamera;
  protected abstract onMoved(): void;
  protected abstract strokes(): { path: Position[]; widthDp: number }[];
  /** The native markers, each with the box that it is drawn and tapped in. */
  protected abstract markers(): { marker: View; box: Frame }[];
  /** The spots of the site map's top left, top right and bottom left corners. */
  abstract underlay(): { uri: string; corners: Xy[] } | undefined;
  abstract tap(spot: Xy): void;
  abstract drag(from: Xy, by: Xy, holdsFirst: boolean): Promise<void>;

  /** Returns the way to give up. */
  start(readyEvent: string): () => void {
    const timer = setTimeout(() => {
      this.isReady = true;
      emit(this.view, readyEvent);
    }, READY_AFTER_MS);
    return () => clearTimeout(timer);
  }

  get size() {
    return this.app.layout.placeOf(this.view);
  }

  get camera(): MapCamera {
    return (this.moved ??= this.initialCamera());
  }

  get screen() {
    return screenOf(this.camera, this.size);
  }

  all = (type: string): View[] => this.view.queryAll((node) => node.type === type);

  moveTo = (to: MapCamera): Promise<void> =>
    this.app.async(() => {
      this.moved = to;
      this.onMoved();
    })();

  pan([x, y]: Xy): Promise<void> {
    const centre = this.screen.toPosition([this.size.width / 2 - x, this.size.height / 2 - y]);
    return this.moveTo(cameraAt(centre, zoomOf(this.camera)));
  }

  protected markerAt = (spot: Xy): View | undefined =>
    this.markers().findLast(({ box }) => isOn(spot, box))?.marker;

  picture(): MapPicture {
    const { layout } = this.app;
    const strokes = this.strokes().map((each) => ({
      ...each,
      path: each.path.map(this.screen.toXy),
    }));
    const markers = this.markers().flatMap(({ marker, box }) =>
      marker
        .queryAll(({ props }) => props.testID?.startsWith('map-point-'))
        .map((glyph) => {
          const [{ x, y, width, height }, origin] = [layout.placeOf(glyph), layout.placeOf(marker)];
          const middle = [box.x + x - origin.x + width / 2, box.y + y - origin.y + height / 2];
          return [glyph.props.testID.replace('map-point-', ''), middle];
        }),
    );
    return {
      centre: [this.size.width / 2, this.size.height / 2],
      markers: Object.fromEntries(markers),
      hasTrenchAt: (spot) =>
        strokes.some(({ path, widthDp }) => widthDp > 2 && runsThrough(path, spot, 0.1)),
      hasGrid:
        strokes.filter(({ path, widthDp }) => widthDp === 1 && path.length === 2).length >= 6,
    };
  }
}
