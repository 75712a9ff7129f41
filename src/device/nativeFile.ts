import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ByteSource } from '@/storage/Files';

export const appFolder = (): Directory => new Directory(Paths.document, 'trenches');

export const fileAt = (path: string): File => new File(appFolder(), path);

/** Takes `file://` addresses, and Android's `content://` ones for files on the device. */
export function openUri(uri: string): ByteSource {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    size: handle.size ?? 0,
    // The handle has one position, so nothing may come between the seek and the read.
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytesSync(length);
    },
    close: async () => handle.close(),
  };
}
