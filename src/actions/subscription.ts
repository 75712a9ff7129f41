import * as z from 'zod';
import { refusal } from '@/i18n/Refusal';
import { subscriptionTexts } from '@/i18n/texts';
import {
  demoStates,
  planKinds,
  PurchasesOff,
  type DemoState,
  type Plan,
  type PlanKind,
  type PurchaseOutcome,
  type StoreAnswer,
} from '@/subscription/EntitlementProvider';
import type { Core } from './Core';
import {
  entitlementPreference,
  readPreference,
  savePreference,
  type Preference,
} from './preferences';

export const demoPreference: Preference<DemoState> = {
  key: 'demoSubscription',
  fallback: 'trial',
  schema: z.enum([...demoStates, ...planKinds]),
};

const flag = (key: string): Preference<boolean> => ({ key, fallback: false, schema: z.boolean() });

/** The trial is offered unasked only once, and never to someone who has been subscribed. */
export const trialOfferedPreference = flag('trialOffered');

/** The phone forbade purchases when the store was last asked, so connecting would not help. */
export const purchasesOffPreference = flag('purchasesOff');

async function ask<Answer>(core: Core, question: Promise<Answer>): Promise<Answer> {
  function note(isOff: boolean): void {
    if (isOff === readPreference(core, purchasesOffPreference)) return;
    void savePreference(core, purchasesOffPreference, isOff).catch(() => undefined);
  }
  try {
    const answer = await question;
    note(false);
    return answer;
  } catch (cause) {
    const isOff = cause instanceof PurchasesOff;
    note(isOff);
    const noAnswer = refusal(subscriptionTexts, (t) => (isOff ? t.purchasesOff : t.unreachable));
    throw Object.assign(noAnswer, { cause });
  }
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
  await keep(core, await ask(core, core.store.getEntitlement()), question);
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
  return ask(core, core.store.getPlans());
}

export async function subscribe(core: Core, plan: PlanKind): Promise<PurchaseOutcome> {
  const outcome = await ask(core, core.store.purchase(plan));
  if (outcome.status === 'purchased') await keep(core, outcome.answer);
  return outcome;
}

/** Whether there was a subscription to restore. */
export async function restorePurchases(core: Core): Promise<boolean> {
  const answer = await ask(core, core.store.restore());
  await keep(core, answer);
  return answer.active;
}
