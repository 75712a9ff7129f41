import type { ReactElement } from 'react';
import { useShallow } from 'zustand/shallow';
import { draftPlaces } from '@/actions/drafts';
import type { TrenchRecords } from '@/trench/records';
import { useCoreState } from '../shared/state/useCore';
import { useTrench } from '../shared/state/useTrench';
import { Resume, useUnfinished } from '../unfinished/UnfinishedNotice';
import { trenchesAtWork } from '../unfinished/unfinishedWork';

function InTrench({ records }: { records: TrenchRecords }): ReactElement[] {
  return useUnfinished(records).map(({ path, title }) => (
    <Resume key={path} path={path} title={`${title}, ${records.trench.name}`} />
  ));
}

function InStoredTrench({ id }: { id: string }): ReactElement | null {
  const trench = useTrench(id);
  return typeof trench === 'string' ? null : <InTrench records={trench.records} />;
}

/** Leads back to all that was left, or cut off, in any trench but the one whose overview is beside. */
export function Unfinished({ besideId }: { besideId?: string }): ReactElement {
  const beforeTrench = useCoreState(useShallow((state) => draftPlaces(state, '')));
  const trenchIds = useCoreState(useShallow(trenchesAtWork));
  return (
    <>
      {beforeTrench.map((place) => (
        <Resume key={place.path} {...place} />
      ))}
      {trenchIds.map((id) => id !== besideId && <InStoredTrench key={id} id={id} />)}
    </>
  );
}
