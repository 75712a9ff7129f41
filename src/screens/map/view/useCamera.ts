import debounce from 'lodash/debounce';
import { useEffect, useMemo, useRef, useState } from 'react';
import { readPreference, savePreference, type Preference } from '@/actions/preferences';
import { WORKING_METRES_PER_DP } from '@/map/camera';
import type { MapCamera, MapViewProps } from '@/map/MapViewProps';
import { distanceM } from '@/trench/geometry';
import { useCore } from '../../shared/useCore';
import type { Editor } from '../useEditor';
import { openingView } from './openingView';

const lastViewPreference: Preference<MapCamera | undefined> = {
  key: 'lastView',
  fallback: undefined,
};
const REST_MS = 500;

interface FollowedCamera extends Required<Pick<MapViewProps, 'start' | 'onCamera'>> {
  camera: MapCamera | undefined;
}

/** Opens the map in the right place, follows it, and remembers where it was left. */
export function useCamera(editor: Editor): FollowedCamera {
  const { map, gps } = editor;
  const core = useCore();
  const [opening] = useState(() => openingView(editor, readPreference(core, lastViewPreference)));
  const [camera, setCamera] = useState<MapCamera>();
  const untouched = useRef<MapCamera | 'left'>(undefined);

  const remember = useMemo(() => {
    // The view is a convenience, and no reason to interrupt when the disk is full.
    const save = (view: MapCamera): unknown =>
      savePreference(core, lastViewPreference, view).catch(() => undefined);
    return debounce(save, REST_MS);
  }, [core]);

  // An empty trench goes to the first position that comes, unless the user has moved the map.
  const fix = gps.status.kind === 'fix' ? gps.status.fix : undefined;
  useEffect(() => {
    if (!opening.awaitsPosition || !camera || untouched.current === 'left') return;
    untouched.current ??= camera;
    const movedDp = distanceM(untouched.current.centre, camera.centre) / camera.metresPerDp;
    if (movedDp > 2 || fix) untouched.current = 'left';
    if (movedDp <= 2 && fix) map?.centreOn(fix, WORKING_METRES_PER_DP);
  }, [opening, camera, fix, map]);

  function onCamera(view: MapCamera): void {
    setCamera(view);
    remember(view);
  }

  return { start: opening.start, camera, onCamera };
}
