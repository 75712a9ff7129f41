import { useEffect, useState } from 'react';
import { hasWorkSinceBackup, lastBackupPreference } from '@/actions/lastBackup';
import { useCore, useCoreState, usePreference } from '../shared/useCore';

export function useWorkSinceBackup(): { lastBackupAt: string | undefined; hasWork: boolean } {
  const core = useCore();
  const revision = useCoreState((state) => state.revision);
  const lastBackupAt = usePreference(lastBackupPreference);
  const [hasWork, setHasWork] = useState(false);
  useEffect(() => {
    hasWorkSinceBackup(core).then(setHasWork, () => setHasWork(true));
  }, [core, revision, lastBackupAt]);
  return { lastBackupAt, hasWork };
}
