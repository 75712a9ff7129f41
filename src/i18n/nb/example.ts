import type * as en from '../en/example';

export const exampleTexts: typeof en.exampleTexts = {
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
};
