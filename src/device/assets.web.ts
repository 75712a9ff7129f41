import { Asset } from 'expo-asset';
import type { Assets } from '@/storage/Assets';
import type { ByteSource } from '@/storage/Files';
import { assetModules } from './assetModules';
import { openBlob } from './browserFile';

const PARTIAL_CONTENT = 206;

async function fetchRange(uri: string, offset: number, length: number): Promise<Response> {
  const range = `bytes=${offset}-${offset + length - 1}`;
  const response = await fetch(uri, { headers: { range } });
  if (!response.ok) throw new Error(`${uri} answered ${response.status}`);
  return response;
}

/** The offline cache answers a range with the whole file, as a blob that stays on disk. */
async function openUrl(uri: string): Promise<ByteSource> {
  const first = await fetchRange(uri, 0, 1);
  if (first.status !== PARTIAL_CONTENT) return openBlob(await first.blob());

  let whole: ByteSource | undefined;
  return {
    size: Number(first.headers.get('content-range')?.split('/')[1]),
    async read(offset, length) {
      if (!whole) {
        const response = await fetchRange(uri, offset, length);
        if (response.status === PARTIAL_CONTENT)
          return new Uint8Array(await response.arrayBuffer());
        whole = openBlob(await response.blob());
      }
      return whole.read(offset, length);
    },
    close: async () => undefined,
  };
}

export const assets: Assets = {
  async open(name) {
    const module = assetModules[name];
    return module === undefined ? undefined : openUrl(Asset.fromModule(module).uri);
  },
};
