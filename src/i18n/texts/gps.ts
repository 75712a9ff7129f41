import { defineTexts } from '../language';

export const gpsTexts = defineTexts(
  {
    badge: {
      denied: 'No access',
      off: 'GPS off',
      approximate: 'Approximate only',
      searching: 'Searching…',
    },
    unknown: 'Accuracy unknown',
    spoken: (state: string) => `Phone’s position: ${state}`,
    obstacle: {
      denied: 'Location access is off.',
      off: 'Location is switched off on this device.',
      approximate: 'The app gets only an approximate position.',
    },
    inVain: 'The phone finds no position.',
    useCrosshair: 'You can place points with the crosshair.',
    remedy: { denied: 'Allow', off: 'Switch on', approximate: 'Allow precise' },
    weak: (accuracy: string) => `Accuracy is only ${accuracy}. Crosshair mode may be better.`,
  },
  {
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
  },
);
