import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { demoPreference } from '@/actions/subscription';
import { subscriptionTexts } from '@/i18n/texts';
import { demoStates, type Demo, type DemoState } from '@/subscription/EntitlementProvider';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/Choices';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useTexts } from '@/ui/useTexts';
import { useCore, useEntitled, usePreference } from '../shared/state/useCore';
import { RestoreButton, StoreLinks, SubscriptionStatus } from './storeControls';

function DemoSwitch({ demo }: { demo: Demo }): ReactElement {
  const t = useTexts(demo.texts);
  return (
    <>
      <Choices<DemoState>
        label={t.title}
        choices={demoStates.map((value) => ({ value, label: t[value] }))}
        value={usePreference(demoPreference)}
        onChange={(state) => demo.choose(state)}
      />
      <Text variant="small" tone="pencil">
        {t.hint}
      </Text>
    </>
  );
}

export function SubscriptionSettings(): ReactElement {
  const t = useTexts(subscriptionTexts);
  const { demo } = useCore().store;
  const entitled = useEntitled();
  return (
    <Section title={t.title}>
      <SubscriptionStatus />
      {!entitled && <Button label={t.subscribe} onPress={() => router.navigate('/subscribe')} />}
      <RestoreButton />
      <StoreLinks />
      {demo && <DemoSwitch demo={demo} />}
    </Section>
  );
}
