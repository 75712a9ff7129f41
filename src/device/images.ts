import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Undecodable, type Images } from '@/storage/Images';
import { fileUri } from './files';

async function takeBytes(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export const images: Images = {
  async toJpeg(source, { maxEdgePx, quality }) {
    const uri = typeof source === 'string' ? await fileUri(source) : source.uri;
    // With bounds, both platforms shrink while they decode and never hold the full picture.
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx });
    const image = await context
      .renderAsync()
      .catch(() => Promise.reject(new Undecodable()))
      .finally(() => context.release());
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
    return takeBytes(saved.uri);
  },
};
