import type * as en from '../en/reportScreen';

export const reportScreenTexts: typeof en.reportScreenTexts = {
  title: 'Rapport og eksport',
  generate: 'Lag PDF',
  generating: 'Lager PDF',
  share: 'Del PDF',
  preview: 'Forhåndsvisning av PDF-en',
  largePreview: 'Stor forhåndsvisning',
  pdf: 'PDF-rapport',
  about:
    'Plantegning, tabeller, grøftesnitt og bilder. Den lages på denne enheten og trenger ikke dekning.',
  outOfDate: 'Noe er endret siden forrige PDF. Lag den på nytt.',
  noPreview: 'Forhåndsvisningen kunne ikke vises. PDF-en kan likevel deles.',
  unprintable: (characters, texts, more) =>
    `PDF-en kan ikke vise ${characters}, og får et spørsmålstegn der: ${texts.map((text) => `«${text}»`).join(', ')}${more > 0 ? ` og ${more} til` : ''}.`,
  lacksFirm: 'Denne grøfta mangler firmaopplysninger som står i Innstillinger.',
  addFirm: 'Legg til firmaet mitt',
};
