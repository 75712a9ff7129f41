import type { CoreState } from '@/actions/Core';
import { draftPlaces, type DraftPlace } from '@/actions/drafts';
import type { Language } from '@/i18n/language';
import { tables, type TrenchRecords } from '@/trench/records';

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
  _language: Language,
): DraftPlace[] {
  const { id, name } = records.trench;
  return (
    draftPlaces(state, id)
      .filter((place) => isStillPossible(records, place))
      // Version 1 put the trench's name in the title.
      .map(({ path, title }) => ({ path, title: title.replace(`, ${name}`, '') }))
  );
}
