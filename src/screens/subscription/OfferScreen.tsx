import { useState, type ReactElement } from 'react';
import { subscribe } from '@/actions/subscription';
import { subscriptionTexts } from '@/i18n/texts/subscription';
import type { Plan, PlanKind, PurchaseOutcome } from '@/subscription/EntitlementProvider';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/Choices';
import { tell, toast } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { goBack } from '../shared/routes';
import { useAction } from '../shared/useAction';
import { useCore } from '../shared/useCore';
import { RestoreButton } from './RestoreButton';
import { StoreLinks } from './StoreLinks';
import { usePlans } from './usePlans';

export function OfferScreen(): ReactElement {
  const t = useTexts(subscriptionTexts);
  const language = useLanguage();
  const core = useCore();
  const { run, busy } = useAction();
  const offer = usePlans();
  const [chosen, setChosen] = useState<PlanKind>();
  const [outcome, setOutcome] = useState<PurchaseOutcome>();
  const plans = offer.status === 'listed' ? offer.plans : [];
  const plan = plans.find(({ kind }) => kind === chosen) ?? plans[0];
  const priceOf = ({ price, kind }: Plan): string => `${price} ${t.per[kind]}`;

  async function buy(kind: PlanKind): Promise<void> {
    const result = await subscribe(core, kind);
    setOutcome(result);
    if (result.status === 'refused') void tell(t.refused(result.storeMessage));
    if (result.status === 'purchased') {
      toast(t.subscribed);
      goBack();
    }
  }

  return (
    <Screen
      title={t.title}
      onBack={() => goBack()}
      footer={
        <>
          {outcome?.status === 'pending' && <Notice text={t.pending} />}
          {plan && (
            <Text variant="strong">
              {plan.trialDays ? t.afterTrial(plan.trialDays, priceOf(plan)) : priceOf(plan)}
            </Text>
          )}
          <Button
            kind="main"
            label={t.subscribe}
            disabled={!plan || busy}
            onPress={() => plan && run(() => buy(plan.kind))}
          />
        </>
      }
    >
      <Stack>
        <Heading>{plan?.trialDays ? t.tryFree(plan.trialDays) : t.headline}</Heading>
        <Text>{t.included}</Text>
        <Text>{t.startNow}</Text>
      </Stack>
      {offer.status === 'asking' && <Notice tone="quiet" text={t.askingStore} />}
      {offer.status === 'unreachable' && (
        <Notice text={t.unreachable} action={{ label: t.tryAgain, onPress: offer.retry }} />
      )}
      {plan && (
        <Choices
          list
          label={t.plan}
          choices={plans.map((each) => ({
            value: each.kind,
            label: `${t.kind[each.kind]}: ${priceOf(each)}`,
          }))}
          value={plan.kind}
          onChange={setChosen}
        />
      )}
      <Text>{t.alwaysFree}</Text>
      <Text variant="small" tone="pencil">
        {core.store.demo?.texts[language].hint ?? t.renewal}
      </Text>
      <RestoreButton />
      <StoreLinks />
      <Button kind="quiet" label={t.notNow} onPress={() => goBack()} />
    </Screen>
  );
}
