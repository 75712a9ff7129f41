import isEqual from 'lodash/isEqual';
import * as z from 'zod';
import { say } from '@/i18n/language';
import { stepTexts } from '@/i18n/texts';
import type { PickedFile } from '@/storage/Files';
import { readPicture, reencode } from '@/storage/picture/readPicture';
import { putRow, type Stamp } from '@/trench/edits/rows';
import { limits } from '@/trench/limits';
import type { TrenchRecords } from '@/trench/records';
import { logoSchema, type Firm } from '@/trench/schema';
import type { Core, CoreState } from './Core';
import { preferenceIn, savePreference, type Preference } from './preferences';
import { editTrench } from './writePath';

/** As it was typed, too long or not. */
export const firmPreference: Preference<Firm> = {
  key: 'firm',
  fallback: {},
  schema: z.record(z.string(), z.string()),
};

export const logoPreference: Preference<string | undefined> = {
  key: 'firmLogo',
  fallback: undefined,
  schema: logoSchema.shape.jpegBase64,
};

/** Every trench gets a copy, so the logo steps down until it is small. */
const LOGO_EDGES_PX = [600, 400, 280, 160, 80];

export async function saveLogo(core: Core, picked: PickedFile): Promise<void> {
  const picture = await readPicture(picked, 'notAPicture');
  for (const maxEdgePx of LOGO_EDGES_PX) {
    const jpeg = await reencode(core.images, picture, { maxEdgePx, quality: 0.9 });
    if (jpeg.length > limits.logoBytes) continue;
    return savePreference(core, logoPreference, btoa(String.fromCharCode(...jpeg)));
  }
}

/** A line that Settings marks as too long is left out. */
export function firmIn(state: CoreState): Firm {
  const lines = Object.entries(preferenceIn(state, firmPreference))
    .map(([name, text = '']) => [name, text.trim()] as const)
    .filter(([, text]) => text && text.length <= limits.labelChars);
  return Object.fromEntries(lines);
}

/** A colleague's trench keeps the firm that recorded it. */
const isOwn = ({ name }: Firm = {}, own: Firm): boolean => !name || name === own.name;

/** Fills in what the trench lacks of the firm in Settings, and changes nothing that it has. */
export function withOwnFirm(records: TrenchRecords, state: CoreState, stamp: Stamp): TrenchRecords {
  const { trench } = records;
  const own = firmIn(state);
  if (!isOwn(trench.firm, own)) return records;
  const firm = { ...own, ...trench.firm };
  const named = isEqual(firm, trench.firm ?? {})
    ? records
    : { ...records, trench: { ...trench, firm } };
  const jpegBase64 = preferenceIn(state, logoPreference);
  return jpegBase64 && named.logos.length === 0
    ? putRow(named, 'logos', { jpegBase64 }, stamp)
    : named;
}

/** Whether Settings has anything of the firm that this trench lacks. */
export function lacksOwnFirm(state: CoreState, records: TrenchRecords): boolean {
  const stamp = { now: records.trench.updatedAt, newId: () => 'logo' };
  return !records.trench.example && withOwnFirm(records, state, stamp) !== records;
}

export function addOwnFirm(core: Core, trenchId: string): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (records, stamp) => withOwnFirm(records, core.state.getState(), stamp),
    name: () => say(stepTexts, (t) => t.add(t.noun.firm)),
  });
}
