import type * as en from '../en/settings';

export const settingsTexts: typeof en.settingsTexts = {
  language: 'Språk',
  systemLanguage: 'Følg telefonen',
  languages: { en: 'English', nb: 'Norsk' },
  units: 'Måleenheter',
  metric: 'Metriske: mm, cm og m',
  firm: 'Firmaet ditt',
  chooseLogo: 'Velg logo',
  removeLogo: 'Fjern logoen',
  firmHint: 'Legges inn i hver ny grøft, og derfra i rapporten. Lagres mens du skriver.',
  about: 'Om appen',
  version: (version) => `Versjon ${version}`,
  recordsOnly:
    'Appen registrerer bare. Den vurderer ikke dybder, sjekker ikke mot standarder eller planer, regner ikke ut volum og godkjenner ingenting.',
  privacy:
    'Du har ingen konto, og grøftene blir på denne enheten til du deler dem. Bare kartbilder hentes, og da ser kartleverandøren hvilket område du ser på.',
  fonts: 'Skrift: IBM Plex, under SIL Open Font License. Ikoner: Lucide, under ISC-lisensen.',
};
