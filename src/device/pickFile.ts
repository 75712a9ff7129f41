import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '@/storage/Files';
import { openUri } from './nativeFile';

/** Nothing when the user backs out. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false });
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  const { name, uri } = asset;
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
