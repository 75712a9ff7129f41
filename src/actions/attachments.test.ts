import fs from 'node:fs';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { readFile } from '@/storage/storeFile';
import { Cancelled } from '@/trench/Progress';
import { pickedFile } from '~testing/nodeFiles';
import { cameraJpeg, fileIn, metadataOf, pngClaiming } from '~testing/pictures';
import { job } from '~testing/job';
import {
  addAttachment,
  editAttachment,
  pinAttachment,
  titleFrom,
  withdrawAttachment,
} from './attachments';
import { readTrench } from './readTrench';

const details = { kind: 'excavation_plan', title: 'Plan' };
const pdf = Buffer.concat([Buffer.from('\n%PDF-1.4\n'), Buffer.alloc(600_000, 7)]);

async function setUp(bytes, name = 'plan') {
  const { core, id: trenchId } = await job();
  const file = fileIn(`${core.folder}/picked`, name, bytes);
  const add = (progress) => addAttachment(core, trenchId, pickedFile(file), details, progress);
  return { core, trenchId, file, add };
}

describe('an attachment', () => {
  it('that is a PDF is kept byte for byte, whatever it is called', async () => {
    const { core, add } = await setUp(pdf, 'plan.jpg');
    const { filePath, mimeType } = await add();
    expect([filePath.slice(-4), mimeType]).toEqual(['.pdf', 'application/pdf']);
    expect(pdf.equals(await readFile(core.files, filePath))).toBe(true);
  });

  it('that is a picture is stored clean, and larger than a photo would be', async () => {
    const { core, add } = await setUp(await cameraJpeg({ width: 4000, height: 100 }));
    const stored = await readFile(core.files, (await add()).filePath);
    expect(await sharp(stored).metadata()).toMatchObject({ width: 4000, height: 100 });
    expect(await metadataOf(stored)).toEqual([]);
  });

  it('of 36 megapixels is shrunk to 25', async () => {
    const { core, add } = await setUp(await pngClaiming(7500, 4800));
    const encoder = vi.spyOn(core.images, 'toJpeg').mockResolvedValue(await cameraJpeg());
    await add();
    expect(encoder.mock.calls[0][1].maxEdgePx).toBe(6250);
  });

  it('is stripped as a picture even when its metadata mentions a PDF', async () => {
    const { add } = await setUp(await cameraJpeg({ exif: { UserComment: 'From %PDF-1.7' } }));
    expect((await add()).mimeType).toBe('image/jpeg');
  });

  it('of another type, or over 200 MB, is refused with the cause', async () => {
    const { file, add } = await setUp('PK\x03\x04 a spreadsheet', 'costs.xlsx');
    await expect(add()).rejects.toThrow('“costs.xlsx” is not a PDF or a picture');
    fs.truncateSync(file, 200_000_001);
    await expect(add()).rejects.toThrow('is 201 MB. The limit is 200 MB.');
  });

  it('that is cancelled halfway leaves nothing', async () => {
    const { core, add } = await setUp(pdf);
    const cancelHalfway = (done) => (done > 0.5 ? Promise.reject(new Cancelled()) : undefined);
    await expect(add(cancelHalfway)).rejects.toThrow(Cancelled);
    expect(await core.files.list('attachments')).toEqual([]);
  });

  it('gets another kind and title, and keeps its file', async () => {
    const { core, trenchId, add } = await setUp(pdf);
    const added = await add();
    const change = { id: added.id, kind: 'locating_survey', title: 'Påvisning' };
    const { attachments } = await editAttachment(core, trenchId, change);
    expect(attachments).toEqual([{ ...added, ...change }]);
  });

  it('that is taken back leaves no trace, and takes no later edit with it', async () => {
    const { core, trenchId, add } = await setUp(pdf);
    const { trench } = await readTrench(core, trenchId);
    await withdrawAttachment(core, trenchId, (await add()).id);
    expect(await readTrench(core, trenchId)).toMatchObject({ trench, attachments: [] });
    expect(await core.files.list('attachments')).toEqual([]);
    const [first, second] = [await add(), await add()];
    await withdrawAttachment(core, trenchId, first.id);
    expect((await readTrench(core, trenchId)).attachments).toEqual([second]);
  });

  it('is pinned in place of another, but not by one spot', async () => {
    const { core, trenchId, add } = await setUp(await cameraJpeg());
    const [first, second] = [await add(), await add()];
    const pin = ({ id }, lat) => {
      const pins = [
        { x: 0.1, y: 0.9, lat: 60, lon: 10 },
        { x: 0.8, y: 0.2, lat, lon: 10 },
      ];
      return pinAttachment(core, trenchId, { id, underlay: { widthPx: 160, heightPx: 120, pins } });
    };
    await pin(first, 60.001);
    await expect(pin(second, 60)).rejects.toThrow('same spot');
    const { attachments } = await pin(second, 60.001);
    expect(attachments.map(({ underlay }) => !!underlay)).toEqual([false, true]);
  });

  it("is first titled by its file's name, within the limit", () => {
    expect(titleFrom('Gra\u030Asten rev. 2.1.PDF')).toBe('Gråsten rev. 2.1');
    expect(titleFrom('Plan 2027.01.06')).toBe('Plan 2027.01.06');
    expect(titleFrom('🚧'.repeat(120)).length).toBeLessThanOrEqual(200);
  });
});
