import type * as en from '../en/demoSubscription';

export const demoSubscriptionTexts: typeof en.demoSubscriptionTexts = {
  title: 'Demoabonnement',
  hint: 'Denne utgaven har ingen butikk, og ingenting blir belastet. Velg hva butikken ville svart.',
  trial: 'Prøveperiode',
  expired: 'Utløpt',
  unreachable: 'Butikken svarer ikke',
};
