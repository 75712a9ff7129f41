import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import once from 'lodash/once';
import uniqueId from 'lodash/uniqueId';
import { Platform } from 'react-native';
import { Undecodable, type Images, type JpegOptions } from '@/storage/Images';
import { fillFile } from '@/storage/storeFile';
import { files, fileUri } from './files';

/** A copy this small shows whether a picture is transparent, before all of it is gone through. */
const SAMPLE_PX = 256;

const clearLeftovers = once(() => {
  const folder = new Directory(Paths.cache, 'ImageManipulator');
  if (folder.exists) folder.delete();
});

async function encode(
  uri: string,
  format: SaveFormat,
  { maxEdgePx, quality }: JpegOptions,
): Promise<Uint8Array> {
  // With bounds, both platforms shrink while they decode and never hold the full picture.
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx });
  const image = await context
    .renderAsync()
    .catch(() => Promise.reject(new Undecodable()))
    .finally(() => context.release());
  const saved = await image.saveAsync({ format, compress: quality }).finally(() => image.release());
  const file = new File(saved.uri);
  return file.bytes().finally(() => file.delete());
}

/** Android's encoder turns transparency black, and no installed library can draw a ground. */
async function encodeOnWhite(uri: string, options: JpegOptions): Promise<Uint8Array> {
  const { pngOnWhite } = await import('@/storage/picture/pngOnWhite');
  const sample = await encode(uri, SaveFormat.PNG, { ...options, maxEdgePx: SAMPLE_PX });
  if (!(await pngOnWhite(sample, async () => undefined))) {
    return encode(uri, SaveFormat.JPEG, options);
  }
  const png = await encode(uri, SaveFormat.PNG, options);
  const path = `outbox/${uniqueId('on-white-')}.bmp`;
  await fillFile(files, path, (sink) =>
    pngOnWhite(png, async (bytes, fraction) => {
      await sink.write(bytes);
      await options.progress?.(fraction);
    }),
  );
  return encode(await fileUri(path), SaveFormat.JPEG, options).finally(() => files.remove(path));
}

export const images: Images = {
  async toJpeg(source, options) {
    clearLeftovers();
    const uri = typeof source === 'string' ? await fileUri(source) : source.uri;
    return Platform.OS === 'android' && options.mayBeClear
      ? encodeOnWhite(uri, options)
      : encode(uri, SaveFormat.JPEG, options);
  },
};
