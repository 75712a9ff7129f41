import mapValues from 'lodash/mapValues';
import union from 'lodash/union';
import without from 'lodash/without';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { queue, type Queue } from '@/storage/queue';
import type { Core } from '../Core';
import { readTrench } from '../readTrench';
import { prepareCopies } from './copies';
import { changeWaiting, readInbox, removeWaiting, type Camera, type WaitingPhoto } from './inbox';
import { saveWaitingPhoto, type Outcome } from './saveWaiting';

/** It lives outside any screen, because the one that opened the camera has often gone. */
export interface Saving {
  savingIds: string[];
  /** Waiting photos that need the user: for a point, or with the error that stopped the save. */
  held: { id: string; error?: unknown }[];
  turn: Queue;
}

const savings = new WeakMap<Core, StoreApi<Saving>>();

export function savingOf(core: Core): StoreApi<Saving> {
  const saving =
    savings.get(core) ?? createStore<Saving>(() => ({ savingIds: [], held: [], turn: queue() }));
  savings.set(core, saving);
  return saving;
}

export function askForPoints(core: Core, photos: readonly { id: string }[]): void {
  savingOf(core).setState(({ held }) => ({ held: held.concat(photos.map(({ id }) => ({ id }))) }));
}

/** The user is asked no more for now. The photos stay in the inbox. */
export function putOff(core: Core, ids: readonly string[]): void {
  savingOf(core).setState(({ held }) => ({ held: held.filter(({ id }) => !ids.includes(id)) }));
}

/** The user has gone to place the trench's first point, and is asked again when there is one. */
export function askAtFirstPoint(
  core: Core,
  trenchId: string,
  photos: readonly WaitingPhoto[],
): void {
  putOff(
    core,
    photos.map(({ id }) => id),
  );
  const stop = core.state.subscribe(({ trenches }) => {
    if (!trenches.get(trenchId)?.records.points.length) return;
    stop();
    askForPoints(core, photos);
  });
}

export async function moveWaiting(
  core: Core,
  photos: readonly WaitingPhoto[],
  trenchId: string,
): Promise<void> {
  await readTrench(core, trenchId);
  const target = { trenchId, pointId: undefined };
  await changeWaiting(core, Object.fromEntries(photos.map(({ id }) => [id, target])));
}

export function throwAway(core: Core, camera: Camera, ids: readonly string[]): Promise<void> {
  putOff(core, ids);
  return savingOf(core)
    .getState()
    .turn(async () => {
      for (const id of ids) await removeWaiting(core, camera, id);
    });
}

/** Saves these photos of the inbox one at a time, and holds up those that need the user. */
export function saveWaiting(
  core: Core,
  camera: Camera,
  ids: readonly string[],
): Promise<Outcome[]> {
  const saving = savingOf(core);
  saving.setState(({ savingIds }) => ({ savingIds: union(savingIds, ids) }));
  return saving.getState().turn(async () => {
    const outcomes: Outcome[] = [];
    const newlyHeld: Saving['held'] = [];
    for (const id of ids) {
      const waiting = readInbox(core).waiting.find((photo) => photo.id === id);
      const outcome = waiting && (await saveWaitingPhoto(core, camera, waiting));
      if (outcome) outcomes.push(outcome);
      if (outcome?.kind === 'needsPoint') newlyHeld.push({ id });
      if (outcome?.kind === 'failed') newlyHeld.push({ id, error: outcome.error });
      saving.setState(({ savingIds }) => ({ savingIds: without(savingIds, id) }));
    }
    putOff(core, ids);
    saving.setState(({ held }) => ({ held: held.concat(newlyHeld) }));
    for (const outcome of outcomes) {
      if (outcome.kind === 'saved') void prepareCopies(core, outcome.photo);
    }
    return outcomes;
  });
}

/** `pointIds` goes by the photos' ids. */
export async function saveAtPoints(
  core: Core,
  camera: Camera,
  pointIds: Record<string, string>,
): Promise<Outcome[]> {
  const ids = Object.keys(pointIds);
  const targets = mapValues(pointIds, (pointId) => ({ pointId }));
  putOff(core, ids);
  // A disk that refuses this refuses the saves too, and they say so.
  await changeWaiting(core, targets).catch(() => undefined);
  return saveWaiting(core, camera, ids);
}
