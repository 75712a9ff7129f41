import { planeAt } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import { cameraJpeg } from '../../testing/pictures';
import { oslo } from '../../testing/seededTrench';
import type { NamedFile } from '../Driver';

/** So many metres from where the phone begins. */
export const spot = (eastM: number, northM: number): Position =>
  planeAt(oslo).toPosition({ eastM, northM });

/** With the camera's make and a position in its EXIF. */
export const photoFromCamera = async (): Promise<NamedFile> => ({
  name: 'IMG_0001.jpg',
  bytes: await cameraJpeg({ orientation: 6 }),
});
