import proj4 from 'proj4';
import type { Offset } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import type { UtmZone } from './utmZone';

/**
 * Easting and northing in the zone. EUREF89 is taken as WGS 84, as PROJ does by default: they have
 * drifted under a metre apart, far less than a phone's error.
 */
export function utmProjection({ number, south }: UtmZone): (position: Position) => Offset {
  const { forward } = proj4(`+proj=utm +zone=${number}${south ? ' +south' : ''} +datum=WGS84`);
  return ({ lat, lon }) => {
    const [eastM, northM] = forward<[number, number]>([lon, lat]);
    return { eastM, northM };
  };
}
