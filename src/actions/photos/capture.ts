import type { Camera, Original, PhotoSource } from './Camera';
import type { Core } from '../Core';
import {
  changeInbox,
  INBOX_FOLDER,
  inboxPath,
  readInbox,
  type Capture,
  type PhotoTarget,
} from './inbox';

async function receive(core: Core, capture: Capture, originals: Original[]): Promise<string[]> {
  const place = { trenchId: capture.trenchId, pointId: capture.pointId, takenAt: core.now() };
  const received = originals.map((original) => ({ ...place, id: core.newId(), original }));
  await changeInbox(core, ({ openCapture, waiting }) => ({
    openCapture: openCapture?.id === capture.id ? undefined : openCapture,
    waiting: waiting.concat(received),
  }));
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
  const capture = { ...target, source, id: core.newId() };
  await changeInbox(core, () => ({ openCapture: capture }));
  const originals = await camera.pick(source).catch(async (error: unknown) => {
    await receive(core, capture, []);
    throw error;
  });
  return receive(core, capture, originals);
}

async function removeLeftovers(core: Core, camera: Camera): Promise<void> {
  const paths = await core.files.list(INBOX_FOLDER);
  const { waiting } = readInbox(core);
  camera.removeAllBut(waiting.flatMap(({ original }) => original ?? []));
  const kept = new Set(waiting.map(inboxPath));
  for (const path of paths) if (!kept.has(path)) await core.files.remove(path);
}

/** At start: takes in what a stopped capture made. Gives its target if that photo is lost. */
export async function recoverCapture(core: Core, camera: Camera): Promise<PhotoTarget | undefined> {
  const { openCapture } = readInbox(core);
  const originals = openCapture ? await camera.recover().catch(() => []) : [];
  if (openCapture) await receive(core, openCapture, originals);
  await removeLeftovers(core, camera).catch(() => undefined);
  return openCapture?.source === 'camera' && originals.length === 0 ? openCapture : undefined;
}
