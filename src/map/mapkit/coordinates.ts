import type { LatLng, Region } from 'react-native-maps';
import type { Position } from '@/trench/schema';
import { screenOf, type Size } from '../camera';
import type { MapCamera } from '../MapViewProps';

export const latLngOf = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });
export const positionOf = ({ latitude, longitude }: LatLng): Position => ({
  lat: latitude,
  lon: longitude,
});

/** MapKit fits the whole region in, so with next to no height the width alone sets the scale. */
export function regionOf(camera: MapCamera, size: Size): Region {
  const { toPosition } = screenOf(camera, size);
  const longitudeDelta = toPosition([size.width, 0]).lon - toPosition([0, 0]).lon;
  return { ...latLngOf(camera.centre), longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}
