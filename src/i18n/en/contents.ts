/** Words for what lies in a trench, shared by screens, report and exports. */
export const contentTexts = {
  partReference: { top_of_pipe: 'Top', pipe_invert: 'Invert' },
  measuredFrom: (surface: string): string => `from ${surface.toLowerCase()}`,
  squareAcross: 'Square across',
  angleToLine: (degrees: string): string => `${degrees}° to the line`,
  wholeTrench: 'Whole trench',
  restOfTrench: 'Rest of the trench',
  layerNotRecorded: 'Layer not recorded',
  pipeMissesPoint: (pipe: string, point: string): string => `${pipe} does not reach ${point}.`,
  depthLeftBehind: (point: string): string =>
    `It has a depth at ${point}, which it would no longer reach. Change or delete that depth first.`,
  partElsewhere: (part: string, point: string): string => `${part} is not at ${point}.`,
  stretchesOverlap: (from: string, to: string, other: string): string =>
    `${from}–${to} already belongs to ${other}. Shorten that stretch first.`,
};
