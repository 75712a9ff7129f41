import type * as en from '../en/gps';

export const gpsTexts: typeof en.gpsTexts = {
  badge: {
    denied: 'Ingen tilgang',
    off: 'GPS av',
    approximate: 'Bare omtrentlig',
    searching: 'Søker …',
  },
  unknown: 'Ukjent nøyaktighet',
  spoken: (state) => `Telefonens posisjon: ${state}`,
  obstacle: {
    denied: 'Appen har ikke tilgang til posisjon.',
    off: 'Posisjon er slått av på denne enheten.',
    approximate: 'Appen får bare omtrentlig posisjon.',
  },
  inVain: 'Telefonen finner ingen posisjon.',
  useCrosshair: 'Du kan sette punkter med trådkorset.',
  remedy: { denied: 'Tillat', off: 'Slå på', approximate: 'Tillat nøyaktig' },
  weak: (accuracy) => `Nøyaktigheten er bare ${accuracy}. Trådkorset kan være bedre.`,
};
