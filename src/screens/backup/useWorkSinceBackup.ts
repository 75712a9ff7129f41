import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import {
  backedUpPreference,
  hasWorkSinceBackup,
  lastBackupPreference,
} from '@/actions/backup/lastBackup';
import { useCore, useCoreState, usePreference } from '../shared/state/useCore';

export function useWorkSinceBackup(): { lastBackupAt: string | undefined; hasWork: boolean } {
  const core = useCore();
  // Beneath the map, every point would otherwise cost a query here.
  const isFocused = useIsFocused();
  const revision = useCoreState((state) => (isFocused ? state.revision : undefined));
  const lastBackupAt = usePreference(lastBackupPreference);
  const backedUp = usePreference(backedUpPreference);
  const [hasWork, setHasWork] = useState(false);
  useEffect(() => {
    hasWorkSinceBackup(core).then(setHasWork, () => setHasWork(true));
  }, [core, revision, backedUp]);
  return { lastBackupAt, hasWork };
}
