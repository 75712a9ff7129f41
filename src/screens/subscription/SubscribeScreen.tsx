import type { ReactElement } from 'react';
import { subscriptionTexts } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { useTexts } from '@/ui/useTexts';
import { goBack } from '../shared/navigation/routes';
import { useEntitled } from '../shared/state/useCore';
import { OfferScreen } from './OfferScreen';
import { SubscriptionStatus } from './storeControls';

/** A subscriber is offered nothing: Google Play would sell the second plan beside the first. */
export function SubscribeScreen(): ReactElement {
  const t = useTexts(subscriptionTexts);
  if (!useEntitled()) return <OfferScreen />;
  return (
    <Screen
      title={t.title}
      onBack={() => goBack()}
      footer={<Button kind="main" label={t.done} onPress={() => goBack()} />}
    >
      <Heading>{t.subscribed}</Heading>
      <SubscriptionStatus />
      <Text>{t.alwaysFree}</Text>
    </Screen>
  );
}
