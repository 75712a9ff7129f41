import { buf as crc32Of } from 'crc-32';
import { refusal } from '@/i18n/Refusal';
import { backupTexts } from '@/i18n/texts/backup';
import { selectBodies } from '@/storage/backupRows';
import type { ByteSink } from '@/storage/Files';
import type { Sql } from '@/storage/Sql';
import { limits } from '@/trench/limits';
import type { Progress } from '@/trench/Progress';
import type { Attachment, Photo, Trench } from '@/trench/schema';
import { arrayNames } from './format';

export interface WrittenData {
  size: number;
  crc32: number;
  trenches: Trench[];
  fileRecords: (Photo | Attachment)[];
}

/** Writes `data.json`, a record on each line. Call it in one turn, so that the tables agree. */
export async function writeData(
  sql: Sql,
  sink: ByteSink,
  trenchId: string | undefined,
  progress: Progress,
): Promise<WrittenData> {
  const written: WrittenData = { size: 0, crc32: 0, trenches: [], fileRecords: [] };
  const { trenches, fileRecords } = written;
  const kept: Record<string, unknown[]> = {
    trenches,
    photos: fileRecords,
    attachments: fileRecords,
  };
  const encoder = new TextEncoder();
  let pending = '';

  async function flush(): Promise<void> {
    const bytes = encoder.encode(pending);
    pending = '';
    written.size += bytes.length;
    written.crc32 = crc32Of(bytes, written.crc32) >>> 0;
    if (written.size > limits.dataJsonBytes) throw refusal(backupTexts, (t) => t.tooManyRecords);
    await sink.write(bytes);
  }

  for (const [index, array] of arrayNames.entries()) {
    pending += `${index === 0 ? '{' : ','}\n"${array}": [`;
    let separator = '\n';
    await selectBodies(sql, array, trenchId, async (bodies) => {
      pending += separator + bodies.join(',\n');
      separator = ',\n';
      kept[array]?.push(...bodies.map((body) => JSON.parse(body)));
      await flush();
      await progress(index / arrayNames.length);
    });
    pending += ']';
  }
  pending += '\n}\n';
  await flush();
  return written;
}
