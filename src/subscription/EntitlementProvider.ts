import type { Texts } from '@/i18n/language';
import type { Entitlement } from './entitlement';

export const planKinds = ['monthly', 'yearly'] as const;
export type PlanKind = (typeof planKinds)[number];

export interface Plan {
  kind: PlanKind;
  /** As the store writes it, in the buyer's currency. */
  price: string;
  /** Left out when this buyer has had the trial. */
  trialDays?: number;
}

/** What the store says. The app notes when. */
export type StoreAnswer = Omit<Entitlement, 'checkedAt'>;

export const notSubscribed: StoreAnswer = { active: false, kind: 'none' };

export type PurchaseOutcome =
  | { status: 'purchased'; answer: StoreAnswer }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'refused'; storeMessage: string };

export const demoStates = ['trial', 'expired', 'unreachable'] as const;
export type DemoState = (typeof demoStates)[number] | PlanKind;

/** The stand-in's switch. It brings its own words, so that a release holds no trace of it. */
export interface Demo {
  texts: Texts<Record<'title' | 'hint' | (typeof demoStates)[number], string>>;
  read(): DemoState;
  choose(state: DemoState): void;
}

/** The phone forbids purchases. The store then answers nothing, however good the signal. */
export class PurchasesOff extends Error {}

/** The platform's store. A call that has no definite answer rejects. */
export interface EntitlementProvider {
  getEntitlement(): Promise<StoreAnswer>;
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanKind): Promise<PurchaseOutcome>;
  restore(): Promise<StoreAnswer>;
  /** Opens the store's own page, where a subscription is changed or ended. */
  manage?(): Promise<void>;
  /** Calls back when the answer may have changed. Returns a function that stops it. */
  onChange(listener: () => void): () => void;
  /** The stores require both beside an offer. */
  links?: { terms: string; privacy?: string };
  /** Only the stand-in has this. */
  demo?: Demo;
}
