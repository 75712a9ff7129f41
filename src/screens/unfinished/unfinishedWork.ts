import uniq from 'lodash/uniq';
import type { CoreState } from '@/actions/Core';
import { draftPlaces, type DraftPlace } from '@/actions/drafts';
import { editorPreference, unfinishedTask } from '@/actions/editorState';
import { inboxPreference, waitingPhotosIn } from '@/actions/photos/inbox';
import { preferenceIn } from '@/actions/preferences';
import type { Language } from '@/i18n/language';
import { terms } from '@/i18n/texts';
import { tables, type TrenchRecords } from '@/trench/records';
import { trenchPath } from '../shared/navigation/routes';

/** A draft about a record that is gone waits unseen, since Undo may bring the record back. */
function isStillPossible(records: TrenchRecords, { path }: DraftPlace): boolean {
  return [...path.matchAll(/[?&](?:record|point|line|stretch)=([^&]+)/g)].every(([, id]) =>
    tables.some((table) => table !== 'deletions' && records[table].some((row) => row.id === id)),
  );
}

/** All that was begun in a trench and is not a record yet, and so is in no report or backup. */
export function unfinishedWork(
  state: CoreState,
  records: TrenchRecords,
  language: Language,
): DraftPlace[] {
  const { id, name } = records.trench;
  const drafts = draftPlaces(state, id)
    .filter((place) => isStillPossible(records, place))
    // Version 1 put the trench's name in the title.
    .map(({ path, title }) => ({ path, title: title.replace(`, ${name}`, '') }));
  const task = unfinishedTask(state, records, language);
  const photos = waitingPhotosIn(state, id);
  return [
    ...(task ? [{ path: trenchPath(id, 'map'), title: task }] : []),
    ...drafts,
    ...(photos
      ? [{ path: trenchPath(id, 'photos'), title: terms[language].count.photos(photos) }]
      : []),
  ];
}

/** The trenches that may have something unfinished, found without loading any. */
export function trenchesAtWork(state: CoreState): string[] {
  const owners = Object.keys(state.preferences).flatMap(
    (key) => /^([^/]+)\/(?:draft\/|editor$)/.exec(key)?.[1] ?? [],
  );
  const withPhotos = preferenceIn(state, inboxPreference).waiting.map(({ trenchId }) => trenchId);
  return uniq([
    ...uniq(owners).filter(
      (id) => preferenceIn(state, editorPreference(id)).task || draftPlaces(state, id).length,
    ),
    ...withPhotos,
  ]);
}
