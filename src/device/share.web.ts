import { blobAt } from './browserFile';
import type { ShareAs, ShareResult } from './share';

/** In a browser, sharing is a download. */
export async function shareFile(path: string, { fileName, mimeType }: ShareAs): Promise<void> {
  const blob = await blobAt(path);
  const link = document.createElement('a');
  // Never revoked: the download may begin late, and the address holds no memory.
  link.href = URL.createObjectURL(blob.slice(0, blob.size, mimeType));
  link.download = fileName;
  link.click();
}

export const shareAndTell = (path: string, shareAs: ShareAs): Promise<ShareResult> =>
  shareFile(path, shareAs).then(() => 'sent');
