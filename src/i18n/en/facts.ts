/** Words for the exported facts that no form has a label for, by their names in the exports. */
export const factTexts = {
  labels: {
    found: 'As found',
    imported_from: 'From the file',
    recorded_at: 'Recorded',
    branches_from: 'Branches from',
    ring: 'Closed ring',
    whole_line: 'Whole line',
    holds_pipes: 'The pipes lie in this layer',
    file: 'File',
    damaged: 'The file is damaged',
    also_recorded_by: 'Also recorded by',
    example: 'Example',
    copied_at: 'Copy made',
    created_at: 'Begun',
    updated_at: 'Last changed',
    closed_at: 'Closed',
  },
  photo: 'Photo',
  outsideZone: (names: string): string => `Too far from this zone to be placed: ${names}`,
  notSurveyed: 'not surveyed',
};
