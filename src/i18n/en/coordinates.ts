export const coordinateTexts = {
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
  readAs: (position: string): string => `Read as ${position}`,
  compass: { north: 'N', south: 'S', east: 'E', west: 'W' },
  height: (metres: string): string => `height ${metres}\u00a0m`,
  addPoint: 'Add point',
};
