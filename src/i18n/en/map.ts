export const mapTexts = {
  background: 'Background map',
  showBeneath: 'Show under the trench',
  layer: {
    streets: 'Street map',
    satellite: 'Satellite',
    topo: 'Topographic map of Norway',
    plain: 'Grid, without signal',
  },
  scale: (length: string): string => `Scale bar, ${length}`,
};
