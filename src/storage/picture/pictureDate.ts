import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import { DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';
import { DateCreated, TimeCreated } from 'exifreader/tags/iptc';

const reader = createReader({
  formats: [jpeg, heic, avif, png, webp, tiff],
  tags: [DateTimeOriginal, OffsetTimeOriginal, DateCreated, TimeCreated],
});

const WRITTEN_TIME = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)(?:\.\d+)?([+-]\d\d:\d\d)?/;
/** A camera whose clock was never set says 0000 or 1970. */
const EARLIEST_MS = Date.UTC(1980, 0, 1);

/** A time without an offset is read in this device's zone, so it shows as the camera showed it. */
function isoTime(written: string): string | undefined {
  const [, year, month, day, time, offset = ''] = WRITTEN_TIME.exec(written) ?? [];
  const ms = year ? Date.parse(`${year}-${month}-${day}T${time}${offset}`) : NaN;
  return ms >= EARLIEST_MS && ms < Date.UTC(9999, 0) ? new Date(ms).toISOString() : undefined;
}

/** When the picture says it was taken, in UTC. Unreadable metadata says nothing. */
export async function pictureDate(bytes: Uint8Array): Promise<string | undefined> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const tags = await reader.load(view).catch(() => undefined);
  const { exif, iptc } = tags ?? {};
  return (
    isoTime(`${exif?.DateTimeOriginal?.description}${exif?.OffsetTimeOriginal?.description}`) ??
    isoTime(`${iptc?.['Date Created']?.description} ${iptc?.['Time Created']?.description}`)
  );
}
