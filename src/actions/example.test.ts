import { describe, expect, it, vi } from 'vitest';
import { readFile } from '@/storage/storeFile';
import { distanceM } from '@/trench/geometry';
import { findFault } from '@/trench/integrity';
import { trenchLengthM } from '@/trench/layout';
import { metadataOf } from '~testing/pictures';
import { setEntitled, testCore } from '~testing/testCore';
import { addExample } from './example';
import { readTrench } from './readTrench';

describe('the example trench', () => {
  it('is stored whole, with clean pictures, without a subscription', async () => {
    const core = await testCore();
    await setEntitled(core, false);
    const added = await addExample(core, 'nb');
    const records = await readTrench(await testCore(core.folder), added.trench.id);
    expect(records).toEqual(added);
    expect(records.trench).toMatchObject({ example: true, name: 'Vann og avløp til enebolig' });
    expect(findFault(records)).toBeUndefined();
    expect(records.photos).toHaveLength(4);
    for (const { filePath } of records.photos) {
      expect(await metadataOf(await readFile(core.files, filePath))).toEqual([]);
    }
  });

  it("is 25 m long, and its stop valve lies where its ties to the house's corners say", async () => {
    const records = await addExample(await testCore(), 'en');
    expect(trenchLengthM(records)).toBeCloseTo(25, 1);
    const { pointId } = records.pointInstallations.find(({ kind }) => kind === 'stop_valve');
    const valve = records.points.find(({ id }) => id === pointId);
    const taped = records.areas[0].corners.slice(0, 2).map((corner) => distanceM(corner, valve));
    expect(valve.ties.map((tie) => tie.distanceM)).toEqual(taped.map((m) => expect.closeTo(m, 2)));
  });

  it('leaves no picture behind when it cannot be stored', async () => {
    const core = await testCore();
    vi.spyOn(core, 'database').mockRejectedValue(new Error('SQLITE_FULL'));
    await expect(addExample(core, 'en')).rejects.toThrow('SQLITE_FULL');
    expect(await core.files.list('photos')).toEqual([]);
  });
});
