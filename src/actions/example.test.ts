import { describe, expect, it, vi } from 'vitest';
import { readFile } from '@/storage/storeFile';
import { holdOf } from '@/trench/fit/holds';
import { distanceM } from '@/trench/geometry';
import { findFault } from '@/trench/integrity';
import { trenchLength } from '@/trench/lengths';
import { lengthText } from '@/trench/planWording';
import { misfitM } from '@/trench/readings';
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

  it('was walked with the phone, and its readings fix every point of its 25 m', async () => {
    const records = await addExample(await testCore(), 'en');
    expect(lengthText(trenchLength(records), 'en')).toBe('25 m');
    for (const point of records.points) {
      expect(holdOf(records, { pointId: point.id }), point.name).toBe('fixed');
      expect(distanceM(point, point.found)).toBeGreaterThan(2);
    }
    for (const reading of records.readings) expect(misfitM(records, reading)).toBeLessThan(0.02);
  });

  it('leaves no picture behind when it cannot be stored', async () => {
    const core = await testCore();
    vi.spyOn(core, 'database').mockRejectedValue(new Error('SQLITE_FULL'));
    await expect(addExample(core, 'en')).rejects.toThrow('SQLITE_FULL');
    expect(await core.files.list('photos')).toEqual([]);
  });
});
