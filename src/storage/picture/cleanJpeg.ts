import type { PickedFile } from '../Files';
import type { Images, JpegOptions } from '../Images';
import { stripMetadata } from './stripMetadata';

/** The way every picture takes into the app's storage: the platform's encoder, then the stripper. */
export async function cleanJpeg(
  images: Images,
  source: PickedFile | string,
  options: JpegOptions,
): Promise<Uint8Array> {
  return stripMetadata(await images.toJpeg(source, options));
}
