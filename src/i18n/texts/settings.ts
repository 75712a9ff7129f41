import { defineTexts } from '../language';

export const settingsTexts = defineTexts(
  {
    language: 'Language',
    languages: { system: 'System', en: 'English', nb: 'Norwegian' },
    units: 'Units',
    metric: 'Metric: mm, cm and m',
    firm: 'Your firm',
    chooseLogo: 'Choose a logo',
    removeLogo: 'Remove the logo',
    firmHint: 'Goes into each new trench, and from there into its report. Saved as you type.',
    about: 'About',
    version: (version: string) => `Version ${version}`,
    recordsOnly:
      'The app only records. It does not judge depths, check against standards or plans, calculate volumes or approve anything.',
    privacy:
      'There is no account, and your trenches stay on this device until you share them. Only map pictures are fetched, which shows the map provider the area you look at.',
    fonts: 'Type: IBM Plex, under the SIL Open Font License. Icons: Lucide, under the ISC licence.',
  },
  {
    language: 'Språk',
    languages: { system: 'Følg telefonen', en: 'English', nb: 'Norsk' },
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
  },
);
