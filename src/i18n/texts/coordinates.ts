import { defineTexts } from '../language';

export const coordinateTexts = defineTexts(
  {
    title: 'Type coordinates',
    coordinates: 'Coordinates',
    hint: 'Latitude and longitude, UTM or a link to a map',
    fault: {
      unreadable: 'This is not a position. Write it like 59.90750, 10.75310 or 32V 598049 6642408.',
      outOfRange: 'These numbers are neither degrees nor UTM. Check that no digit is missing.',
      emptyLink: 'This link does not hold the place. Open it, and copy the coordinates there.',
      otherSystem: 'The app does not know this system. Use EUREF89 UTM, NTM or degrees.',
    },
    system: 'Coordinate system',
    chooseSystem: 'Choose the zone that the numbers are in.',
    order: { latLon: 'Latitude first', lonLat: 'Longitude first' },
    readAs: (position: string) => `Read as ${position}`,
    compass: { north: 'N', south: 'S', east: 'E', west: 'W' },
    height: (metres: string) => `height ${metres}\u00a0m`,
    addPoint: 'Add point',
  },
  {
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
  },
);
