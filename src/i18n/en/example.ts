/** What is written in the example trench. */
export const exampleTexts = {
  name: 'Water and sewer to a house',
  note: 'An example. The house and the measurements are made up, and the pictures are drawings.',
  house: 'House',
  kerb: 'Kerb',
  lampPost: 'the lamp post',
  blue: 'blue',
  sleeved: 'In a protective sleeve for the first 2 m from the wall.',
  wallEntry: 'All three pipes pass under the foundation wall.',
  crossing: 'Grey cable, about 25 mm, crossing above the pipes. Not on the locating survey.',

  bend: '30° long bends on sewer and stormwater.',
  stopValve: 'Telescopic spindle. Blue lid, level with the ground.',
  brass: 'Brass',
  connection: 'Joined to the existing service pipes at the road.',
  layers: {
    geotextile: 'Geotextile',
    bedding: 'Bedding, 8–16 mm',
    sideFill: 'Side fill, 8–16 mm',
    cover: 'Cover, 8–16 mm',
    backfill: 'Excavated soil',
    topsoil: 'Topsoil',
  },
  byHand: 'Tamped by hand',
  byPlate: 'Plate compactor, in 30 cm lifts',
  captions: {
    exampleWallEntry: 'The pipes at the foundation wall',
    examplePipes: 'Water, sewer and stormwater on the bedding',
    exampleCrossing: 'Unknown cable crossing above the pipes',
    exampleStopValve: 'Stop valve with its spindle and lid',
  },
};
