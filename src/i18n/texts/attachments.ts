import { defineTexts } from '../language';

export const attachmentTexts = defineTexts(
  {
    attachment: 'Attachment',
    add: 'Add attachment',
    adding: 'Adding attachment…',
    saved: 'Attachment saved',
    none: 'No attachments yet',
    noneHint:
      'Keep the excavation plan or the locating survey with the trench, as a PDF or a picture.',
    open: 'Open',
    edit: (title: string) => `Edit ${title}`,
    quoted: (title: string) => `“${title}”`,
    picture: 'Picture',
    locked: 'This PDF has a password.',
    unreadable: 'This PDF cannot be shown here. Share it to open it in another app.',
    password: 'Password',
    wrongPassword: 'That is not the password.',
  },
  {
    attachment: 'Vedlegg',
    add: 'Legg til vedlegg',
    adding: 'Legger til vedlegg …',
    saved: 'Vedlegg lagret',
    none: 'Ingen vedlegg ennå',
    noneHint:
      'Ta vare på graveplanen eller kabelpåvisningen sammen med grøfta, som PDF eller bilde.',
    open: 'Åpne',
    edit: (title) => `Endre ${title}`,
    quoted: (title) => `«${title}»`,
    picture: 'Bilde',
    locked: 'Denne PDF-en har passord.',
    unreadable: 'Denne PDF-en kan ikke vises her. Del den for å åpne den i en annen app.',
    password: 'Passord',
    wrongPassword: 'Feil passord.',
  },
);
