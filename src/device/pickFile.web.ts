import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/storage/Files';
import { openBlob } from './browserFile';

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const [{ file, uri } = { file: undefined, uri: '' }] = assets ?? [];
  if (!file) return undefined;
  return {
    name: file.name,
    uri,
    open: async () => openBlob(file),
    release: () => URL.revokeObjectURL(uri),
  };
}
