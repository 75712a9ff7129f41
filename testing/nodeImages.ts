import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { Undecodable } from '@/storage/Images';

// The cache would hold on to files that tests replace, and count against memory benchmarks.
sharp.cache(false);

/** A real encoder that, like a careless platform's, writes EXIF and an ICC profile of its own. */
export function nodeImages(root) {
  const fileOf = ({ uri }) => (uri.startsWith('file:') ? fileURLToPath(uri) : uri);
  return {
    toJpeg: (source, { maxEdgePx, quality }) =>
      sharp(typeof source === 'string' ? path.join(root, source) : fileOf(source))
        .autoOrient()
        .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .withIccProfile('srgb')
        .withExif({ IFD0: { Software: 'Test encoder' } })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer()
        .catch((cause) => Promise.reject(new Undecodable(cause.message))),
  };
}
