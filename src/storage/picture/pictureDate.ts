import { DOMParser } from '@xmldom/xmldom';
import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import { xmp as xmpGroup } from 'exifreader/groups';
import { DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';
import { DateCreated, TimeCreated } from 'exifreader/tags/iptc';

const reader = createReader({
  formats: [jpeg, heic, avif, png, webp, tiff],
  groups: [xmpGroup],
  tags: [DateTimeOriginal, OffsetTimeOriginal, DateCreated, TimeCreated],
  // Hermes has no parser of its own.
  domParser: new DOMParser(),
});

const WRITTEN_TIME =
  /^(\d{4})[:-](\d\d)[:-](\d\d)(?:[ T](\d\d:\d\d(?::\d\d)?)(?:\.\d+)?(Z|[+-]\d\d:\d\d)?)?/;
/** A camera whose clock was never set says 0000 or 1970. */
const EARLIEST_MS = Date.UTC(1980, 0, 2);
/** A time without an offset may be from another zone. */
const AHEAD_MS = 24 * 3600_000;

/** A time without an offset is read in this device's zone, so it shows as the camera showed it. */
function msOf(written: string): number {
  const [, year, month, day, time = '00:00', offset = ''] = WRITTEN_TIME.exec(written) ?? [];
  return year ? Date.parse(`${year}-${month}-${day}T${time}${offset}`) : NaN;
}

/** When the picture says it was taken, in UTC. A time that cannot be right says nothing. */
export async function pictureDate(bytes: Uint8Array, now: string): Promise<string | undefined> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const { exif, xmp, iptc } = (await reader.load(view).catch(() => undefined)) ?? {};
  const iptcDay = iptc?.['Date Created']?.description;
  const iptcTime = iptc?.['Time Created']?.description;
  const takenMs = [
    `${exif?.DateTimeOriginal?.description}${exif?.OffsetTimeOriginal?.description}`,
    `${xmp?.DateTimeOriginal?.value}`,
    // IPTC's time has its offset, which an editor often leaves out of the same time in XMP.
    iptcTime ? `${iptcDay} ${iptcTime}` : '',
    `${xmp?.DateCreated?.value}`,
    `${xmp?.CreateDate?.value}`,
    `${iptcDay}`,
  ]
    .map(msOf)
    .find((ms) => ms >= EARLIEST_MS && ms <= Date.parse(now) + AHEAD_MS);
  return takenMs ? new Date(takenMs).toISOString() : undefined;
}
