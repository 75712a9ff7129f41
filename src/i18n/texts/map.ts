import { defineTexts } from '../language';

export const mapTexts = defineTexts(
  {
    map: 'Map',
    background: 'Background map',
    layer: {
      streets: 'Street map',
      satellite: 'Satellite',
      topo: 'Topographic map of Norway',
      plain: 'Grid, without signal',
    },
    scale: (length: string) => `Scale bar, ${length}`,
  },
  {
    map: 'Kart',
    background: 'Bakgrunnskart',
    layer: {
      streets: 'Gatekart',
      satellite: 'Flyfoto',
      topo: 'Topografisk norgeskart',
      plain: 'Rutenett, uten dekning',
    },
    scale: (length) => `Målestokk, ${length}`,
  },
);
