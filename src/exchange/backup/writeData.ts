import { refusal } from '@/i18n/Refusal';
import { backupTexts } from '@/i18n/texts';
import { limits } from '@/trench/limits';
import { ROWS_PER_PAUSE } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import { arrayNames } from './format';

export interface DataWriter {
  add(records: TrenchRecords, pause: () => Promise<void>): Promise<void>;
  bytes(pause: () => Promise<void>): Promise<Uint8Array>;
}

/** Builds `data.json` a trench at a time, with a record on each line, in the order of recording. */
export function dataWriter(): DataWriter {
  const encoder = new TextEncoder();
  const pieces = arrayNames.map((): Uint8Array[] => []);
  let size = 0;
  return {
    async add(records, pause) {
      for (const [index, array] of arrayNames.entries()) {
        const rows: readonly object[] = array === 'trenches' ? [records.trench] : records[array];
        for (let at = 0; at < rows.length; at += ROWS_PER_PAUSE) {
          const lines = rows.slice(at, at + ROWS_PER_PAUSE).map((row) => JSON.stringify(row));
          const piece = encoder.encode(`${pieces[index]!.length ? ',' : ''}\n${lines.join(',\n')}`);
          pieces[index]!.push(piece);
          size += piece.length;
          await pause();
        }
      }
      // The rest is room for the arrays' names.
      if (size > limits.dataJsonBytes - 1000) throw refusal(backupTexts, (t) => t.tooManyRecords);
    },
    async bytes(pause) {
      const all = arrayNames
        .flatMap((array, index) => [
          encoder.encode(`${index === 0 ? '{' : '],'}\n"${array}": [`),
          ...pieces[index]!.splice(0),
        ])
        .concat([encoder.encode(']\n}\n')]);
      const whole = new Uint8Array(all.reduce((sum, { length }) => sum + length, 0));
      let at = 0;
      for (const piece of all) {
        whole.set(piece, at);
        at += piece.length;
        await pause();
      }
      return whole;
    },
  };
}
