import { defineTexts } from '../language';

/** What is written in the example trench. */
export const exampleTexts = defineTexts(
  {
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
  },
  {
    name: 'Vann og avløp til enebolig',
    note: 'Et eksempel. Huset og målene er oppdiktet, og bildene er tegninger.',
    house: 'Hus',
    kerb: 'Kantstein',
    lampPost: 'lyktestolpen',
    blue: 'blå',
    sleeved: 'I varerør de første 2 m fra grunnmuren.',
    wallEntry: 'Alle tre rørene går under grunnmuren.',
    crossing: 'Grå kabel, ca. 25 mm, krysser over rørene. Ikke med i kabelpåvisningen.',

    bend: '30° langbend på spillvann og overvann.',
    stopValve: 'Teleskopspindel. Blått lokk i høyde med terrenget.',
    brass: 'Messing',
    connection: 'Koblet til eksisterende stikkledninger ved veien.',
    layers: {
      geotextile: 'Fiberduk',
      bedding: 'Fundament, pukk',
      sideFill: 'Sidefylling, pukk',
      cover: 'Beskyttelseslag',
      backfill: 'Stedlige masser',
      topsoil: 'Matjord',
    },
    byHand: 'Håndstampet',
    byPlate: 'Vibroplate, i lag på 30 cm',
    captions: {
      exampleWallEntry: 'Rørene ved grunnmuren',
      examplePipes: 'Vann, spillvann og overvann på fundamentet',
      exampleCrossing: 'Ukjent kabel krysser over rørene',
      exampleStopValve: 'Stoppekran med spindel og lokk',
    },
  },
);
