import type * as en from '../en/coordinates';

export const coordinateTexts: typeof en.coordinateTexts = {
  title: 'Skriv koordinater',
  coordinates: 'Koordinater',
  hint: 'Bredde- og lengdegrad, UTM eller en kartlenke',
  fault: {
    unreadable:
      'Dette er ikke en posisjon. Skriv den som 59,90750 10,75310 eller 32V 598049 6642408.',
    outOfRange: 'Tallene er verken grader eller UTM. Se om det mangler et siffer.',
    emptyLink: 'Lenken inneholder ikke stedet. Åpne den, og kopier koordinatene derfra.',
    otherSystem: 'Appen kjenner ikke dette systemet. Bruk EUREF89 UTM, NTM eller grader.',
  },
  system: 'Koordinatsystem',
  chooseSystem: 'Velg sonen som tallene er oppgitt i.',
  order: { latLon: 'Breddegrad først', lonLat: 'Lengdegrad først' },
  readAs: (position) => `Lest som ${position}`,
  compass: { north: 'N', south: 'S', east: 'Ø', west: 'V' },
  height: (metres) => `høyde ${metres}\u00a0m`,
  addPoint: 'Legg til punkt',
};
