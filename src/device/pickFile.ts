import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '@/storage/Files';
import type { Progress } from '@/trench/Progress';
import { files } from './files';
import { fileAt, openUri } from './nativeFile';
import { newId } from './newId';

/** Android's providers of files that lie on the device, which can be read in place. */
const ON_DEVICE = /^content:\/\/com\.android\.(externalstorage|providers\.(downloads|media))\./;
const POLL_MS = 200;

/**
 * Any other provider may download the file as it is opened, which holds up the caller's thread, or
 * give a pipe, whose size reads as 0. `copy` copes with both, on a thread of its own.
 */
function fetchedFirst({ name, uri, size }: DocumentPickerAsset): PickedFile {
  const path = `outbox/picked/${newId()}`;
  let copying: Promise<unknown> | undefined;
  async function copy(): Promise<true> {
    // Made through `files`, so that the sweep knows it to be new.
    await (await files.create(path)).close();
    await new File(uri).copy(fileAt(path), { overwrite: true });
    return true;
  }
  return {
    name,
    uri,
    async open(progress?: Progress) {
      copying ??= copy();
      while (!(await Promise.race([copying, new Promise((wake) => setTimeout(wake, POLL_MS))]))) {
        await progress?.(size ? Math.min(1, fileAt(path).size / size) : 0);
      }
      return openUri(fileAt(path).uri);
    },
    release() {
      // A copy cannot be stopped, so one that was cancelled goes when it ends.
      void copying?.finally(() => files.remove(path)).catch(() => undefined);
      copying = undefined;
    },
  };
}

/** Nothing when the user backs out. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | undefined> {
  // Android's picker would make its copy on the main thread.
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false });
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  const { name, uri } = asset;
  if (uri.startsWith('content:') && !ON_DEVICE.test(uri)) return fetchedFirst(asset);
  return {
    name,
    uri,
    open: async () => openUri(uri),
    release() {
      // iOS always hands over a copy, in the app's tmp folder. Android's address is the original.
      if (!/^file:.*\/tmp\/[^/]+-Inbox\//.test(uri)) return;
      const copy = new File(uri);
      if (copy.exists) copy.delete();
    },
  };
}
