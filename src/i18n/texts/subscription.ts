import { defineTexts } from '../language';

export const subscriptionTexts = defineTexts(
  {
    title: 'Subscription',
    subscribe: 'Subscribe',
    restore: 'Restore purchases',
    manage: 'Manage subscription',
    tryAgain: 'Try again',
    notNow: 'Not now',
    done: 'Done',
    status: 'Status',
    paidUntil: 'Runs until',
    checked: 'Last checked',
    plan: 'Plan',
    kind: { trial: 'Free trial', monthly: 'Monthly', yearly: 'Yearly', none: 'No subscription' },
    notChecked: 'Not checked yet',
    per: { monthly: 'a month', yearly: 'a year' },
    headline: 'Record before you backfill',
    included: 'Record and edit any number of trenches, with or without signal.',
    alwaysFree:
      'What you have recorded stays yours. Viewing, reports, exports, backup, import and deleting never need a subscription.',
    startNow: 'Start now, while you have signal. The trench may have none.',
    afterTrial: (days: number, price: string) => `Free for ${days} days, then ${price}.`,
    renewal:
      'Your store account is charged when you confirm, or when the free trial ends. The subscription renews at the same price unless you cancel it in your store account at least 24 hours before the period ends.',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    askingStore: 'Asking the store for prices…',
    unreachable: 'The store did not answer. Connect to the internet and try again.',
    purchasesOff:
      'Purchases are switched off on this device. Allow in-app purchases under Settings → Screen Time, or ask whoever manages it.',
    pending:
      'The store is waiting for payment or approval. Recording unlocks by itself when it goes through.',
    refused: (storeMessage: string) => `The store refused the purchase: ${storeMessage}`,
    subscribed: 'You can now record',
    restored: 'Subscription restored',
    nothingToRestore: 'This store account has no active subscription.',
    notice: {
      inactive: 'Subscribe to record and edit. Viewing, reports and exports still work.',
      unknown: 'Connect to the internet once, so that the app can check your subscription.',
      stale: 'Connect to the internet to refresh your subscription. You can still record.',
    },
  },
  {
    title: 'Abonnement',
    subscribe: 'Abonner',
    restore: 'Gjenopprett kjøp',
    manage: 'Administrer abonnement',
    tryAgain: 'Prøv igjen',
    notNow: 'Ikke nå',
    done: 'Ferdig',
    status: 'Status',
    paidUntil: 'Gjelder til',
    checked: 'Sist sjekket',
    plan: 'Betaling',
    kind: { trial: 'Prøveperiode', monthly: 'Månedlig', yearly: 'Årlig', none: 'Ikke abonnement' },
    notChecked: 'Ikke sjekket ennå',
    per: { monthly: 'i måneden', yearly: 'i året' },
    headline: 'Registrer før du fyller igjen',
    included: 'Registrer og endre så mange grøfter du vil, med eller uten dekning.',
    alwaysFree:
      'Det du har registrert, er ditt. Du kan alltid se, lage rapporter, eksportere, ta sikkerhetskopi, importere og slette uten abonnement.',
    startNow: 'Start nå, mens du har dekning. Det er ikke sikkert du har det ved grøfta.',
    afterTrial: (days, price) => `Gratis i ${days} dager, deretter ${price}.`,
    renewal:
      'Butikkontoen din belastes når du bekrefter, eller når prøveperioden er over. Abonnementet fornyes til samme pris hvis du ikke sier det opp i butikkontoen senest 24 timer før perioden utløper.',
    terms: 'Bruksvilkår',
    privacy: 'Personvernerklæring',
    askingStore: 'Henter priser fra butikken …',
    unreachable: 'Butikken svarte ikke. Koble til internett og prøv igjen.',
    purchasesOff:
      'Kjøp er slått av på denne enheten. Tillat kjøp i apper under Innstillinger → Skjermtid, eller spør den som administrerer enheten.',
    pending:
      'Butikken venter på betaling eller samtykke. Du kan registrere så snart kjøpet har gått gjennom.',
    refused: (storeMessage) => `Butikken avviste kjøpet: ${storeMessage}`,
    subscribed: 'Nå kan du registrere',
    restored: 'Abonnementet er gjenopprettet',
    nothingToRestore: 'Denne butikkontoen har ikke noe aktivt abonnement.',
    notice: {
      inactive:
        'Abonner for å registrere og endre. Du kan fortsatt se, lage rapport og eksportere.',
      unknown: 'Koble til internett én gang, så appen kan sjekke abonnementet ditt.',
      stale: 'Koble til internett for å oppdatere abonnementet. Du kan fortsatt registrere.',
    },
  },
);
