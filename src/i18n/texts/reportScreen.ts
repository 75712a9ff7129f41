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
  },
);
