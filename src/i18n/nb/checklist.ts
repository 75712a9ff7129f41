import type * as en from '../en/checklist';

export const checklistTexts: typeof en.checklistTexts = {
  title: 'Før gjenfylling',
  progress: (done, all) => `${done} av ${all}`,
  meaning: 'En hake betyr bare «registrert».',
  recorded: (count) => `${count} registrert`,
  nothing: 'Ingenting registrert',
  item: {
    line: 'Trasé med minst to punkter',
    water: 'Vannledning',
    sewer: 'Spillvann',
    drain: 'Drensledning',
    cable: 'Kabel eller trekkerør',
    fall: 'Fall',
    warningTape: 'Varselbånd',
    connection: 'Tilknytning',
    chamber: 'Kum',
    depth: 'Dybde',
    photo: 'Bilde',
    backfill: 'Gjenfyllingslag',
  },
};
