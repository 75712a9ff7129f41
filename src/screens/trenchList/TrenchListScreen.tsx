import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { terms, trenchTexts } from '@/i18n/texts';
import { Empty } from '@/ui/Empty';
import { Pane, Screen } from '@/ui/Screen';
import { useTexts } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { TrialOffer } from '../subscription/TrialOffer';
import { useTrenchListPane } from './useTrenchListPane';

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
