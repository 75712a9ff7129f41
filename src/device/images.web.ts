import type { PickedFile } from '@/storage/Files';
import { Undecodable, type Images } from '@/storage/Images';
import { readFile } from '@/storage/storeFile';
import { files } from './files';

async function blobOf(source: PickedFile | string): Promise<Blob> {
  if (typeof source !== 'string') return (await fetch(source.uri)).blob();
  return new Blob([(await readFile(files, source)) as Uint8Array<ArrayBuffer>]);
}

/** Loading an image gives its upright size without decoding it. */
function uprightSize(blob: Blob): Promise<{ width: number; height: number }> {
  const image = new Image();
  image.src = URL.createObjectURL(blob);
  return new Promise<HTMLImageElement>((resolve, reject) => {
    image.onload = () => resolve(image);
    image.onerror = reject;
  }).finally(() => URL.revokeObjectURL(image.src));
}

/** Decoding a blob, and shrinking it on the way, happens off the main thread. */
async function decode(blob: Blob, maxEdgePx: number): Promise<ImageBitmap> {
  const { width, height } = await uprightSize(blob);
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return createImageBitmap(blob, {
    resizeWidth: Math.max(1, Math.round(width * scale)),
    resizeHeight: Math.max(1, Math.round(height * scale)),
    resizeQuality: 'high',
  });
}

export const images: Images = {
  async toJpeg(source, { maxEdgePx, quality }) {
    const bitmap = await decode(await blobOf(source), maxEdgePx).catch(() => {
      throw new Undecodable();
    });
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    // This keeps the canvas in memory. Reading it back from the GPU would freeze the screen.
    const context = canvas.getContext('2d', { colorSpace: 'srgb', willReadFrequently: true })!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(bitmap, 0, 0);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await jpeg.arrayBuffer());
  },
};
