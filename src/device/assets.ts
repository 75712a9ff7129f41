import { Asset } from 'expo-asset';
import type { Assets } from '@/storage/Assets';
import { assetModules } from './assetModules';
import { openUri } from './nativeFile';

export const assets: Assets = {
  async open(name) {
    const module = assetModules[name];
    if (module === undefined) return undefined;
    const asset = Asset.fromModule(module);
    // In an Android release a picture counts as downloaded, but has only its resource's name.
    asset.downloaded &&= asset.localUri!.includes(':');
    // Nothing is downloaded in a release. iOS gives the file's place in the app. Android cannot
    // seek in a resource, so it copies it to the cache off the main thread, and copies it again
    // only if that copy's checksum is wrong.
    const { localUri } = await asset.downloadAsync();
    return openUri(localUri!);
  },
};
