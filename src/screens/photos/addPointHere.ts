import type { Core } from '@/actions/Core';
import { addPoint } from '@/actions/points';
import { readPreference, savePreference } from '@/actions/preferences';
import type { Fix } from '@/device/location/gpsStatus';
import type { TrenchRecords } from '@/trench/records';
import type { Point } from '@/trench/schema';
import { editorPreference } from '../map/state/EditorState';
import { activeSlot, slotsAfter } from '../map/state/slots';

/** Puts the point where the map's next one would go, so that a branch under way goes on. */
export async function addPointHere(core: Core, records: TrenchRecords, fix: Fix): Promise<Point> {
  const preference = editorPreference(records.trench.id);
  const editor = readPreference(core, preference);
  const slot = activeSlot(records, editor.slots);
  const point = await addPoint(core, records.trench.id, slot, { ...fix, source: 'gps' });
  const slots = slotsAfter(editor.slots, slot, point);
  await savePreference(core, preference, { ...editor, slots }).catch(() => undefined);
  return point;
}
