import type * as en from '../en/map';

export const mapTexts: typeof en.mapTexts = {
  background: 'Bakgrunnskart',
  showBeneath: 'Vis under grøfta',
  layer: {
    streets: 'Gatekart',
    satellite: 'Flyfoto',
    topo: 'Topografisk norgeskart',
    plain: 'Rutenett, uten dekning',
  },
  scale: (length) => `Målestokk, ${length}`,
};
