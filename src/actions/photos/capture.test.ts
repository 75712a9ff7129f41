import { describe, expect, it, vi } from 'vitest';
import { readFile } from '@/storage/storeFile';
import { pointName } from '@/trench/names';
import { fakeCamera } from '~testing/fakeCamera';
import { cameraJpeg, metadataOf } from '~testing/pictures';
import { setEntitled, testCore } from '~testing/testCore';
import { job } from '~testing/job';
import { capturePhotos, recoverCapture } from './capture';
import { changeWaiting, readInbox } from './inbox';
import { readTrench } from '../readTrench';
import { saveDepth } from '../contents';
import { deleteRecord } from '../records';
import { saveWaitingPhoto } from './saveWaiting';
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
    async openCamera(number) {
      const target = { trenchId, pointId: site.point(number) };
      const closed = capturePhotos(site.core, camera, 'camera', target);
      await vi.waitUntil(camera.isOpen, { interval: 1 });
      return { closed };
    },
    async shoot(number, ...pictures) {
      const { closed } = await site.openCamera(number);
      camera.close(...pictures);
      await closed;
    },
    async save() {
      const outcomes = [];
      for (const waiting of readInbox(site.core).waiting) {
        outcomes.push(await saveWaitingPhoto(site.core, camera, waiting));
      }
      return outcomes.map(({ kind, refusal }) => refusal?.message ?? kind);
    },
    async restart() {
      site.core = await testCore(core.folder);
      await sweep(site.core);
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
    await changeWaiting(site.core, readInbox(site.core).waiting, { pointId: site.point(5) });
    await site.save();
    expect(await site.photoPoints()).toEqual(['P5']);
  });

  it('saves the good pictures beside a bad one', async () => {
    const site = await onSite();
    await site.shoot(2, jpeg, 'no picture', jpeg);
    expect(await site.save()).toEqual(['saved', expect.stringContaining('IMG_2.jpg'), 'saved']);
    expect(await site.leftovers()).toEqual([]);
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
    site.camera.removeAllBut([]);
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
