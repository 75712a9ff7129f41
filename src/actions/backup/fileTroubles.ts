import { fileTables } from '@/exchange/backup/format';
import type { FileFault } from '@/exchange/backup/unpackFile';
import { pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { StoredFile } from '@/trench/schema';

/** A photo or attachment whose file is not as it was stored. */
export interface FileTrouble {
  trenchName: string;
  table: (typeof fileTables)[number];
  /** A photo's point, or an attachment's title. */
  label: string;
  filePath: string;
  fault: FileFault;
}

export type NamedFile = Omit<FileTrouble, 'fault'> & { record: StoredFile & { id: string } };

export function namedFiles(records: TrenchRecords): NamedFile[] {
  return fileTables.flatMap((table) =>
    records[table].map((record) => ({
      trenchName: records.trench.name,
      table,
      label: 'pointId' in record ? pointName(records, record.pointId) : record.title,
      filePath: record.filePath,
      record,
    })),
  );
}

export function troublesAmong(
  files: readonly NamedFile[],
  faultOf: (record: NamedFile['record']) => FileFault | undefined,
): FileTrouble[] {
  return files.flatMap(({ record, ...named }) => {
    const fault = faultOf(record);
    return fault ? { ...named, fault } : [];
  });
}
