import type { Language } from '@/i18n/language';
import { exampleTexts } from '@/i18n/texts';
import { storeFile } from '@/storage/storeFile';
import { exampleTrench, type ExamplePicture } from '@/trench/exampleTrench';
import type { TrenchRecords } from '@/trench/records';
import type { StoredFile } from '@/trench/schema';
import { withNoSteps, type Core } from './Core';
import { photoPath } from './photos';
import { announceFiles } from './releaseFiles';
import { commit } from './writePath';

async function storePicture(core: Core, name: ExamplePicture): Promise<StoredFile> {
  const path = photoPath(core.newId());
  await announceFiles(core, [path]);
  const source = (await core.assets.open(name))!;
  return storeFile(core.files, path, source).finally(() => source.close());
}

/** It records nothing of the user's, so it needs no subscription. */
export async function addExample(core: Core, language: Language): Promise<TrenchRecords> {
  const pictures = {} as Record<ExamplePicture, StoredFile>;
  try {
    for (const name of Object.keys(exampleTexts.en.captions) as ExamplePicture[]) {
      pictures[name] = await storePicture(core, name);
    }
    const records = exampleTrench(language, pictures, { now: core.now(), newId: core.newId });
    return await core.database((sql) => commit(core, sql, withNoSteps(records)));
  } catch (error) {
    for (const { filePath } of Object.values(pictures)) {
      await core.files.remove(filePath).catch(() => undefined);
    }
    throw error;
  }
}
