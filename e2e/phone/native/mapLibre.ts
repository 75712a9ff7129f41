import { setTimeout as wait } from 'node:timers/promises';
import { cameraAt, zoomOf } from '@/map/camera';
import type { Xy } from '../../Driver';
import type { AppProcess } from '../AppProcess';
import { viewsIn, type View } from '../layout/Layout';
import { emit, type NativeSide } from './hostViews';
import { NativeMap } from './NativeMap';

const fromLngLat = ([lon, lat]: number[]) => ({ lat: lat!, lon: lon! });
const toLngLat = ({ lat, lon }) => [lon, lat];
const cameraOf = ({ center, zoom }) => cameraAt(fromLngLat(center), zoom);

/** MLRNMapView and MLRNPointAnnotation. */
class MapLibre extends NativeMap {
  /** The one that was made last lies on top. */
  readonly annotations = new Set<View>();

  protected initialCamera = () => cameraOf(this.all('MLRNCamera')[0]!.props.initialViewState);

  protected onMoved() {
    for (const name of ['onRegionIsChanging', 'onRegionDidChange']) emit(this.view, name, {});
  }

  /** A feature is drawn only where a line layer's filter lets it through. */
  protected strokes() {
    return this.all('MLRNGeoJSONSource').flatMap((source) => {
      const lineLayers = viewsIn(source).filter(({ props }) => props.layerType === 'line');
      return JSON.parse(source.props.data)
        .features.filter(({ properties }) =>
          lineLayers.some(({ props: { filter } }) => properties[filter[1][1]] === filter[2]),
        )
        .flatMap(({ properties: { widthDp }, geometry }) =>
          geometry.coordinates.map((line) => ({ path: line.map(fromLngLat), widthDp })),
        );
    });
  }

  protected markers() {
    return [...this.annotations].map((marker) => {
      const { lngLat, anchor, offset = { x: 0, y: 0 } } = marker.props;
      const { width, height } = this.app.layout.placeOf(viewsIn(marker)[0]!);
      const [x, y] = this.screen.toXy(fromLngLat(lngLat));
      const corner = { x: x - width * anchor.x + offset.x, y: y - height * anchor.y + offset.y };
      return { marker, box: { ...corner, width, height } };
    });
  }

  underlay() {
    const [source] = this.all('MLRNImageSource');
    if (!source) return undefined;
    const corners = [0, 1, 3].map((i) => this.screen.toXy(fromLngLat(source.props.coordinates[i])));
    return { uri: source.props.url, corners };
  }

  private pressAt = (point: Xy) => ({
    lngLat: toLngLat(this.screen.toPosition([...point])),
    point,
  });

  /** An annotation takes the tap from the map, and gives its own position. */
  tap(spot: Xy) {
    emit(this.view, 'onTouchStart', { locationX: spot[0], locationY: spot[1] });
    emit(this.view, 'onTouchEnd', {});
    const marker = this.markerAt(spot);
    if (marker) emit(marker, 'onPress', { id: marker.props.id, lngLat: marker.props.lngLat });
    else emit(this.view, 'onPress', this.pressAt(spot));
  }

  /** A draggable annotation follows the first move of a finger on it. */
  async drag(from: Xy, by: Xy, holdsFirst: boolean) {
    emit(this.view, 'onTouchStart', { locationX: from[0], locationY: from[1] });
    if (holdsFirst) {
      emit(this.view, 'onLongPress', this.pressAt(from));
      await wait(200);
    }
    const marker = this.markerAt(from);
    if (marker?.props.draggable) {
      const [x, y] = this.screen.toXy(fromLngLat(marker.props.lngLat));
      emit(marker, 'onDragEnd', { id: marker.props.id, ...this.pressAt([x + by[0], y + by[1]]) });
    } else await this.pan(by);
    emit(this.view, 'onTouchEnd', {});
  }
}

/** The native half of @maplibre/maplibre-react-native. */
export function mapLibre(app: AppProcess): NativeSide {
  const mapOf = (view: View) => (NativeMap.of.get(view) ?? new MapLibre(app, view)) as MapLibre;
  return {
    views: {
      MLRNAndroidTextureMapView: (view) => mapOf(view).start('onDidFinishLoadingStyle'),
      MLRNPointAnnotation(annotation) {
        const { annotations } = mapOf(annotation.parent!);
        annotations.add(annotation);
        return () => void annotations.delete(annotation);
      },
    },
    commands: {},
    turboModules: {
      MLRNLogModule: { onLog: () => ({ remove() {} }) },
      MLRNCameraModule: {
        setStop: (camera: View, stop) => mapOf(camera.parent!).moveTo(cameraOf(stop)),
      },
      MLRNMapViewModule: {
        getViewState: app.async((view: View) => {
          const { camera } = mapOf(view);
          return { center: toLngLat(camera.centre), zoom: zoomOf(camera) };
        }),
        unproject: app.async((view: View, point) => toLngLat(mapOf(view).screen.toPosition(point))),
      },
    },
  };
}
