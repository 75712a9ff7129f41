import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { fileOf } from '~testing/backups';
import { job } from '~testing/job';
import { pickedFile } from '~testing/nodeFiles';
import { setEntitled, testCore } from '~testing/testCore';
import { Refusal } from '@/i18n/Refusal';
import { saveTies } from './points';
import { addOwnFirm, firmPreference, lacksOwnFirm, saveLogo } from './firm';
import { readPreference, savePreference } from './preferences';
import { listTrenches } from './readTrench';
import { deleteEntries, deleteRecord } from './records';
import { createTrench, deleteTrench, setStatus } from './trenches';
import { redo, undo } from './undo';
import { editTrench } from './writePath';

const namesOf = async (core, query) =>
  (await listTrenches(core, { limit: 10, ...query })).map(({ trench }) => trench.name);

describe('the list', () => {
  it.each([
    ['ØSTRE', ['Østre vei']],
    ['  vei   østre ', ['Østre vei']],
    ['ÅSEN', ['Østre vei']],
    ['a\u030Asen', ['Østre vei']],
    ['j-104', ['100% drain']],
    ['%', ['100% drain']],
    ["'; --", []],
  ])('finds %j', async (search, expected) => {
    const core = await testCore();
    await createTrench(core, { name: 'Østre vei', purpose: 'other', address: 'Åsen 2' });
    await createTrench(core, { name: '100% drain', purpose: 'other', jobRef: 'J-104' });
    expect(await namesOf(core, { search })).toEqual(expected);
  });

  it('puts the last edited first, or the nearest, with trenches without a point last', async () => {
    const core = await testCore();
    const [north, east, empty] = [await job({ core }), await job({ core }), await job({ core })];
    await east.add(undefined, { lat: 60, lon: 10.15 });
    await north.add(undefined, { lat: 60.1, lon: 10 });
    const ids = async (query) =>
      (await listTrenches(core, { limit: 10, ...query })).map(({ trench }) => trench.id);
    expect(await ids({})).toEqual([north.id, east.id, empty.id]);
    expect(await ids({ near: { lat: 60, lon: 10 } })).toEqual([east.id, north.id, empty.id]);
  });
});

it('copies the firm from Settings, without stray spaces', async () => {
  const core = await testCore();
  await savePreference(core, firmPreference, { name: ' Graving AS ', phone: ' ' });
  const { trench } = await createTrench(core, { name: 'A', purpose: 'cable' });
  expect(trench.firm).toEqual({ name: 'Graving AS' });
});

it('reopens a closed trench when an edit is saved, and not when it is read', async () => {
  const j = await job({ points: 1 });
  const { trench: closed } = await setStatus(j.core, j.id, 'closed');
  expect(closed.closedAt).toBe(closed.updatedAt);
  expect((await j.afterRestart()).trench).toEqual(closed);
  await j.add();
  expect(j.records().trench).toMatchObject({ status: 'open', closedAt: undefined });
  expect(j.records().trench.updatedAt > closed.updatedAt).toBe(true);
});

it('takes a deleted trench’s files and drafts with it, and no others', async () => {
  const j = await job({ points: 1 });
  const other = await job({ points: 1, core: j.core });
  await j.photo('P1');
  const kept = await other.photo('P1');
  const draft = { key: `${j.id}/draft/depth`, fallback: 'none' };
  await savePreference(j.core, draft, '120');
  await deleteTrench(j.core, j.id);
  expect(await j.core.files.list('photos')).toEqual([kept.filePath]);
  expect(await j.afterRestart()).toBeUndefined();
  expect(readPreference(await testCore(j.core.folder), draft)).toBe('none');
});

describe('without a subscription', () => {
  it('refuses to create, add, close or undo an addition', async () => {
    const j = await job({ points: 1 });
    await setEntitled(j.core, false);
    for (const write of [
      () => createTrench(j.core, { name: 'B', purpose: 'other' }),
      () => j.add(),
      () => j.pipe(),
      () => setStatus(j.core, j.id, 'closed'),
      () => undo(j.core, j.id),
    ]) {
      await expect(write()).rejects.toThrow('need a subscription');
    }
    expect(j.paths()).toEqual(['P1']);
  });

  it('deletes a tie and a change along the way', async () => {
    const j = await job({ points: 2 });
    const pointId = j.idOf('P1');
    const ties = ['Gate', 'Wall'].map((from) => ({ from, distanceM: 4 }));
    await saveTies(j.core, j.id, pointId, ties);
    const pipe = await j.pipe('P1', 'P2', { changes: [{ pointId, note: 'Insulated' }] });
    await setEntitled(j.core, false);
    await deleteEntries(j.core, j.id, { table: 'points', id: pointId }, [0]);
    await deleteEntries(j.core, j.id, { table: 'linearInstallations', id: pipe.id }, [0]);
    const { points, linearInstallations } = await j.afterRestart();
    expect([points[0].ties, linearInstallations[0].changes]).toEqual([[ties[1]], []]);
  });

  it('deletes, and takes a deletion back with its photo', async () => {
    const j = await job({ points: 1 });
    const photo = await j.photo('P1');
    await setEntitled(j.core, false);
    await deleteRecord(j.core, j.id, 'points', j.idOf('P1'));
    await undo(j.core, j.id);
    expect((await j.afterRestart()).photos).toEqual([photo]);
    expect(await j.core.files.list('photos')).toEqual([photo.filePath]);
  });
});

it('closes a trench again when the edit that reopened it is undone, and opens it on a redo', async () => {
  const j = await job({ points: 2 });
  const { trench } = await setStatus(j.core, j.id, 'closed');
  await j.add();
  expect(j.records().trench).toMatchObject({ status: 'open', filledOn: '2027-01-06' });
  const { closedAt, filledOn } = trench;
  expect((await undo(j.core, j.id)).trench).toMatchObject({ status: 'closed', closedAt, filledOn });
  expect(await redo(j.core, j.id)).toMatchObject({
    trench: { status: 'open' },
    points: { length: 3 },
  });
});

it('offers a firm and logo filled in later, and leaves another firm’s trench alone', async () => {
  const j = await job();
  const lacks = (records = j.records()) => lacksOwnFirm(j.core.state.getState(), records);
  expect(lacks()).toBe(false);
  await savePreference(j.core, firmPreference, { name: 'Rør AS', email: ' post@example.com ' });
  const create = {
    width: 1500,
    height: 900,
    channels: 3,
    noise: { type: 'gaussian', mean: 128, sigma: 60 },
  };
  await saveLogo(j.core, pickedFile(fileOf(await sharp({ create }).png().toBuffer())));
  expect(lacks()).toBe(true);
  expect(
    lacks({ ...j.records(), trench: { ...j.records().trench, firm: { name: 'Other AS' } } }),
  ).toBe(false);
  const { trench, logos } = await addOwnFirm(j.core, j.id);
  expect(trench.firm).toEqual({ name: 'Rør AS', email: 'post@example.com' });
  expect((await sharp(Buffer.from(logos[0].jpegBase64, 'base64')).metadata()).format).toBe('jpeg');
  expect(lacks()).toBe(false);
  expect((await job({ core: j.core })).records().logos).toHaveLength(1);
});

it.each([
  ['a value outside its schema', (r) => ({ points: r.points.map((p) => ({ ...p, lat: NaN })) })],
  [
    'a reference to nothing',
    (r) => ({
      points: r.points.slice(1),
      linearInstallations: [{ ...r.linearInstallations[0], wholeLineId: undefined }],
    }),
  ],
  ['a name used twice', (r) => ({ points: r.points.map((p) => ({ ...p, name: 'P1' })) })],
  ['a trench with no name', (r) => ({ trench: { ...r.trench, name: '' } })],
])('never stores %s, whichever edit makes it', async (_, spoil) => {
  const j = await job({ points: 2 });
  await j.pipe();
  const before = j.records();
  const edit = { apply: (r) => ({ ...r, ...spoil(r) }), name: () => ({ en: '', nb: '' }) };
  await expect(editTrench(j.core, j.id, edit)).rejects.toBeInstanceOf(Refusal);
  expect(await j.afterRestart()).toEqual(before);
});
