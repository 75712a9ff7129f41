import type { Core } from '@/actions/Core';
import { inTransaction } from '@/storage/Database';
import { writeFile } from '@/storage/storeFile';
import { writeTrench } from '@/storage/writeTrench';
import type { SeededTrench } from './seededTrench';

/** Stores a trench as if it had been recorded before this start, and gives its id. */
export async function putTrench(core: Core, { records, files }: SeededTrench): Promise<string> {
  for (const [path, bytes] of files) await writeFile(core.files, path, bytes);
  await core.database((sql) => inTransaction(sql, () => writeTrench(sql, records)));
  return records.trench.id;
}
