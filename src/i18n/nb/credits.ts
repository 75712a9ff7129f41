import type * as en from '../en/credits';

export const creditTexts: typeof en.creditTexts = {
  streets: '© OpenStreetMap-bidragsytere (ODbL)',
  overview: '© OpenStreetMap-bidragsytere (ODbL), GeoNames (CC BY 4.0), Natural Earth',
  about:
    'Norgeskartet i appen: grense, kyst og gatekart © OpenStreetMap-bidragsytere, under Open ' +
    'Database Licence (openstreetmap.org/copyright). Stedsnavn fra GeoNames (geonames.org), ' +
    'under CC BY 4.0. Veier, innsjøer og tettsteder i oversiktskartet er fra Natural Earth, ' +
    'som er fritt tilgjengelig.',
};
