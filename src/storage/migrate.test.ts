import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { nodeSql } from '~testing/nodeSql';
import { scratchFolder } from '~testing/testCore';
import { migrate } from './migrate';

const [first, second] = ['CREATE TABLE a (x); INSERT INTO a VALUES (1)', 'UPDATE a SET x = x + 1'];
const stateOf = (sql) => sql.all('SELECT x, user_version FROM a, pragma_user_version', []);

test('runs each script that the database has not had, once', async () => {
  const sql = nodeSql();
  await migrate(sql, [first]);
  await migrate(sql, [first, second]);
  await migrate(sql, [first, second]);
  expect(await stateOf(sql)).toEqual([{ x: 2, user_version: 2 }]);
});

test('a script that fails halfway leaves the version before it', async () => {
  const sql = nodeSql();
  await expect(migrate(sql, [first, `${second}; DROP TABLE none`])).rejects.toThrow('none');
  expect(await stateOf(sql)).toEqual([{ x: 1, user_version: 1 }]);
});

test('a database from a newer app is left untouched, with a message', async () => {
  const file = path.join(scratchFolder(), 'trenches.db');
  await migrate(nodeSql(file), [first, second]);
  const bytes = fs.readFileSync(file);
  await expect(migrate(nodeSql(file), [first])).rejects.toThrow('newer version of the app');
  expect(fs.readFileSync(file).equals(bytes)).toBe(true);
});
