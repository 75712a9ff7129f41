import { refusal } from '@/i18n/Refusal';
import { backupTexts, refusalTexts } from '@/i18n/texts';
import type { Core } from '../Core';

/** Refuses at once, and not minutes into the work. */
export async function requireSpace(core: Core, bytes: number): Promise<void> {
  const shortMb = Math.ceil((bytes - (await core.files.freeBytes())) / 1e6);
  if (shortMb <= 0) return;
  throw refusal(
    refusalTexts,
    (t, language) => `${t.storageFull} ${backupTexts[language].needsSpace(shortMb)}`,
  );
}
