import type * as en from '../en/contents';

export const contentTexts: typeof en.contentTexts = {
  partReference: { top_of_pipe: 'Topp', pipe_invert: 'Innvendig bunn' },
  measuredFrom: (surface) => `fra ${surface.toLowerCase()}`,
  squareAcross: 'Rett på tvers',
  angleToLine: (degrees) => `${degrees}° på traseen`,
  wholeTrench: 'Hele grøfta',
  restOfTrench: 'Resten av grøfta',
  layerNotRecorded: 'Lag ikke registrert',
  pipeMissesPoint: (pipe, point) => `${pipe} går ikke gjennom ${point}.`,
  depthLeftBehind: (point) =>
    `Ledningen har en dybde i ${point}, og ville ikke lenger gått dit. Endre eller slett dybden først.`,
  partElsewhere: (part, point) => `${part} ligger ikke i ${point}.`,
  stretchesOverlap: (from, to, other) =>
    `${from}–${to} hører allerede til ${other}. Kort inn den strekningen først.`,
};
