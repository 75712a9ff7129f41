import { useEffect, useState, type ReactElement } from 'react';
import { addOwnFirm, lacksOwnFirm } from '@/actions/firm';
import type { Unprintable } from '@/actions/report';
import { reportScreenTexts } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import { Notice } from '@/ui/Notice';
import { useTexts } from '@/ui/useTexts';
import { useRecording } from '../shared/commands/useRecording';
import { useCore, useCoreState } from '../shared/state/useCore';
import { UnfinishedNotice } from '../unfinished/UnfinishedNotice';
import { loadReportCode } from './useReport';

const [MOST_CHARACTERS, MOST_TEXTS] = [12, 3];

/** This also loads the report's code, while the user reads the screen. */
function useUnprintable(records: TrenchRecords): Unprintable | undefined {
  const [found, setFound] = useState<Unprintable>();
  useEffect(() => {
    let isWanted = true;
    loadReportCode()
      .then(({ unprintableIn }) => unprintableIn(records))
      .then((unprintable) => isWanted && setFound(unprintable))
      // Generate PDF then fails in the same way, and says why.
      .catch(() => undefined);
    return () => void (isWanted = false);
  }, [records]);
  return found;
}

/** What the PDF would lack. None of it stands in the way of making one. */
export function ReportNotices({ records }: { records: TrenchRecords }): ReactElement {
  const core = useCore();
  const t = useTexts(reportScreenTexts);
  const { entitled, record } = useRecording(records);
  const lacksFirm = useCoreState((state) => lacksOwnFirm(state, records));
  const unprintable = useUnprintable(records);
  const addFirm = (): unknown => record(() => addOwnFirm(core, records.trench.id));
  return (
    <>
      <UnfinishedNotice records={records} />
      {lacksFirm && entitled && (
        <Notice text={t.lacksFirm} action={{ label: t.addFirm, onPress: addFirm }} />
      )}
      {unprintable && (
        <Notice
          text={t.unprintable(
            unprintable.characters.slice(0, MOST_CHARACTERS).join(' '),
            unprintable.excerpts.slice(0, MOST_TEXTS),
            unprintable.excerpts.length - MOST_TEXTS,
          )}
        />
      )}
    </>
  );
}
