import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { controlTexts, refusalTexts, terms } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Screen } from '@/ui/Screen';
import { useTexts } from '@/ui/useTexts';
import { goBack } from './routes';

/** Where a link leads when there is nothing at its end. */
export function Gone({ message }: { message: string }): ReactElement {
  const t = useTexts(controlTexts);
  return (
    <Screen
      title={useTexts(terms).appName}
      onBack={goBack}
      footer={<Button kind="main" label={t.toTrenches} onPress={() => router.dismissTo('/')} />}
    >
      <Empty icon={SearchX} title={message} />
    </Screen>
  );
}

/** Stands in for a form about something deleted. */
export function RecordGone(): ReactElement {
  return <Gone message={useTexts(refusalTexts).recordGone} />;
}
