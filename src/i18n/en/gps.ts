export const gpsTexts = {
  badge: {
    denied: 'No access',
    off: 'GPS off',
    approximate: 'Approximate only',
    searching: 'Searching…',
  },
  unknown: 'Accuracy unknown',
  spoken: (state: string): string => `Phone’s position: ${state}`,
  obstacle: {
    denied: 'Location access is off.',
    off: 'Location is switched off on this device.',
    approximate: 'The app gets only an approximate position.',
  },
  inVain: 'The phone finds no position.',
  useCrosshair: 'You can place points with the crosshair.',
  remedy: { denied: 'Allow', off: 'Switch on', approximate: 'Allow precise' },
  weak: (accuracy: string): string => `Accuracy is only ${accuracy}. Crosshair mode may be better.`,
};
