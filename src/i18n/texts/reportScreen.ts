import { defineTexts } from '../language';

export const reportScreenTexts = defineTexts(
  {
    title: 'Report/Export',
    generate: 'Generate PDF',
    generating: 'Making the PDF',
    share: 'Share PDF',
    preview: 'Preview of the PDF',
    largePreview: 'Large preview',
    pdf: 'PDF report',
    about:
      'The plan, tables, cross-section and photos. It is made on this device and needs no signal.',
    outOfDate: 'Something has changed since the last PDF. Generate it again.',
    noPreview: 'The preview could not be shown. The PDF can still be shared.',
    unprintable: (characters: string, texts: string[], more: number) =>
      `The PDF cannot print ${characters}, and has a question mark there: ${texts.map((text) => `“${text}”`).join(', ')}${more > 0 ? ` and ${more} more` : ''}.`,
    lacksFirm: 'This trench lacks some of your firm’s details from Settings.',
    addFirm: 'Add my firm',
  },
  {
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
  },
);
