import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { entitlementPreference, savePreference } from '@/actions/preferences';
import { trialOfferedPreference } from '@/actions/subscription';
import { useAttempt } from '../shared/commands/useAction';
import { useCore, usePreference } from '../shared/state/useCore';

/** Opens the offer from the trench list, the first time the store says there is no subscription. */
export function TrialOffer(): null {
  const core = useCore();
  const attempt = useAttempt();
  const isOnList = usePathname() === '/';
  const offered = usePreference(trialOfferedPreference);
  const isDue = usePreference(entitlementPreference)?.active === false && !offered && isOnList;

  useEffect(() => {
    if (!isDue) return;
    void attempt(() => savePreference(core, trialOfferedPreference, true));
    router.navigate('/subscribe');
  }, [attempt, core, isDue]);

  return null;
}
