import fs from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { isStorageFull } from '@/storage/isStorageFull';
import { everythingIn, exportZip, importZip } from '~testing/backups';
import { job } from '~testing/job';
import { nodeSql } from '~testing/nodeSql';
import { putFullTrench } from '~testing/putFullTrench';
import { seededRandom } from '~testing/seededRandom';
import { copyOfApp, ENOSPC, testCore, testDevices, watchedApp } from '~testing/testCore';
import { saveDepth } from './contents';
import { firmPreference } from './firm';
import { readPreference, savePreference } from './preferences';
import { listTrenches, readTrench } from './readTrench';
import { deleteRecord } from './records';
import { holdReserve, recoveriesPreference, renewCopies } from './recovery';
import { sweep } from './sweep';
import { deleteTrench } from './trenches';

const PAGE = 4096;
const databaseIn = (folder) => path.join(folder, 'trenches.db');
const recoveries = (core) => readPreference(core, recoveriesPreference);

function damaged(folder, change) {
  const copy = copyOfApp(folder);
  const bytes = fs.readFileSync(databaseIn(copy));
  fs.writeFileSync(databaseIn(copy), change(bytes) ?? bytes);
  return copy;
}

const replacing = (text, other) => (bytes) => {
  expect(bytes.indexOf(text)).toBeGreaterThan(0);
  for (let at; (at = bytes.indexOf(text)) >= 0;) bytes.write(other, at);
};

/** Starts as the app does, and looks at the list. */
async function started(folder) {
  const core = await testCore(folder);
  await sweep(core);
  await listTrenches(core, { limit: 99 });
  return core;
}

const depthAt = (j, name, depthCm) =>
  saveDepth(j.core, j.id, { pointId: j.idOf(name), depthCm, reference: 'top_of_pipe' });

let installed, stored;

beforeAll(async () => {
  const j = await job({ points: 30 });
  for (let i = 1; i <= 20; i++) await j.photo(`P${i}`);
  await depthAt(j, 'P3', 1234);
  for (let i = 0; i < 4; i++) await putFullTrench(j.core);
  await savePreference(j.core, firmPreference, { name: 'Rør AS' });
  await renewCopies(j.core);
  [installed, stored] = [j.core.folder, await everythingIn(j.core)];
});

describe('with a second copy of every trench', () => {
  async function expectAllBack(folder) {
    const core = await started(folder);
    expect(await everythingIn(core)).toEqual(stored);
    expect(core.state.getState().strayPaths).toEqual([]);
    return core;
  }

  test.each(['emptied', 'removed'])(
    'a database that is %s comes back, and says from when',
    async (how) => {
      const folder = damaged(installed, () => Buffer.alloc(0));
      if (how === 'removed') fs.rmSync(databaseIn(folder));
      const core = await expectAllBack(folder);
      expect(readPreference(core, firmPreference)).toEqual({ name: 'Rør AS' });
      expect(recoveries(core)).toHaveLength(5);
      expect(recoveries(core)).toContainEqual({
        name: 'Job',
        copiedAt: expect.stringMatching(/^2027-01-06/),
        isWhole: false,
        lost: 0,
      });
      expect(recoveries(await expectAllBack(folder))).toEqual(recoveries(core));
    },
  );

  test('all comes back whichever page is zeroed or overwritten', async () => {
    const random = seededRandom(12);
    const pages = fs.statSync(databaseIn(installed)).size / PAGE;
    expect(pages).toBeGreaterThan(15);
    for (let at = 0; at < pages * PAGE; at += PAGE) {
      await expectAllBack(damaged(installed, (bytes) => bytes.fill(0, at, at + PAGE)));
      const noise = Buffer.from(Array.from({ length: 600 }, () => random() * 256));
      const from = at + Math.floor(random() * (PAGE - noise.length));
      await expectAllBack(damaged(installed, (bytes) => void noise.copy(bytes, from)));
    }
  });

  test('all comes back whichever byte of the header has a bit flipped', async () => {
    for (let at = 0; at < 100; at++) {
      // The version's last byte is how a newer app marks its database, which is left untouched.
      const bit = at === 63 ? 2 : 1 << (at % 8);
      await expectAllBack(damaged(installed, (bytes) => void (bytes[at] ^= bit)));
    }
  });

  test('a depth with one digit changed is never shown, and is exported as it was measured', async () => {
    const core = await testCore(damaged(installed, replacing('"depthCm":1234', '"depthCm":1934')));
    const other = await testCore();
    await importZip(other, await exportZip(core));
    expect(await everythingIn(other)).toEqual(stored);
    expect(recoveries(core)).toMatchObject([{ name: 'Job', isWhole: true }]);
  });

  test('a rebuild that finds the disk full at any write, and is then killed, loses nothing', async () => {
    const broken = damaged(installed, replacing('"depthCm":1234', '"depthCm":1934'));
    for (let failing = 0, failed = true; failed; failing++) {
      let count = 0;
      const core = await watchedApp(broken, () => {
        if (count++ >= failing) throw ENOSPC;
      });
      const error = await everythingIn(core).then(() => undefined, Object);
      failed = !!error;
      if (error) expect(isStorageFull(error)).toBe(true);
      else expect(failing).toBeGreaterThan(10);
      await expectAllBack(copyOfApp(core.folder));
    }
  });

  test('a deleted trench stays deleted', async () => {
    const core = await testCore(copyOfApp(installed));
    await deleteTrench(core, stored.trenches[0].trench.id);
    const after = await started(damaged(core.folder, () => Buffer.alloc(0)));
    expect((await everythingIn(after)).trenches).toEqual(stored.trenches.slice(1));
  });
});

describe('with edits since the second copy', () => {
  async function edited() {
    const j = await job({ points: 3 });
    await depthAt(j, 'P1', 1111);
    await depthAt(j, 'P2', 2000);
    await renewCopies(j.core);
    const [copied, older] = [j.records(), fs.readFileSync(databaseIn(j.core.folder))];
    await deleteRecord(j.core, j.id, 'depths', copied.depths[1].id);
    await depthAt(j, 'P3', 1333);
    return { j, copied, older, photo: await j.photo('P3') };
  }

  test('a damaged row comes from the copy, and the later edits stay', async () => {
    const { j } = await edited();
    const core = await started(damaged(j.core.folder, replacing(':1111', ':1911')));
    expect(await readTrench(core, j.id)).toEqual(j.records());
  });

  test('a damaged row that no copy has is counted, and the rest stays', async () => {
    const { j, copied } = await edited();
    const core = await started(damaged(j.core.folder, replacing(':1333', ':1933')));
    expect(await readTrench(core, j.id)).toEqual({ ...j.records(), depths: [copied.depths[0]] });
    expect(recoveries(core)).toMatchObject([{ name: 'Job', isWhole: false, lost: 1 }]);
  });

  test('an emptied database gives the copy, and the later photo is kept as a stray', async () => {
    const { j, copied, photo } = await edited();
    const folder = damaged(j.core.folder, () => Buffer.alloc(0));
    await started(folder);
    const core = await started(folder);
    expect(await readTrench(core, j.id)).toEqual(copied);
    expect(core.state.getState().strayPaths).toEqual([photo.filePath]);
    expect(await core.files.list('photos')).toEqual([photo.filePath]);
  });

  test('a database that has gone back in time gives way to the newer copy', async () => {
    const { j, older } = await edited();
    await renewCopies(j.core);
    expect(await readTrench(await started(damaged(j.core.folder, () => older)), j.id)).toEqual(
      j.records(),
    );
  });

  test('a copy that a kill cut short gives way to the one before, and is made again', async () => {
    const { j, copied } = await edited();
    const stops = [];
    await renewCopies(await watchedApp(j.core.folder, (folder) => stops.push(copyOfApp(folder))));
    expect(stops.length).toBeGreaterThan(3);
    const emptied = (folder) => started(damaged(folder, () => Buffer.alloc(0)));
    for (const folder of stops) {
      expect([copied, j.records()]).toContainEqual(await readTrench(await emptied(folder), j.id));
      await renewCopies(await testCore(folder));
      expect(await readTrench(await emptied(folder), j.id)).toEqual(j.records());
    }
  });

  test('damage while the app runs loses nothing of the open trench', async () => {
    const { j } = await edited();
    await j.core.database((sql) => sql.exec('DROP TABLE records'));
    await depthAt(j, 'P2', 90);
    expect(await j.afterRestart()).toEqual(j.records());
    expect(j.records().depths.map(({ depthCm }) => depthCm)).toEqual([1111, 1333, 90]);
  });
});

test('with no copy at all, a lost page takes only what was on it, and no photo', async () => {
  const bare = copyOfApp(installed);
  fs.rmSync(path.join(bare, 'copies'), { recursive: true });
  const count = ({ trenches }) =>
    trenches.flatMap((records) => Object.values(records).flat()).length;
  const [{ pageno }] = await nodeSql(databaseIn(bare)).all(
    `SELECT pageno FROM dbstat WHERE name = 'records' AND pagetype = 'leaf' ORDER BY path DESC LIMIT 1 OFFSET 1`,
    [],
  );
  const core = await started(
    damaged(bare, (bytes) => bytes.fill(0, (pageno - 1) * PAGE, pageno * PAGE)),
  );
  const left = await everythingIn(core);
  expect(left.files).toEqual(stored.files);
  expect(left.trenches[0]).toEqual(stored.trenches[0]);
  expect(count(left)).toBeLessThan(count(stored));
  expect(count(left)).toBeGreaterThan(count(stored) * 0.7);
  const hurt = left.trenches.filter(
    (records, i) => count({ trenches: [records] }) < count({ trenches: [stored.trenches[i]] }),
  );
  expect(recoveries(core)).toMatchObject(
    hurt.map(({ trench }) => ({ name: trench.name, isWhole: false })),
  );
  expect((await importZip(await testCore(), await exportZip(core))).imported).toBe(5);
  await deleteTrench(core, hurt[0].trench.id);
  expect(await listTrenches(core, { limit: 9 })).toHaveLength(4);
});

test('a busy database is not taken for a damaged one', async () => {
  const folder = copyOfApp(installed);
  await nodeSql(databaseIn(folder)).exec('BEGIN EXCLUSIVE');
  await expect(testCore(folder)).rejects.toThrow('locked');
  expect(fs.readFileSync(databaseIn(folder))).toEqual(fs.readFileSync(databaseIn(installed)));
});

describe('on a full disk', () => {
  const bytesIn = (folder) =>
    fs
      .readdirSync(folder, { recursive: true })
      .reduce((sum, name) => sum + fs.statSync(path.join(folder, name)).size, 0);

  /** SQLite can write only once `neededBytes` have been freed. */
  async function fullApp(folder, neededBytes) {
    let most = Infinity;
    const { sql } = testDevices(folder);
    const run = async (...statement) =>
      bytesIn(folder) > most ? Promise.reject(ENOSPC) : sql.run(...statement);
    const core = await testCore(folder, { sql: { ...sql, run } });
    most = bytesIn(folder) - neededBytes;
    return core;
  }

  test('the reserve lets a record and a trench be deleted', async () => {
    const { trench, depths } = stored.trenches[0];
    for (const deletion of [
      (core) => deleteRecord(core, trench.id, 'depths', depths[0].id),
      (core) => deleteTrench(core, trench.id),
    ]) {
      const folder = copyOfApp(installed);
      await holdReserve(await testCore(folder));
      await deletion(await fullApp(folder, 200_000));
      expect((await readTrench(await testCore(folder), trench.id))?.depths ?? []).toEqual([]);
    }
  });

  test('with the reserve spent, a trench’s own files make the room', async () => {
    const j = await job({ points: 1 });
    fs.writeFileSync(
      path.join(j.core.folder, (await j.photo('P1')).filePath),
      Buffer.alloc(90_000),
    );
    await deleteTrench(await fullApp(j.core.folder, 60_000), j.id);
    expect(await everythingIn(await testCore(j.core.folder))).toEqual({ trenches: [], files: {} });
  });
});
