import debounce from 'lodash/debounce';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { readPreference, savePreference } from '@/actions/preferences';
import { WORKING_METRES_PER_DP } from '@/map/camera';
import type { MapCamera, MapViewProps } from '@/map/MapViewProps';
import { distanceM } from '@/trench/geometry';
import { currentFix, useFix } from '../../shared/gps/useGps';
import { useCore } from '../../shared/state/useCore';
import type { Editor } from '../useEditor';
import { isFarOut } from './bringIntoView';
import { lastViewPreference, openingView, type LastView } from './openingView';

const REST_MS = 500;
const SAME_SITE_M = 500;

interface FollowedCamera extends Pick<MapViewProps, 'start'> {
  /** Absent until the map has been laid out. */
  camera: MapCamera | undefined;
  /** Set while nothing says that the map is at this trench: the other one whose site it shows. */
  guess: { trenchName: string | undefined } | undefined;
}

/** Opens the map in the right place, follows it, and remembers where it was left. */
export function useMapCamera(editor: Editor): FollowedCamera {
  const { map, records, task } = editor;
  const { id, name } = records.trench;
  const core = useCore();
  const [lastView] = useState(() => readPreference(core, lastViewPreference));
  const [opening] = useState(() => openingView(editor, lastView, currentFix()));
  const camera = useStore(map.viewport, (viewport) => viewport.size && viewport.camera);
  const untouched = useRef<MapCamera | 'left'>(undefined);

  // The view is a convenience, and no reason to interrupt when the disk is full.
  const [remember] = useState(() =>
    debounce(
      (view: LastView) => savePreference(core, lastViewPreference, view).catch(() => undefined),
      REST_MS,
    ),
  );
  useEffect(() => () => void remember.flush(), [remember]);

  // An empty trench goes to the first position that comes, unless the user has moved the map.
  const fix = useFix();
  useEffect(() => {
    if (!opening.awaitsPosition || !camera || untouched.current === 'left') return;
    untouched.current = untouched.current ?? camera;
    const movedDp = distanceM(untouched.current.centre, camera.centre) / camera.metresPerDp;
    // The view of all Norway shifts by itself as the map is laid out.
    const isMoved = movedDp > 2 && !isFarOut(camera);
    if (isMoved || fix) untouched.current = 'left';
    if (!isMoved && fix) map.centreOn(fix, WORKING_METRES_PER_DP);
  }, [opening, camera, fix, map]);

  const isEmpty = records.points.length + records.areas.length === 0;
  const isGuess = opening.awaitsPosition && isEmpty && !fix && task?.kind !== 'house';
  const stays = camera && lastView && distanceM(camera.centre, lastView.centre) < SAME_SITE_M;
  const other = stays && lastView.trench?.id !== id ? lastView.trench : undefined;
  const shownId = isGuess ? other?.id : id;
  const shownName = isGuess ? other?.name : name;
  useEffect(() => {
    const trench = shownId && shownName ? { id: shownId, name: shownName } : undefined;
    if (camera) void remember({ ...camera, trench });
  }, [camera, remember, shownId, shownName]);

  return {
    start: opening.start,
    camera,
    guess: isGuess && lastView ? { trenchName: other?.name } : undefined,
  };
}
