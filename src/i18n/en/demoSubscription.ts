export const demoSubscriptionTexts = {
  title: 'Demo subscription',
  hint: 'This build has no store, and nothing is charged. Choose what the store would answer.',
  trial: 'Trial',
  expired: 'Expired',
  unreachable: 'Store unreachable',
};
