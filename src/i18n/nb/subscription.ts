import type * as en from '../en/subscription';

export const subscriptionTexts: typeof en.subscriptionTexts = {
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
    inactive: 'Abonner for å registrere og endre. Du kan fortsatt se, lage rapport og eksportere.',
    unknown: 'Koble til internett én gang, så appen kan sjekke abonnementet ditt.',
    stale: 'Koble til internett for å oppdatere abonnementet. Du kan fortsatt registrere.',
  },
};
