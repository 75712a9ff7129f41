import type { Core } from '../Core';
import { listTrenches, readTrench } from '../readTrench';
import {
  changeInbox,
  readInbox,
  storedInbox,
  type Camera,
  type Capture,
  type Original,
  type PhotoSource,
  type PhotoTarget,
  type WaitingPhoto,
} from './inbox';
import { askForPoints } from './saving';

/**
 * Ends the capture, and gives the ids of its photos. Should the disk refuse this write, the save
 * that follows says so, and a restart finds the originals left behind.
 */
async function receive(
  core: Core,
  captureId: string | undefined,
  originals: readonly Original[],
  known: Omit<WaitingPhoto, 'id'>,
): Promise<string[]> {
  const received = originals.map((original) => ({ ...known, id: core.newId(), original }));
  await changeInbox(core, ({ openCapture, waiting }) => ({
    openCapture: openCapture?.id === captureId ? undefined : openCapture,
    waiting: waiting.concat(received),
  })).catch(() => undefined);
  return received.map(({ id }) => id);
}

/**
 * Opens the camera or the library, and gives the ids of what it put in the inbox. The target is on
 * disk first, because the system may stop the app to give the camera its memory.
 */
export async function capturePhotos(
  core: Core,
  camera: Camera,
  source: PhotoSource,
  target: PhotoTarget,
): Promise<string[]> {
  const capture: Capture = { ...target, source, id: core.newId(), openedAt: core.now() };
  const end = (originals: Original[]): Promise<string[]> =>
    receive(core, capture.id, originals, { ...target, takenAt: core.now() });
  try {
    await changeInbox(core, () => ({ openCapture: capture })).catch((error: unknown) => {
      // With an earlier capture still on disk, a restart would send this photo to that one's point.
      if (storedInbox(core).openCapture) throw error;
    });
    return await end((await camera.pick(source)).map((original) => ({ source, ...original })));
  } catch (error) {
    await end([]);
    throw error;
  }
}

/**
 * At start: takes in every original that no entry names, and deletes none. Gives the target of a
 * stopped capture whose photo is lost.
 */
export async function recoverCapture(core: Core, camera: Camera): Promise<PhotoTarget | undefined> {
  const { openCapture, waiting } = readInbox(core);
  const originals = await camera.leftBehind(waiting.flatMap(({ original }) => original ?? []));
  if (openCapture) {
    const { id, trenchId, source, openedAt = core.now() } = openCapture;
    // The camera takes one picture at a time, so of several nobody knows which is this one.
    const pointId =
      source === 'library' || originals.length === 1 ? openCapture.pointId : undefined;
    const taken = originals.map((original) => ({ ...original, source }));
    await receive(core, id, taken, { trenchId, pointId, takenAt: openedAt });
    return source === 'camera' && originals.length === 0 ? openCapture : undefined;
  }
  const [latest] = originals.length > 0 ? await listTrenches(core, { limit: 1 }) : [];
  if (latest) {
    const guess = { trenchId: latest.trench.id, takenAt: core.now(), found: true };
    await receive(core, undefined, originals, guess);
  }
  return undefined;
}

/** Makes waiting photos of clean pictures that have lost their records, and asks for their points. */
export async function adoptPhotos(
  core: Core,
  trenchId: string,
  paths: readonly string[],
): Promise<void> {
  const known = { trenchId, takenAt: core.now(), undated: true };
  const adopted = paths.map((cleanPath) => ({ ...known, id: core.newId(), cleanPath }));
  await changeInbox(core, ({ waiting }) => ({ waiting: waiting.concat(adopted) }));
  await readTrench(core, trenchId);
  askForPoints(core, adopted);
}
