import { defineTexts } from '../language';

/** The sources of the bundled map data, as their licences ask them to be named. */
export const creditTexts = defineTexts(
  {
    streets: '© OpenStreetMap contributors (ODbL)',
    overview: '© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0), Natural Earth',
    about:
      'The bundled map of Norway: border, coast and street level © OpenStreetMap contributors, ' +
      'under the Open Database Licence (openstreetmap.org/copyright). Place names from GeoNames ' +
      '(geonames.org), under CC BY 4.0. Roads, lakes and built-up areas in the location map ' +
      'from Natural Earth, in the public domain.',
  },
  {
    streets: '© OpenStreetMap-bidragsytere (ODbL)',
    overview: '© OpenStreetMap-bidragsytere (ODbL), GeoNames (CC BY 4.0), Natural Earth',
    about:
      'Norgeskartet i appen: grense, kyst og gatekart © OpenStreetMap-bidragsytere, under Open ' +
      'Database Licence (openstreetmap.org/copyright). Stedsnavn fra GeoNames (geonames.org), ' +
      'under CC BY 4.0. Veier, innsjøer og tettsteder i oversiktskartet er fra Natural Earth, ' +
      'som er fritt tilgjengelig.',
  },
);
