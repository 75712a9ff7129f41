import { router, usePathname } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { useEffect, type ReactElement } from 'react';
import { entitlementPreference, savePreference } from '@/actions/preferences';
import { trialOfferedPreference } from '@/actions/subscription';
import { terms, trenchTexts } from '@/i18n/texts';
import { Empty } from '@/ui/Empty';
import { Pane, Screen } from '@/ui/Screen';
import { useTexts } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { useAttempt } from '../shared/commands/useAction';
import { useCore, usePreference } from '../shared/state/useCore';
import { useTrenchListPane } from './useTrenchListPane';

/** Opens the offer from the trench list, the first time the store says there is no subscription. */
function TrialOffer(): null {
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

export function TrenchListScreen(): ReactElement {
  const t = useTexts(trenchTexts);
  const { appName } = useTexts(terms);
  const list = useTrenchListPane();
  return (
    <>
      <TrialOffer />
      {useWide() ? (
        <Screen beside={<Pane {...list} />} title={appName}>
          <Empty icon={Route} title={t.pickOne} text={t.pickOneHint} />
        </Screen>
      ) : (
        <Screen {...list} />
      )}
    </>
  );
}
