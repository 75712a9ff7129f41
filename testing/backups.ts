import fs from 'node:fs';
import path from 'node:path';
import JSZip from 'jszip';
import { exportBackup } from '@/actions/backup/exportBackup';
import { importBackup } from '@/actions/backup/importBackup';
import { previewBackup } from '@/actions/backup/previewBackup';
import { selectTrench, selectTrenchStates } from '@/storage/trenchRows';
import { pickedFile } from './nodeFiles';
import { scratchFolder } from './testCore';

export const noProgress = async () => {};

/** Exports, and gives the archive's place on disk. */
export async function exportZip(core, trenchId?) {
  return path.join(core.folder, (await exportBackup(core, noProgress, trenchId)).path);
}

export async function importZip(core, file, onDuplicate = 'skip', progress = noProgress) {
  const { backup, close } = await previewBackup(core, pickedFile(file), progress);
  return importBackup(core, backup, () => onDuplicate, progress).finally(close);
}

/** Every trench as the database has it, and every stored file's bytes, orphans included. */
export async function everythingIn(core) {
  const trenches = await core.database(async (sql) => {
    const ids = [...(await selectTrenchStates(sql)).keys()].sort();
    return Promise.all(ids.map((id) => selectTrench(sql, id)));
  });
  const paths = [...(await core.files.list('photos')), ...(await core.files.list('attachments'))];
  const bytesOf = (file) => fs.readFileSync(path.join(core.folder, file), 'base64');
  return { trenches, files: Object.fromEntries(paths.map((file) => [file, bytesOf(file)])) };
}

export function fileOf(bytes) {
  const file = path.join(scratchFolder(), 'picked');
  fs.writeFileSync(file, bytes);
  return file;
}

/** An archive by another ZIP writer than the app's. A plain object is written as JSON. */
export async function zipOf(entries, options = {}) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) {
    if (content === undefined) continue;
    const bytes = content.constructor === Object ? JSON.stringify(content) : content;
    zip.file(name, bytes, { createFolders: false });
  }
  return fileOf(await zip.generateAsync({ type: 'nodebuffer', ...options }));
}

/** The entries of an archive, with its two JSON files parsed. */
export async function unzipped(file) {
  const zip = await JSZip.loadAsync(fs.readFileSync(file), { checkCRC32: true });
  const entries = {};
  for (const [name, entry] of Object.entries(zip.files)) {
    const bytes = await entry.async('nodebuffer');
    entries[name] = name.endsWith('.json') ? JSON.parse(bytes.toString()) : bytes;
  }
  return entries;
}
