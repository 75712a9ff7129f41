import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { platform, type World } from '../World';

export const DOCUMENTS_PROVIDER = 'content://com.android.externalstorage.documents/document/';

/** The file that an address means to the platform. */
export function pathOf(world: World, uri: string): string {
  if (platform === 'android' && uri.startsWith(DOCUMENTS_PROVIDER)) {
    return path.join(world.root, 'others', decodeURIComponent(uri.split('%3A')[1]!));
  }
  // Android hands each address to java.net.URI, which is stricter than a URL.
  if (platform === 'android' && /[\s[\]{}|^`"<>\\]/.test(uri)) {
    throw new Error(`java.lang.IllegalArgumentException: Illegal character in path: ${uri}`);
  }
  return fileURLToPath(uri);
}
