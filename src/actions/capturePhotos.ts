import type { Camera, Original, PhotoSource } from './Camera';
import type { Core } from './Core';
import {
  changeInbox,
  INBOX_FOLDER,
  inboxPath,
  readInbox,
  type Capture,
  type PhotoTarget,
} from './photoInbox';

function receive(core: Core, capture: Capture, originals: Original[]): Promise<void> {
  const { trenchId, pointId } = capture;
  const takenAt = core.now();
  return changeInbox(core, ({ openCapture, waiting }) => ({
    openCapture: openCapture?.id === capture.id ? undefined : openCapture,
    waiting: waiting.concat(
      originals.map((original) => ({ id: core.newId(), trenchId, pointId, takenAt, original })),
    ),
  }));
}

/**
 * Opens the camera or the library, and puts what comes back in the inbox. The target is on disk
 * first, because the system may stop the app to give the camera its memory.
 */
export async function capturePhotos(
  core: Core,
  camera: Camera,
  source: PhotoSource,
  target: PhotoTarget,
): Promise<number> {
  const capture = { ...target, source, id: core.newId() };
  await changeInbox(core, () => ({ openCapture: capture }));
  let originals: Original[] = [];
  try {
    originals = await camera.pick(source);
  } finally {
    await receive(core, capture, originals);
  }
  return originals.length;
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
