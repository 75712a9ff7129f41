import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { version1Tables } from '@/storage/version1Rows';
import { everythingIn, exportZip, importZip, unzipped } from '~testing/backups';
import { nodeSql } from '~testing/nodeSql';
import { copyOfApp, ENOSPC, testCore, testDevices } from '~testing/testCore';
import { draftPlaces } from './drafts';
import { readPreference } from './preferences';
import { listTrenches } from './readTrench';
import { recoveriesPreference } from './recovery';
import { setStatus } from './trenches';

// Made by version 1.0.0, with every field in use. Later versions must open them as they are.
const [archive, installed] = ['backup.zip', 'app'].map((name) => `testing/version1/${name}`);

async function installedWith(script) {
  const folder = copyOfApp(installed);
  const sql = nodeSql(path.join(folder, 'trenches.db'));
  await sql.exec(script);
  sql.close();
  return folder;
}

async function expectVersion1Trench(core) {
  const { 'data.json': data, 'manifest.json': manifest, ...files } = await unzipped(archive);
  const { trenches, files: stored } = await everythingIn(core);
  // What was taped is carried over as readings.
  const untaped = ({ measurements, taped, ...row }) => row;
  const rows = Object.fromEntries(version1Tables.map((table) => [table, data[table].map(untaped)]));
  expect(manifest.formatVersion).toBe(1);
  expect(trenches).toMatchObject([
    { trench: { ...data.trenches[0], filledOn: '2027-01-05' }, ...rows },
  ]);
  for (const name in files) expect(stored[name]).toBe(files[name].toString('base64'));
  const [{ trench, pointCount }] = await listTrenches(core, {
    search: 'åsveien karasjohka',
    limit: 9,
  });
  expect(pointCount).toBe(3);
  expect(readPreference(core, recoveriesPreference)).toEqual([]);
  expect((await setStatus(core, trench.id, 'open')).trench.status).toBe('open');
}

test('a version 1 database opens', async () => {
  await expectVersion1Trench(await testCore(copyOfApp(installed)));
});

test('a version 1 archive imports', async () => {
  const core = await testCore();
  await importZip(core, archive);
  await expectVersion1Trench(core);
});

test('version 1 drafts are kept, and one that cannot be read is passed over', async () => {
  const place = { path: '/new', title: 'New trench' };
  const draft = JSON.stringify({ typed: { name: 'Half' }, place });
  const core = await testCore(
    await installedWith(
      `INSERT INTO preferences VALUES ('/draft/new', '${draft}'), ('/draft/a', '{"typed":7}'), ('/draft/b', '{')`,
    ),
  );
  expect(draftPlaces(core.state.getState(), '')).toEqual([place]);
});

test('an upgrade that finds the disk full at any write leaves version 1 as it was', async () => {
  for (let failing = 0; ; failing++) {
    const folder = copyOfApp(installed);
    const { sql } = testDevices(folder);
    let count = 0;
    const [run, exec] = [sql.run, sql.exec].map(
      (write) =>
        async (...statement) =>
          count++ === failing ? Promise.reject(ENOSPC) : write(...statement),
    );
    await testCore(folder, { sql: { ...sql, run, exec } }).catch((error) =>
      expect(error).toBe(ENOSPC),
    );
    await expectVersion1Trench(await testCore(folder));
    if (count <= failing) return expect(failing).toBeGreaterThan(5);
  }
});

test('a damaged row in a version 1 database is counted, and the rest is upgraded', async () => {
  const core = await testCore(
    await installedWith(`UPDATE depths SET body = replace(body, ':180,', ':18x,')`),
  );
  const [{ depths, points, photos }] = (await everythingIn(core)).trenches;
  expect([depths.length, points.length, photos.length]).toEqual([1, 3, 1]);
  expect(readPreference(core, recoveriesPreference)).toMatchObject([{ lost: 1 }]);
  expect((await importZip(await testCore(), await exportZip(core))).imported).toBe(1);
});

test('a database from a newer app is left untouched, with a message', async () => {
  const folder = await installedWith('PRAGMA user_version = 3');
  const bytes = fs.readFileSync(path.join(folder, 'trenches.db'));
  await expect(testCore(folder)).rejects.toThrow('newer version of the app');
  expect(fs.readFileSync(path.join(folder, 'trenches.db')).equals(bytes)).toBe(true);
});
