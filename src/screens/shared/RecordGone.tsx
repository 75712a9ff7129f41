import { useEffect, type ReactElement } from 'react';
import { savePreference } from '@/actions/preferences';
import { refusalTexts } from '@/i18n/texts/refusals';
import { useTexts } from '@/ui/useTexts';
import { Gone } from './Gone';
import type { TrenchScreenProps } from './trenchRoute';
import { useCore } from './useCore';
import { DRAFT_MARK } from './useDraftForm';

/** Stands in for a form about something deleted, and drops the drafts that lead the list here. */
export function RecordGone({ records, params }: TrenchScreenProps): ReactElement {
  const core = useCore();
  const trenchId = records.trench.id;
  const goneId = encodeURIComponent(params.record ?? params.point ?? '');

  useEffect(() => {
    for (const key of Object.keys(core.state.getState().preferences)) {
      if (!key.startsWith(trenchId + DRAFT_MARK) || !key.endsWith(`=${goneId}`)) continue;
      void savePreference(core, { key }, undefined).catch(() => undefined);
    }
  }, [core, trenchId, goneId]);

  return <Gone message={useTexts(refusalTexts).recordGone} />;
}
