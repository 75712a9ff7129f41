import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { Undecodable } from '@/storage/Images';
import { readFile, writeFile } from '@/storage/storeFile';
import { describePhoto } from '@/trench/photoWording';
import { addPhoto } from '~testing/addPhoto';
import { pickedFile } from '~testing/nodeFiles';
import {
  cameraJpeg,
  fileIn,
  metadataOf,
  pngClaiming,
  quartersOf,
  UPRIGHT,
} from '~testing/pictures';
import { setEntitled } from '~testing/testCore';
import { job } from '~testing/job';
import { photoCopy, prepareCopies } from './copies';
import { editPhotos } from '.';
import { deleteTrench } from '../trenches';

async function setUp() {
  const { core, id: trenchId, idOf } = await job({ points: 2 });
  const add = (bytes, name = 'IMG.jpg', pointId = idOf('P1')) =>
    addPhoto(core, trenchId, pointId, pickedFile(fileIn(`${core.folder}/picked`, name, bytes)));
  return { core, trenchId, idOf, add, read: (path) => readFile(core.files, path) };
}

describe('adding a photo', () => {
  it.each([
    [{ width: 3000, height: 2000, orientation: 6 }, [2560, 1707]],
    [{ width: 160, height: 120, orientation: 3 }, [160, 120]],
  ])('stores %o upright and clean, at %o', async (picture, size) => {
    const { add, read } = await setUp();
    const stored = await read((await add(await cameraJpeg(picture))).filePath);
    const { width, height, format } = await sharp(stored).metadata();
    expect([format, width, height]).toEqual(['jpeg', ...size]);
    expect(await quartersOf(stored)).toEqual(UPRIGHT);
    expect(await metadataOf(stored)).toEqual([]);
  });

  it('keeps its own date, or else is only known to be added now', async () => {
    const { add } = await setUp();
    const exif = { DateTimeOriginal: '2026:11:02 09:30:00', OffsetTimeOriginal: '+01:00' };
    const [dated, undated] = [await add(await cameraJpeg({ exif })), await add(await cameraJpeg())];
    expect([dated.takenAt, dated.undated]).toEqual(['2026-11-02T08:30:00.000Z', undefined]);
    expect(describePhoto({ ...undated, stage: 'covered' }, 'en')).toBe(
      'Covered · Added 6 Jan 2027',
    );
  });

  it('names the format that the platform cannot decode, whatever the file is called', async () => {
    const { core, add } = await setUp();
    const tiff = await sharp(await cameraJpeg())
      .tiff()
      .toBuffer();
    vi.spyOn(core.images, 'toJpeg').mockRejectedValue(new Undecodable());
    await expect(add(tiff, 'scan.jpg')).rejects.toThrow('“scan.jpg” is in the TIFF format');
  });

  it('refuses more than 200 megapixels without decoding', async () => {
    const { core, add } = await setUp();
    const png = await pngClaiming(20_000, 10_001);
    const decoder = vi.spyOn(core.images, 'toJpeg');
    await expect(add(png)).rejects.toThrow('has 201 megapixels. The limit is 200.');
    expect(decoder).not.toHaveBeenCalled();
  });

  it.each([
    ['', 'is empty'],
    ['some words', 'is not a picture'],
    ['%PDF-1.7\n', 'is a PDF. Add it under Attachments.'],
  ])('refuses %j with the cause', async (text, cause) => {
    await expect((await setUp()).add(text)).rejects.toThrow(cause);
  });

  it('leaves no file when the stripper, the point or the subscription fails it', async () => {
    const { core, add } = await setUp();
    const jpeg = await cameraJpeg();
    vi.spyOn(core.images, 'toJpeg').mockResolvedValueOnce(jpeg.subarray(0, -10));
    await expect(add(jpeg)).rejects.toThrow('incomplete');
    await expect(add(jpeg, 'IMG.jpg', 'no such point')).rejects.toThrow('deleted');
    await setEntitled(core, false);
    await expect(add(jpeg)).rejects.toThrow('subscription');
    expect(await core.files.list('photos')).toEqual([]);
  });
});

it('a photo gets a caption and another point, and keeps its file and date', async () => {
  const { core, trenchId, idOf, add } = await setUp();
  const photo = await add(await cameraJpeg());
  const change = { id: photo.id, pointId: idOf('P2'), caption: 'Stop valve' };
  expect((await editPhotos(core, trenchId, [change])).photos).toEqual([{ ...photo, ...change }]);
});

describe('smaller copies', () => {
  it('fit thirty in 6.6 MB, even of pure noise', async () => {
    const { core, add, read } = await setUp();
    const raw = { width: 1280, height: 1280, channels: 3 };
    const photo = await add(
      await sharp(randomBytes(1280 * 1280 * 3), { raw })
        .jpeg()
        .toBuffer(),
    );
    const copy = await read(await photoCopy(core, photo, 'report'));
    expect(copy.length * 30).toBeLessThanOrEqual(6_600_000);
    expect(await metadataOf(copy)).toEqual([]);
  });

  it('are made once, and again when a kill cut one short', async () => {
    const { core, add, read } = await setUp();
    const photo = await add(await cameraJpeg());
    const encoder = vi.spyOn(core.images, 'toJpeg');
    const [path] = await Promise.all([1, 2, 3].map(() => photoCopy(core, photo, 'thumbnail')));
    expect(encoder).toHaveBeenCalledTimes(1);
    await writeFile(core.files, path, (await read(path)).subarray(0, 200));
    expect(await quartersOf(await read(await photoCopy(core, photo, 'thumbnail')))).toEqual(
      UPRIGHT,
    );
  });

  it('are not made for a photo that is missing, damaged or scrolled past', async () => {
    const { core, add } = await setUp();
    const photo = await add(await cameraJpeg());
    expect(await photoCopy(core, photo, 'thumbnail', () => false)).toBeUndefined();
    await writeFile(core.files, photo.filePath, Buffer.from('damaged'));
    expect(await photoCopy(core, photo, 'report')).toBeUndefined();
    await core.files.remove(photo.filePath);
    expect(await photoCopy(core, photo, 'report')).toBeUndefined();
    expect(await core.files.list('cache')).toEqual([]);
  });

  it('go when their photo does', async () => {
    const { core, trenchId, add } = await setUp();
    await prepareCopies(core, await add(await cameraJpeg()));
    expect(await core.files.list('cache')).toHaveLength(2);
    await deleteTrench(core, trenchId);
    expect(await core.files.list('cache')).toEqual([]);
  });
});
