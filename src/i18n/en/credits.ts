/** The sources of the bundled map data, as their licences ask them to be named. */
export const creditTexts = {
  streets: '© OpenStreetMap contributors (ODbL)',
  overview: '© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0), Natural Earth',
  about:
    'The bundled map of Norway: border, coast and street level © OpenStreetMap contributors, ' +
    'under the Open Database Licence (openstreetmap.org/copyright). Place names from GeoNames ' +
    '(geonames.org), under CC BY 4.0. Roads, lakes and built-up areas in the location map ' +
    'from Natural Earth, in the public domain.',
};
