import type { ReactElement } from 'react';
import { backupTexts } from '@/i18n/texts/backup';
import { Screen } from '@/ui/Screen';
import { useTexts } from '@/ui/useTexts';
import { JobProgress } from '../shared/JobProgress';
import type { Job } from '../shared/useJob';

/** Cancel lies away from where the main action was, so a double tap does not undo itself. */
export function Working({ job, label }: { job: Job; label: string }): ReactElement {
  return (
    <Screen title={useTexts(backupTexts).title}>
      <JobProgress job={job} label={label} />
    </Screen>
  );
}
