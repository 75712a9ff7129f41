import fs from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { readFile, writeFile } from '@/storage/storeFile';
import { pointName } from '@/trench/names';
import { fakeCamera } from '~testing/fakeCamera';
import { cameraJpeg, metadataOf } from '~testing/pictures';
import { setEntitled, testCore } from '~testing/testCore';
import { job } from '~testing/job';
import { adoptPhotos, capturePhotos, recoverCapture } from './capture';
import {
  changeWaiting,
  inboxFilesHeld,
  inboxPreference,
  readInbox,
  waitingPhotosIn,
} from './inbox';
import { savePreference } from '../preferences';
import { readTrench } from '../readTrench';
import { saveDepth } from '../contents';
import { deleteRecord } from '../records';
import { saveWaitingPhoto, WRITTEN_OUT_MS } from './saveWaiting';
import { sweep } from '../sweep';
import { deleteTrench } from '../trenches';

const jpeg = await cameraJpeg();
const FULL = new Error('ENOSPC: No space left on device');

async function onSite() {
  const { core, id: trenchId, idOf } = await job({ points: 7 });
  const camera = fakeCamera(`${core.folder}/picker`);
  const site = {
    core,
    trenchId,
    camera,
    point: (number) => number && idOf(`P${number}`),
    async openCamera(number, source = 'camera') {
      const target = { trenchId, pointId: site.point(number) };
      const closed = capturePhotos(site.core, camera, source, target);
      await vi.waitUntil(camera.isOpen, { interval: 1 });
      return { closed };
    },
    async shoot(number, ...pictures) {
      const { closed } = await site.openCamera(number);
      camera.close(...pictures);
      await closed;
    },
    async choose(number, ...pictures) {
      const { closed } = await site.openCamera(number, 'library');
      camera.close(...pictures);
      await closed;
    },
    async saveAt(number) {
      const pointId = site.point(number);
      const changes = readInbox(site.core).waiting.map(({ id }) => [id, { pointId }]);
      await changeWaiting(site.core, Object.fromEntries(changes));
      return site.save();
    },
    /** Every write fails, and every read and deletion works. Gives the way to free some room. */
    fillDisk() {
      const { database, files } = site.core;
      const full = () => Promise.reject(FULL);
      site.core.files = { ...files, create: full };
      site.core.database = (work) => database((sql) => work({ ...sql, run: full }));
      return () => Object.assign(site.core, { database, files });
    },
    async save() {
      const outcomes = [];
      for (const waiting of readInbox(site.core).waiting) {
        outcomes.push(await saveWaitingPhoto(site.core, camera, waiting));
      }
      return outcomes.map(({ kind, refusal }) => refusal?.message ?? kind);
    },
    async restart(before = () => {}) {
      site.core = await testCore(core.folder);
      await sweep(site.core);
      before();
      return recoverCapture(site.core, camera);
    },
    async photoPoints() {
      const records = await readTrench(site.core, trenchId);
      expect(await site.core.files.list('photos')).toEqual(records.photos.map((p) => p.filePath));
      return records.photos.map(({ pointId }) => pointName(records, pointId));
    },
    leftovers: async () => [
      ...camera.originals(),
      ...(await site.core.files.list('inbox')),
      ...readInbox(site.core).waiting,
    ],
  };
  return site;
}

describe('a capture', () => {
  it('cancelled at P3 and taken at P7 lands on P7, and leaves no original behind', async () => {
    const site = await onSite();
    await site.shoot(3);
    await site.shoot(7, jpeg);
    expect(await site.save()).toEqual(['saved']);
    expect(await site.photoPoints()).toEqual(['P7']);
    expect(await site.leftovers()).toEqual([]);
    expect(await site.restart()).toBeUndefined();
  });

  it('with no point, after one cancelled at P3, waits clean for its point across a restart', async () => {
    const site = await onSite();
    await site.shoot(3);
    await site.shoot(undefined, jpeg);
    expect(await site.save()).toEqual(['needsPoint']);
    expect(site.camera.originals()).toEqual([]);
    const [path] = await site.core.files.list('inbox');
    expect(await metadataOf(await readFile(site.core.files, path))).toEqual([]);
    await site.restart();
    await site.saveAt(5);
    expect(await site.photoPoints()).toEqual(['P5']);
  });

  it('saves the good pictures beside a bad one', async () => {
    const site = await onSite();
    await site.choose(2, jpeg, 'no picture', jpeg);
    expect(await site.save()).toEqual(['saved', expect.stringContaining('IMG_2.jpg'), 'saved']);
    expect(await site.leftovers()).toEqual([]);
  });

  it('keeps a picture from the camera that cannot be read, since it is the only one', async () => {
    const site = await onSite();
    await site.shoot(2, jpeg.subarray(0, 40));
    expect(await site.save()).toEqual(['failed']);
    expect(site.camera.originals()).toHaveLength(1);
  });

  it('with no date is taken now if from the camera, and only added if from the library', async () => {
    const site = await onSite();
    await site.shoot(undefined, jpeg);
    await site.choose(undefined, jpeg);
    await site.save();
    await site.restart();
    await site.saveAt(1);
    const { photos } = await readTrench(site.core, site.trenchId);
    expect(photos.map(({ undated }) => undated)).toEqual([undefined, true]);
  });

  it('that the picker fails is not taken for a lost photo', async () => {
    const site = await onSite();
    vi.spyOn(site.camera, 'pick').mockRejectedValue(new Error('No camera'));
    const target = { trenchId: site.trenchId };
    await expect(capturePhotos(site.core, site.camera, 'camera', target)).rejects.toThrow(
      'No camera',
    );
    expect(await site.restart()).toBeUndefined();
  });
});

describe('when the system kills the app', () => {
  it('with the camera open, the photo lands once, beside the depth typed before', async () => {
    const site = await onSite();
    const depth = { pointId: site.point(3), depthCm: 120, reference: 'top_of_pipe' };
    await saveDepth(site.core, site.trenchId, depth);
    await site.openCamera(3);
    site.camera.closeAfterKill(jpeg);
    for (const _start of [1, 2]) {
      expect(await site.restart()).toBeUndefined();
      await site.save();
    }
    expect(await site.photoPoints()).toEqual(['P3']);
    expect((await readTrench(site.core, site.trenchId)).depths).toMatchObject([depth]);
  });

  it('and the camera keeps nothing, the user is told once where to take it again', async () => {
    const site = await onSite();
    await site.openCamera(3);
    expect(await site.restart()).toMatchObject({ pointId: site.point(3) });
    expect(await site.restart()).toBeUndefined();
  });

  it('and the original is cleared from the cache, the user is told to take it again', async () => {
    const site = await onSite();
    await site.shoot(4, jpeg);
    site.camera.clearCache();
    await site.restart();
    expect(await site.save()).toEqual([expect.stringMatching(/photo at P4 .* Take it again/)]);
  });

  it('after any step of the save, the photo lands exactly once', async () => {
    for (let lastStep = 1, finished = false; !finished; lastStep++) {
      const site = await onSite();
      await site.shoot(3, jpeg);
      const { core } = site;
      const killed = Promise.withResolvers();
      let steps = 0;
      const mortal = (call) => async (argument) => {
        const result = await call(argument);
        if (++steps < lastStep) return result;
        killed.resolve(false);
        return new Promise(() => undefined);
      };
      core.database = mortal(core.database);
      core.files = {
        ...core.files,
        create: mortal(core.files.create),
        remove: mortal(core.files.remove),
      };
      finished = await Promise.race([killed.promise, site.save().then(() => true)]);
      await site.restart();
      await site.save();
      expect(await site.photoPoints(), `step ${lastStep}`).toEqual(['P3']);
      expect(await site.leftovers(), `step ${lastStep}`).toEqual([]);
      if (finished) expect(lastStep).toBeGreaterThan(6);
    }
  });
});

describe('a photo that cannot be saved', () => {
  it('on a full disk is saved when there is room', async () => {
    const site = await onSite();
    const { core } = site;
    const spies = [vi.spyOn(core.files, 'create'), vi.spyOn(core, 'database')];
    for (const spy of spies) spy.mockRejectedValue(FULL);
    await site.shoot(2, jpeg);
    for (const spy of spies.reverse()) {
      expect(await site.save()).toEqual(['failed']);
      spy.mockRestore();
    }
    expect(await site.save()).toEqual(['saved']);
    expect(await site.photoPoints()).toEqual(['P2']);
    expect(await site.leftovers()).toEqual([]);
  });

  it('after a lapse is saved at a later start, with the time it was taken', async () => {
    const site = await onSite();
    await site.shoot(2, jpeg);
    const [{ takenAt }] = readInbox(site.core).waiting;
    await setEntitled(site.core, false);
    expect(await site.save()).toEqual(['failed']);
    await site.restart();
    await site.save();
    expect((await readTrench(site.core, site.trenchId)).photos).toMatchObject([{ takenAt }]);
  });

  it('asks for another point when its own is deleted, and goes when its trench does', async () => {
    const site = await onSite();
    await site.shoot(2, jpeg);
    await deleteRecord(site.core, site.trenchId, 'points', site.point(2));
    expect(await site.save()).toEqual(['needsPoint']);
    await deleteTrench(site.core, site.trenchId);
    await site.save();
    expect(await site.leftovers()).toEqual([]);
  });
});

describe('two faults', () => {
  it('a full disk and then a restart, twice: the photo is kept, and saved when there is room', async () => {
    const site = await onSite();
    site.fillDisk();
    await site.shoot(2, jpeg);
    expect(await site.save()).toEqual(['failed']);
    await site.restart(site.fillDisk);
    expect(await site.save()).toEqual(['failed']);
    await site.restart();
    expect(await site.save()).toEqual(['needsPoint']);
    await site.saveAt(2);
    expect(await site.photoPoints()).toEqual(['P2']);
    expect(await site.leftovers()).toEqual([]);
  });

  it('a disk that fills under the camera, and then a kill: the photo lands on its own point', async () => {
    const site = await onSite();
    const { closed } = await site.openCamera(3);
    site.fillDisk();
    site.camera.close(jpeg);
    await closed;
    expect(await site.save()).toEqual(['failed']);
    const next = { trenchId: site.trenchId, pointId: site.point(5) };
    await expect(capturePhotos(site.core, site.camera, 'camera', next)).rejects.toBe(FULL);
    await site.restart();
    await site.save();
    expect(await site.photoPoints()).toEqual(['P3']);
  });

  it.each([3, undefined])(
    'a disk that fills at any write, and then a kill: the photo for point %s lands once',
    async (number) => {
      for (let room = 0, writes = Infinity; room <= writes; room++) {
        const site = await onSite();
        await site.shoot(number, jpeg);
        const { database, files } = site.core;
        writes = 0;
        const limited =
          (write) =>
          (...args) =>
            ++writes > room ? Promise.reject(FULL) : write(...args);
        site.core.files = { ...files, create: limited(files.create), flush: limited(files.flush) };
        site.core.database = (work) => database((sql) => work({ ...sql, run: limited(sql.run) }));
        await site.save();
        await site.restart();
        await site.saveAt(3);
        expect(await site.photoPoints(), `room for ${room}`).toEqual(['P3']);
        expect(await site.leftovers(), `room for ${room}`).toEqual([]);
      }
    },
  );

  it('a lapse and then a lost inbox: the picture is left to be offered, and can be taken in', async () => {
    const site = await onSite();
    await site.shoot(2, jpeg);
    await setEntitled(site.core, false);
    await site.save();
    await savePreference(site.core, inboxPreference, 'unreadable');
    await site.restart();
    const strays = await site.core.files.list('inbox');
    expect([strays.length, inboxFilesHeld(site.core)]).toEqual([1, []]);
    await adoptPhotos(site.core, site.trenchId, strays);
    await site.saveAt(4);
    expect(await site.photoPoints()).toEqual(['P4']);
    expect(await site.leftovers()).toEqual([]);
  });
});

describe('a power cut', () => {
  it('finds each file flushed before the copy that it replaces is gone', async () => {
    const site = await onSite();
    await site.shoot(undefined, jpeg);
    const seen = [];
    site.core.files.flush = async (path) => {
      const copies = [...site.camera.originals(), ...(await site.core.files.list('inbox'))];
      seen.push([path.split('/')[0], copies.filter((copy) => copy !== path).length]);
    };
    await site.save();
    await site.saveAt(1);
    expect(seen).toEqual([
      ['inbox', 1],
      ['photos', 1],
    ]);
  });

  it('where nothing can flush, is mended from the copy that is kept for a minute', async () => {
    const site = await onSite();
    const cannotFlush = () => delete site.core.files.flush;
    const timers = vi.spyOn(globalThis, 'setTimeout');
    cannotFlush();
    await site.shoot(2, jpeg);
    const [{ id }] = readInbox(site.core).waiting;
    await site.save();
    expect(waitingPhotosIn(site.core.state.getState(), site.trenchId)).toBe(0);
    const file = `${site.core.folder}/photos/${id}.jpg`;
    const whole = fs.readFileSync(file);
    fs.truncateSync(file);
    await site.restart(cannotFlush);
    expect(await site.save()).toEqual(['done']);
    expect(whole.equals(fs.readFileSync(file))).toBe(true);
    await timers.mock.calls.findLast(([, ms]) => ms === WRITTEN_OUT_MS)[0]();
    expect(await site.leftovers()).toEqual([]);
    timers.mockRestore();
  });
});

it('an inbox from version 1 opens whole, beside an entry that cannot be read', async () => {
  const site = await onSite();
  const place = { trenchId: site.trenchId, takenAt: '2026-12-01T10:00:00.000Z' };
  await site.shoot(1, jpeg);
  const [{ original }] = readInbox(site.core).waiting;
  await writeFile(site.core.files, 'inbox/clean.jpg', jpeg);
  await savePreference(site.core, inboxPreference, {
    openCapture: { trenchId: site.trenchId, id: 'c', source: 'library' },
    waiting: [
      { ...place, id: 'clean', pointId: site.point(4) },
      { id: 7 },
      { ...place, id: 'raw', pointId: site.point(6), original: { ...original, source: undefined } },
    ],
  });
  await site.restart();
  expect(await site.save()).toEqual(['saved', 'saved']);
  expect(await site.photoPoints()).toEqual(['P4', 'P6']);
  expect((await readTrench(site.core, site.trenchId)).photos).toMatchObject([place, place]);
});
