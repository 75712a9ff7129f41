import uniq from 'lodash/uniq';
import { create } from 'zustand';
import type { Core } from '@/actions/Core';
import { prepareCopies } from '@/actions/photos/copies';
import { readInbox } from '@/actions/photos/inbox';
import { saveWaitingPhoto, type Outcome } from '@/actions/photos/saveWaiting';
import { camera } from '@/device/camera';
import { buzz } from '@/device/haptics';
import type { Language } from '@/i18n/language';
import { photoTexts } from '@/i18n/texts/photos';
import { tell, toast } from '@/ui/messages';

const REFUSALS_TOLD = 3;

/** A waiting photo that needs the user: for a point, or with the error that stopped its save. */
export interface Held {
  id: string;
  error?: unknown;
}

/** It lives outside any screen, because the one that opened the camera has often gone. */
export const usePhotoSaving = create<{ savingIds: string[]; held: Held[] }>(() => ({
  savingIds: [],
  held: [],
}));

/** The photos stay in the inbox. */
export function putOff(ids: readonly string[]): void {
  usePhotoSaving.setState(({ held }) => ({ held: held.filter(({ id }) => !ids.includes(id)) }));
}

function announce(outcomes: readonly Outcome[], language: Language): void {
  const t = photoTexts[language];
  const savedAt = outcomes.flatMap((outcome) =>
    outcome.kind === 'saved' ? outcome.pointName : [],
  );
  const causes = outcomes.flatMap((outcome) =>
    outcome.kind === 'refused' ? outcome.refusal.words[language] : [],
  );
  if (savedAt.length > 0) toast(t.savedAt(savedAt.length, uniq(savedAt).join(', ')));
  if (causes.length > 0) {
    const untold = causes.splice(REFUSALS_TOLD).length;
    void tell(causes.concat(untold ? t.moreRefused(untold) : []).join('\n\n'));
  }
  if (causes.length > 0 || outcomes.some(({ kind }) => kind === 'failed')) buzz('failed');
  else if (savedAt.length > 0) buzz('saved');
}

async function saveEach(core: Core, ids: readonly string[], language: Language): Promise<void> {
  const outcomes: Outcome[] = [];
  const newlyHeld: Held[] = [];
  for (const id of ids) {
    const waiting = readInbox(core).waiting.find((photo) => photo.id === id);
    const outcome = waiting ? await saveWaitingPhoto(core, camera, waiting) : undefined;
    if (outcome) outcomes.push(outcome);
    if (outcome?.kind === 'needsPoint') newlyHeld.push({ id });
    if (outcome?.kind === 'failed') newlyHeld.push({ id, error: outcome.error });
    usePhotoSaving.setState(({ savingIds }) => ({
      savingIds: savingIds.filter((other) => other !== id),
    }));
  }
  putOff(ids);
  usePhotoSaving.setState(({ held }) => ({ held: held.concat(newlyHeld) }));
  announce(outcomes, language);
  for (const outcome of outcomes)
    if (outcome.kind === 'saved') void prepareCopies(core, outcome.photo);
}

let lastTurn = Promise.resolve();

/** Saves these photos of the inbox, says how that went, and holds up those that need the user. */
export function saveWaitingPhotos(
  core: Core,
  ids: readonly string[],
  language: Language,
): Promise<void> {
  usePhotoSaving.setState(({ savingIds }) => ({ savingIds: uniq(savingIds.concat(ids)) }));
  return (lastTurn = lastTurn.then(() => saveEach(core, ids, language)));
}
