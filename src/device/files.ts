import { Directory, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { Files } from '@/storage/Files';
import { trackingNewFiles } from '@/storage/trackingNewFiles';
import { appFolder, fileAt, openUri } from './nativeFile';

const folderAt = (path: string): Directory => new Directory(appFolder(), path);

/** Far above a photo. A larger file is an attachment, whose original its owner still has. */
const MOST_FLUSHED_BYTES = 32_000_000;

/** A handle cannot be flushed, but Foundation's `Data.write` of a whole file ends in `fsync`. */
async function writeAgainWhole(path: string): Promise<void> {
  const file = fileAt(path);
  if ((file.size ?? 0) <= MOST_FLUSHED_BYTES) await file.write(await file.bytes());
}

export const files: Files = trackingNewFiles({
  async create(path) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  flush: Platform.OS === 'ios' ? writeAgainWhole : undefined,
  async open(path) {
    const file = fileAt(path);
    return file.exists ? openUri(file.uri) : undefined;
  },
  async list(path) {
    const folder = folderAt(path);
    if (!folder.exists) return [];
    // `list` would make a native object for each of thousands of photos.
    const names = folder.listAsRecords().map(({ uri }) => uri.split('/').filter(Boolean).pop()!);
    return names.map((name) => `${path}/${decodeURIComponent(name)}`);
  },
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(appFolder(), path));
    if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
  },
  // On iOS `Paths.availableDiskSpace` leaves out what the system would purge to make room.
  freeBytes: getFreeDiskStorageAsync,
  sha256: (path) => fileAt(path).digest('SHA-256'),
});

/** An address that views can show a stored file from. Pass it to `releaseUri` when done. */
export async function fileUri(path: string): Promise<string> {
  return fileAt(path).uri;
}

export function releaseUri(_uri: string): void {}
