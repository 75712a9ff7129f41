import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { everythingIn, exportZip, importZip } from '~testing/backups';
import { putFullTrench } from '~testing/putFullTrench';
import { scratchFolder, testCore } from '~testing/testCore';

async function zippedAgain(...options) {
  const [core, cwd] = [await testCore(), scratchFolder()];
  await putFullTrench(core);
  execFileSync('unzip', ['-q', await exportZip(core), '-d', 'My backup'], { cwd });
  execFileSync('zip', ['-qr', ...options, 'again.zip', 'My backup'], { cwd });
  return { core, file: `${cwd}/again.zip` };
}

test.each(['-9', '-0', '-fz', '-fd'])('unzip, then zip %s, changes nothing', async (option) => {
  const [{ core, file }, to] = [await zippedAgain(option), await testCore()];
  await importZip(to, file);
  expect(await everythingIn(to)).toEqual(await everythingIn(core));
});

test('an archive with a password says so', async () => {
  const { core, file } = await zippedAgain('-P', 'secret');
  await expect(importZip(core, file)).rejects.toThrow('has a password');
});
