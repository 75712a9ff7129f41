import fs from 'node:fs';
import path from 'node:path';
import { makeReport } from '@/actions/report';
import { putTrench } from './putTrench';
import { readPdf } from './readPdf';
import { testCore } from './testCore';

/** Makes the PDF and reads it back. `file` is where it lies. */
export async function readReport(core, records, language = 'en') {
  const made = await makeReport(core, records, language, async () => undefined);
  const file = path.join(core.folder, made.path);
  return { file, ...(await readPdf(fs.readFileSync(file))) };
}

export async function reportOf(seeded, language = 'en') {
  const core = await testCore();
  await putTrench(core, seeded);
  return readReport(core, seeded.records, language);
}
