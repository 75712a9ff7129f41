import { useEffect, useState, type ReactElement } from 'react';
import { listPlans, subscribe } from '@/actions/subscription';
import { subscriptionTexts } from '@/i18n/texts';
import type { Plan, PlanKind, PurchaseOutcome } from '@/subscription/EntitlementProvider';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/Choices';
import { tell, toast } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { explain } from '../shared/commands/explain';
import { useAction } from '../shared/commands/useAction';
import { goBack } from '../shared/navigation/routes';
import { useCore } from '../shared/state/useCore';
import { RestoreButton, StoreLinks } from './storeControls';

type Plans =
  | { status: 'asking' }
  | { status: 'listed'; plans: Plan[] }
  | { status: 'unreachable'; error: unknown; retry(): void };

function usePlans(): Plans {
  const core = useCore();
  const [state, setState] = useState<Plans>({ status: 'asking' });
  useEffect(() => {
    if (state.status !== 'asking') return;
    const retry = (): void => setState({ status: 'asking' });
    listPlans(core).then(
      (plans) => setState({ status: 'listed', plans }),
      (error: unknown) => setState({ status: 'unreachable', error, retry }),
    );
  }, [core, state]);
  return state;
}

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
          {/* Apple's rule 3.1.2: what is charged must stand out more than any trial. */}
          {plan && (
            <Text variant="title" maxFontSizeMultiplier={1.6}>
              {priceOf(plan)}
            </Text>
          )}
          {!!plan?.trialDays && (
            <Text variant="small" maxFontSizeMultiplier={1.6}>
              {t.afterTrial(plan.trialDays, priceOf(plan))}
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
        <Heading>{t.headline}</Heading>
        <Text>{t.included}</Text>
        <Text>{t.startNow}</Text>
      </Stack>
      {offer.status === 'asking' && <Notice tone="quiet" text={t.askingStore} />}
      {offer.status === 'unreachable' && (
        <Notice
          text={explain(offer.error, language)}
          action={{ label: t.tryAgain, onPress: offer.retry }}
        />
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
