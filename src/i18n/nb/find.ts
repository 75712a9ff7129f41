import type * as en from '../en/find';

export const findTexts: typeof en.findTexts = {
  title: (point) => `Finn ${point}`,
  noPointsTitle: 'Ingen punkter å finne',
  noPoints: 'Legg til et punkt i kartet først.',
  directions: ['nord', 'nordøst', 'øst', 'sørøst', 'sør', 'sørvest', 'vest', 'nordvest'],
  towards: (direction) => `mot ${direction}`,
  onTheClock: (hour) => `Pila peker mot klokka ${hour}`,
  north: 'N',
  byCompass: 'Hold telefonen vannrett, unna stål, og følg pila.',
  northUp: 'Uten kompass: nord er opp, som på et kart.',
  near: 'Nærmere enn telefonen kan skille',
  nearHint: 'Herfra bruker du målene og bildene.',
  waiting: 'Venter på telefonens posisjon',
  recordedPosition: 'Registrert posisjon',
  tooPoor: 'Posisjonen er for dårlig til å vise vei',
  tooPoorHint: 'Gå etter skissen og målene, eller vent under åpen himmel.',
  sketch: (point) => `Skisse av ${point} og det punktet er målt fra`,
  readings: 'Med målebånd',
  noTies: 'Det er ikke registrert mål til dette punktet.',
};
