import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import { cameraAt } from '@/map/camera';
import type { Xy } from '../../Driver';
import type { AppProcess } from '../AppProcess';
import { flat, viewsIn, type View } from '../layout/Layout';
import { emit, type NativeSide } from './hostViews';
import { isOn, NativeMap, runsThrough } from './NativeMap';

const fromLatLng = ({ latitude: lat, longitude: lon }) => ({ lat, lon });
const toLatLng = ({ lat: latitude, lon: longitude }) => ({ latitude, longitude });

/** AIRMapManager and AIRMapMarker. */
class MapKit extends NativeMap {
  /** Where each marker and the camera were as the marker was made. */
  readonly born = new WeakMap<View, string>();
  stateOf = (marker: View) => JSON.stringify([marker.props.coordinate, this.camera]);

  /** With next to no height in the region, its width sets the scale. */
  cameraOf(region) {
    const zoom = Math.log2((360 / 512 / region.longitudeDelta) * this.size.width);
    return cameraAt(fromLatLng(region), zoom);
  }

  protected initialCamera = () => this.cameraOf(this.view.props.initialRegion);

  protected onMoved() {
    for (const name of ['onRegionChange', 'onRegionChangeComplete'])
      emit(this.view, name, { region: toLatLng(this.camera.centre) });
  }

  protected strokes() {
    return this.all('AIRMapPolyline').map(({ props }) => ({
      path: props.coordinates.map(fromLatLng),
      widthDp: props.strokeWidth,
    }));
  }

  /** `reactSetFrame` lifts a marker by half its height, until MapKit has cause to place it again. */
  protected markers() {
    return this.all('RNMapsMarker').map((marker) => {
      const { width, height } = this.app.layout.placeOf(viewsIn(marker)[0]!);
      const [x, y] = this.screen.toXy(fromLatLng(marker.props.coordinate));
      const liftDp = this.born.get(marker) === this.stateOf(marker) ? height / 2 : 0;
      return { marker, box: { x: x - width / 2, y: y - height / 2 - liftDp, width, height } };
    });
  }

  underlay() {
    const [image] = this.view.parent!.queryAll(({ type }) => type === 'Image');
    if (!image) return undefined;
    const { x, y, width, height } = this.app.layout.frameOf(image)!;
    const [a, b, , , c, d, , , , , , , e, f] = flat(image.props.style).transform[0].matrix;
    const corners = [
      [-1, -1],
      [1, -1],
      [-1, 1],
    ].map(([across, down]): Xy => {
      const [u, v] = [(across! * width) / 2, (down! * height) / 2];
      return [x + width / 2 + a * u + c * v + e, y + height / 2 + b * u + d * v + f];
    });
    return { uri: image.props.source.uri, corners };
  }

  /** `handleMapTap` tells each polygon under the finger, the nearest line, and then the map. */
  tap(spot: Xy) {
    const coordinate = toLatLng(this.screen.toPosition([...spot]));
    const pathOf = ({ props }: View) => props.coordinates.map(fromLatLng).map(this.screen.toXy);
    const { marker, box } = this.markers().findLast((each) => isOn(spot, each.box)) ?? {};
    const finger = box && { locationX: spot[0] - box.x, locationY: spot[1] - box.y };
    if (marker) emit(viewsIn(marker)[0]!, 'onTouchStart', finger);
    if (marker)
      emit(marker, 'onPress', { action: 'marker-press', coordinate: marker.props.coordinate });
    for (const polygon of this.all('RNMapsPolygon')) {
      const ring = [...pathOf(polygon), pathOf(polygon)[0]];
      if (booleanPointInPolygon([...spot], { type: 'Polygon', coordinates: [ring] }))
        emit(polygon, 'onPress', { action: 'polygon-press', coordinate });
    }
    const line = this.all('AIRMapPolyline').find(
      (each) => each.props.onPress && runsThrough(pathOf(each), spot, 10),
    );
    if (line) emit(line, 'onPress', { action: 'polyline-press', coordinate });
    emit(this.view, 'onPress', { action: 'press', coordinate });
  }

  async drag(from: Xy, by: Xy, holdsFirst: boolean) {
    const marker = this.markerAt(from);
    if (!holdsFirst || !marker?.props.draggable) return this.pan(by);
    const [x, y] = this.screen.toXy(fromLatLng(marker.props.coordinate));
    emit(marker, 'onDragEnd', {
      coordinate: toLatLng(this.screen.toPosition([x + by[0], y + by[1]])),
    });
  }
}

/** The native half of react-native-maps. */
export function mapKit(app: AppProcess): NativeSide {
  const mapOf = (view: View) => NativeMap.of.get(view) as MapKit;
  return {
    views: {
      RNMapsMapView: (view) => new MapKit(app, view).start('onMapReady'),
      RNMapsMarker(marker) {
        const map = mapOf(marker.parent!);
        map.born.set(marker, map.stateOf(marker));
      },
    },
    commands: {
      animateToRegion: (view, json) =>
        void mapOf(view).moveTo(mapOf(view).cameraOf(JSON.parse(json))),
    },
    turboModules: {
      RNMapsAirModule: {
        getCoordinateForPoint: app.async((view: View, { x, y }) =>
          toLatLng(mapOf(view).screen.toPosition([x, y])),
        ),
      },
    },
  };
}
