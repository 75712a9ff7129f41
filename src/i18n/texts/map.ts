import { defineTexts } from '../language';

export const mapTexts = defineTexts(
  {
    background: 'Background map',
    showBeneath: 'Show under the trench',
    layer: {
      streets: 'Street map',
      satellite: 'Satellite',
      topo: 'Topographic map of Norway',
      plain: 'Grid, without signal',
    },
    scale: (length: string) => `Scale bar, ${length}`,
  },
  {
    background: 'Bakgrunnskart',
    showBeneath: 'Vis under grøfta',
    layer: {
      streets: 'Gatekart',
      satellite: 'Flyfoto',
      topo: 'Topografisk norgeskart',
      plain: 'Rutenett, uten dekning',
    },
    scale: (length) => `Målestokk, ${length}`,
  },
);
