const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP0 = 0xe0;
/** A JFIF header of this length has no room for a thumbnail. */
const BARE_JFIF_LENGTH = 16;

/** Frame headers, code tables, the restart interval and scans: all that a decoder needs. */
const drawsPicture = (marker: number): boolean =>
  (marker >= 0xc0 && marker <= 0xcf) || (marker >= START_OF_SCAN && marker <= 0xdd);

const isBareJfif = (segment: Uint8Array): boolean =>
  segment[1] === APP0 &&
  segment.length === 2 + BARE_JFIF_LENGTH &&
  String.fromCharCode(...segment.subarray(4, 9)) === 'JFIF\0';

/** Inside a scan, 0xff is followed by a stuffed zero or a restart marker. Anything else ends it. */
function endOfScan(jpeg: Uint8Array, start: number): number {
  for (let at = jpeg.indexOf(0xff, start); at >= 0; at = jpeg.indexOf(0xff, at + 2)) {
    const next = jpeg[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return jpeg.length;
}

function joined(parts: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/**
 * Keeps only what draws the picture: no EXIF, XMP, IPTC, ICC, comment or unknown segment, and
 * nothing after the image. Throws on a JPEG that it cannot follow to its end.
 */
export function stripMetadata(jpeg: Uint8Array): Uint8Array {
  const kept = [jpeg.subarray(0, 2)];
  let hasScan = false;
  let at = jpeg[0] === 0xff && jpeg[1] === START_OF_IMAGE ? 2 : jpeg.length;
  while (jpeg[at] === 0xff) {
    // Any number of fill bytes may come before a marker.
    while (jpeg[at + 1] === 0xff) at++;
    const marker = jpeg[at + 1] ?? 0;
    if (marker === END_OF_IMAGE && hasScan) return joined([...kept, jpeg.subarray(at, at + 2)]);
    const length = (jpeg[at + 2] ?? 0) * 256 + (jpeg[at + 3] ?? 0);
    if (length < 2) break;
    const end = marker === START_OF_SCAN ? endOfScan(jpeg, at + 2 + length) : at + 2 + length;
    const segment = jpeg.subarray(at, end);
    if (drawsPicture(marker) || isBareJfif(segment)) kept.push(segment);
    hasScan ||= marker === START_OF_SCAN;
    at = end;
  }
  throw new Error('The encoder made an incomplete JPEG');
}
