import type { AreaLayer, LineLayer } from './Basemap';

export interface LineStyle {
  colour: string;
  /** In points on paper, and dp on screen. */
  width: number;
  dash?: number[];
}

/** Pale throughout, so that what was recorded stands out, also in black and white. */
export const landColour = '#F8F7F1';

export const areaColours: Record<AreaLayer, string> = {
  builtUp: '#EFE9DD',
  water: '#D3E6F3',
  building: '#DDD7CD',
};

export const lineStyles: Record<LineLayer, LineStyle> = {
  shore: { colour: '#7FA9C9', width: 0.7 },
  stream: { colour: '#9CC2DE', width: 1 },
  buildingEdge: { colour: '#9A9286', width: 0.7 },
  path: { colour: '#AFA697', width: 0.8, dash: [3, 2] },
  railway: { colour: '#9B9DA5', width: 1, dash: [7, 3] },
  road: { colour: '#C9C5BC', width: 2.2 },
  mainRoad: { colour: '#DDBE8F', width: 2.8 },
};
