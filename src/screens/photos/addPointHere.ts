import type { Core } from '@/actions/Core';
import { addNextPoint } from '@/actions/nextPoint';
import type { Fix } from '@/device/location/gpsStatus';
import type { TrenchRecords } from '@/trench/records';
import type { Point } from '@/trench/schema';

export function addPointHere(core: Core, records: TrenchRecords, fix: Fix): Promise<Point> {
  return addNextPoint(core, records.trench.id, { ...fix, source: 'gps' });
}
