import { defineTexts } from '../language';

export const demoSubscriptionTexts = defineTexts(
  {
    title: 'Demo subscription',
    hint: 'This build has no store, and nothing is charged. Choose what the store would answer.',
    trial: 'Trial',
    expired: 'Expired',
    unreachable: 'Store unreachable',
  },
  {
    title: 'Demoabonnement',
    hint: 'Denne utgaven har ingen butikk, og ingenting blir belastet. Velg hva butikken ville svart.',
    trial: 'Prøveperiode',
    expired: 'Utløpt',
    unreachable: 'Butikken svarer ikke',
  },
);
