import { buf as crc32 } from 'crc-32';
import sharp from 'sharp';
import { destination } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import type { SeededTrench } from './seededTrench';

/**
 * Adds a site map of 20 by 10 m, red on its left half and blue on its right. Its top left corner
 * lies at `corner`, and its top edge runs from there towards `headingDeg`.
 */
export async function withSiteMap(
  { records, files }: SeededTrench,
  corner: Position,
  headingDeg: number,
): Promise<SeededTrench> {
  const bytes = await sharp(Buffer.from([255, 0, 0, 0, 0, 255]), {
    raw: { width: 2, height: 1, channels: 3 },
  })
    .resize(400, 200, { kernel: 'nearest' })
    .jpeg({ quality: 100 })
    .toBuffer();
  const id = `ffffffff${records.trench.id.slice(8)}`;
  const pins = [
    { x: 0, y: 0, lat: corner.lat, lon: corner.lon },
    { x: 1, y: 0, ...destination(corner, 20, headingDeg) },
  ];
  const attachment = {
    id,
    trenchId: records.trench.id,
    kind: 'site_map',
    title: 'Site map',
    mimeType: 'image/jpeg',
    filePath: `attachments/${id}.jpg`,
    sizeBytes: bytes.length,
    crc32: crc32(bytes) >>> 0,
    underlay: { widthPx: 400, heightPx: 200, pins },
  } as const;
  return {
    records: { ...records, attachments: [attachment, ...records.attachments] },
    files: new Map([...files, [attachment.filePath, bytes]]),
  };
}
