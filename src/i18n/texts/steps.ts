import { defineTexts } from '../language';

/** Names for the steps that Undo takes back. */
export const stepTexts = defineTexts(
  {
    add: (what: string) => `add ${what}`,
    edit: (what: string) => `edit ${what}`,
    move: (what: string) => `move ${what}`,
    delete: (what: string) => `delete ${what}`,
    closeRing: 'close ring',
    openRing: 'open ring',
    noun: {
      details: 'details',
      lines: 'branch',
      areas: 'area',
      figure: 'taped figure',
      ties: 'tape ties',
      linearInstallations: 'installation',
      pointInstallations: 'installation',
      depths: 'depth',
      photos: 'photo',
      attachments: 'attachment',
      backfillLayers: 'layer',
      backfill: 'backfill',
    },
  },
  {
    add: (what) => `legg til ${what}`,
    edit: (what) => `endre ${what}`,
    move: (what) => `flytt ${what}`,
    delete: (what) => `slett ${what}`,
    closeRing: 'lukk ring',
    openRing: 'åpne ring',
    noun: {
      details: 'opplysninger',
      lines: 'sidegrøft',
      areas: 'område',
      figure: 'målt figur',
      ties: 'mål',
      linearInstallations: 'ledning',
      pointInstallations: 'del',
      depths: 'dybde',
      photos: 'bilde',
      attachments: 'vedlegg',
      backfillLayers: 'lag',
      backfill: 'gjenfylling',
    },
  },
);
