import { refusal } from '@/i18n/Refusal';
import { subscriptionTexts } from '@/i18n/texts/subscription';
import type {
  DemoState,
  Plan,
  PlanKind,
  PurchaseOutcome,
  StoreAnswer,
} from '@/subscription/EntitlementProvider';
import type { Core } from './Core';
import {
  entitlementPreference,
  readPreference,
  savePreference,
  type Preference,
} from './preferences';

export const demoPreference: Preference<DemoState> = { key: 'demoSubscription', fallback: 'trial' };

/** The trial is offered unasked only once, and never to someone who has been subscribed. */
export const trialOfferedPreference: Preference<boolean> = { key: 'trialOffered', fallback: false };

function noAnswer(cause: unknown): never {
  throw Object.assign(
    refusal(subscriptionTexts, (t) => t.unreachable),
    { cause },
  );
}

let questionsAsked = 0;
const lastAnswered = new WeakMap<Core, number>();

/** A slow answer to an earlier question never replaces the answer to a later one. */
async function keep(core: Core, answer: StoreAnswer, question = ++questionsAsked): Promise<void> {
  if (question < (lastAnswered.get(core) ?? 0)) return;
  lastAnswered.set(core, question);
  await Promise.all([
    savePreference(core, entitlementPreference, { ...answer, checkedAt: core.now() }),
    answer.active && savePreference(core, trialOfferedPreference, true),
  ]);
}

/** Rejects when the store gives no answer, and the last known one then stands. */
export async function refreshEntitlement(core: Core): Promise<void> {
  const question = ++questionsAsked;
  await keep(core, await core.store.getEntitlement().catch(noAnswer), question);
}

/** Asks the store now and whenever it may have news. Returns a function that stops asking. */
export function followEntitlement(core: Core): () => void {
  const { demo } = core.store;
  const refresh = (): void =>
    void Promise.allSettled([
      demo && savePreference(core, demoPreference, demo.read()),
      refreshEntitlement(core),
    ]);
  demo?.choose(readPreference(core, demoPreference));
  refresh();
  return core.store.onChange(refresh);
}

export function listPlans(core: Core): Promise<Plan[]> {
  return core.store.getPlans().catch(noAnswer);
}

export async function subscribe(core: Core, plan: PlanKind): Promise<PurchaseOutcome> {
  const outcome = await core.store.purchase(plan).catch(noAnswer);
  if (outcome.status === 'purchased') await keep(core, outcome.answer);
  return outcome;
}

/** Whether there was a subscription to restore. */
export async function restorePurchases(core: Core): Promise<boolean> {
  const answer = await core.store.restore().catch(noAnswer);
  await keep(core, answer);
  return answer.active;
}
