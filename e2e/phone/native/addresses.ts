import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { platform, type World } from '../World';

/** Android's providers of documents: the device's own storage, and a cloud drive that streams. */
export const providers = {
  device: 'content://com.android.externalstorage.documents/document/',
  cloud: 'content://com.example.drive.documents/document/',
};

/** The file that an address means to the platform. */
export function pathOf(world: World, uri: string): string {
  if (platform === 'android' && Object.values(providers).some((start) => uri.startsWith(start))) {
    return path.join(world.root, 'others', decodeURIComponent(uri.split('%3A')[1]!));
  }
  // Android hands each address to java.net.URI, which is stricter than a URL.
  if (platform === 'android' && /[\s[\]{}|^`"<>\\]/.test(uri)) {
    throw new Error(`java.lang.IllegalArgumentException: Illegal character in path: ${uri}`);
  }
  return fileURLToPath(uri);
}
