export const reportScreenTexts = {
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
  unprintable: (characters: string, texts: string[], more: number): string =>
    `The PDF cannot print ${characters}, and has a question mark there: ${texts.map((text) => `“${text}”`).join(', ')}${more > 0 ? ` and ${more} more` : ''}.`,
  lacksFirm: 'This trench lacks some of your firm’s details from Settings.',
  addFirm: 'Add my firm',
};
