import isEmpty from 'lodash/isEmpty';
import omitBy from 'lodash/omitBy';
import sumBy from 'lodash/sumBy';
import { DATA_NAME, FORMAT_VERSION, MANIFEST_NAME, type Manifest } from '@/exchange/backup/format';
import { packFiles } from '@/exchange/backup/packFiles';
import { dataWriter } from '@/exchange/backup/writeData';
import { exportFileName } from '@/exchange/fileName';
import { writeZip, type ZipInput } from '@/exchange/zip/writeZip';
import { refusal } from '@/i18n/Refusal';
import { backupTexts, refusalTexts } from '@/i18n/texts';
import { sourceOf } from '@/storage/storeFile';
import { selectTrench, selectTrenchStates } from '@/storage/trenchRows';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import type { Core } from '../Core';
import { firmIn } from '../firm';
import { namedFiles, troublesAmong, type FileTrouble, type NamedFile } from './fileTroubles';
import { requireSpace } from './requireSpace';

const FOLDER = 'outbox/backup';

export interface ExportedBackup {
  path: string;
  fileName: string;
  mimeType: string;
  exportedAt: string;
  trenchCount: number;
  /** Of each trench in it, by id. */
  fingerprints: Record<string, string>;
  troubles: FileTrouble[];
}

interface Contents {
  data: Uint8Array;
  files: NamedFile[];
  fingerprints: Record<string, string>;
  /** What the file is called. */
  name: string | undefined;
}

/** A trench takes one turn at the database, which rebuilds itself if it finds that one damaged. */
async function readContents(core: Core, progress: Progress, onlyId?: string): Promise<Contents> {
  const states = [...(await core.database(selectTrenchStates))].filter(
    ([id]) => id === (onlyId ?? id),
  );
  const isOwnWork = !onlyId && states.some(([, { isExample }]) => !isExample);
  const [writer, files, fingerprints] = [dataWriter(), [] as NamedFile[][], new Map()];
  let name;
  for (const [index, [id, { fingerprint }]] of states.entries()) {
    const pause = (): Promise<void> => progress(index / states.length);
    const records = await core.database((sql) => selectTrench(sql, id, pause));
    if (!records) continue;
    await writer.add(records, pause);
    files.push(namedFiles(records));
    fingerprints.set(id, fingerprint);
    // Only a real backup of everything gets the name under which it may replace an earlier one.
    name = isOwnWork ? 'Trench Recording' : records.trench.name;
  }
  const all = { files: files.flat(), fingerprints: Object.fromEntries(fingerprints) };
  return { data: await writer.bytes(() => progress(1)), name, ...all };
}

/** Writes every trench, or the one named, to a ZIP in the outbox. It needs no subscription. */
export async function exportBackup(
  core: Core,
  progress: Progress,
  trenchId?: string,
): Promise<ExportedBackup> {
  const { files, appVersion } = core;
  const exportedAt = core.now();
  const { data, name, fingerprints, ...contents } = await readContents(
    core,
    partOf(progress, 0, 0.1),
    trenchId,
  );
  if (name === undefined) {
    throw trenchId
      ? refusal(refusalTexts, (t) => t.trenchGone)
      : refusal(backupTexts, (t) => t.nothingToExport);
  }
  // The last one may be as large as all the photos together.
  await files.remove(FOLDER);
  const records = contents.files.map(({ record }) => record);
  await requireSpace(core, data.length + sumBy(records, 'sizeBytes'));

  let fraction = 0.1;
  const { inputs, missingFiles, damagedFiles } = packFiles(files, records, () =>
    progress(fraction),
  );
  const exportedBy = firmIn(core.state.getState());
  const manifest = (): Manifest => ({
    ...{ formatVersion: FORMAT_VERSION, appVersion, exportedAt },
    ...omitBy({ exportedBy, missingFiles, damagedFiles }, isEmpty),
  });
  const text = (): Uint8Array => new TextEncoder().encode(JSON.stringify(manifest(), null, 2));
  const all: ZipInput[] = [
    { name: DATA_NAME, size: data.length, open: async () => sourceOf(data) },
    ...inputs,
    // It comes last, when it is known which files were missing.
    { name: MANIFEST_NAME, size: 0, open: async () => sourceOf(text()) },
  ];
  const fileName = exportFileName({ name, updatedAt: exportedAt }, 'backup.zip');
  const path = `${FOLDER}/${fileName}`;
  await writeZip(files, path, all, (done) => progress((fraction = 0.1 + 0.9 * done)));

  const [missing, damaged] = [new Set(missingFiles), new Set(damagedFiles)];
  const troubles = troublesAmong(contents.files, ({ filePath }) =>
    missing.has(filePath) ? 'missing' : damaged.has(filePath) ? 'damaged' : undefined,
  );
  const trenchCount = Object.keys(fingerprints).length;
  const mimeType = 'application/zip';
  return { path, fileName, mimeType, exportedAt, trenchCount, fingerprints, troubles };
}
