import type { Camera, PhotoSource } from '@/actions/photos/inbox';
import { openBlob } from './browserFile';

const JUST_TAKEN_MS = 10 * 60_000;

/** A browser lends a file to the page until it is closed, and keeps no copy. */
const lent = new Map<string, File>();

/** expo-image-picker goes by the file's declared type here, and Windows declares none for HEIC. */
function chooseFiles(source: PhotoSource): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: source === 'camera' ? 'image/*' : 'image/*,.heic,.heif',
    multiple: source === 'library',
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari tells a detached input nothing.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}

export const camera: Camera = {
  // A file input opens the system's own camera, which needs no permission from the page.
  isAllowed: async () => true,
  askPermission: async () => true,
  pick: async (source) =>
    (await chooseFiles(source)).map((file) => {
      const uri = URL.createObjectURL(file);
      lent.set(uri, file);
      // A computer has no camera to open, and offers its files instead.
      const isNew = source === 'camera' && Date.now() - file.lastModified < JUST_TAKEN_MS;
      return { name: file.name, uri, source: isNew ? 'camera' : 'library' };
    }),
  leftBehind: async () => [],
  open({ name, uri }) {
    const file = lent.get(uri);
    if (!file) return undefined;
    function release(): void {
      lent.delete(uri);
      URL.revokeObjectURL(uri);
    }
    return { name, uri, open: async () => openBlob(file), release };
  },
};
