import fs from 'node:fs';
import { expect, test } from 'vitest';
import { tables } from '@/trench/records';
import { everythingIn, importZip, unzipped } from '~testing/backups';
import { scratchFolder, testCore } from '~testing/testCore';
import { listTrenches } from './readTrench';
import { setStatus } from './trenches';

// Made by version 1.0.0, with every field in use. Later versions must open them as they are.
const [archive, installed] = ['backup.zip', 'app'].map((name) => `testing/version1/${name}`);

async function expectVersion1Trench(core) {
  const { 'data.json': data, 'manifest.json': manifest, ...files } = await unzipped(archive);
  const { trenches, files: stored } = await everythingIn(core);
  const rows = Object.fromEntries(tables.map((table) => [table, data[table] ?? []]));
  expect(manifest.formatVersion).toBe(1);
  expect(trenches).toMatchObject([{ trench: data.trenches[0], ...rows }]);
  for (const name in files) expect(stored[name]).toBe(files[name].toString('base64'));
  const [{ trench, pointCount }] = await listTrenches(core, { search: 'åsveien', limit: 9 });
  expect(pointCount).toBe(3);
  expect((await setStatus(core, trench.id, 'open')).trench.status).toBe('open');
}

test('a version 1 database opens', async () => {
  const folder = scratchFolder();
  fs.cpSync(installed, folder, { recursive: true });
  await expectVersion1Trench(await testCore(folder));
});

test('a version 1 archive imports', async () => {
  const core = await testCore();
  await importZip(core, archive);
  await expectVersion1Trench(core);
});
