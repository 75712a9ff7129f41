import { defineTexts } from '../language';

/** Words for what lies in a trench, shared by screens, report and exports. */
export const contentTexts = defineTexts(
  {
    partReference: { top_of_pipe: 'Top', pipe_invert: 'Invert' },
    measuredFrom: (surface: string) => `from ${surface.toLowerCase()}`,
    squareAcross: 'Square across',
    angleToLine: (degrees: string) => `${degrees}° to the line`,
    wholeTrench: 'Whole trench',
    restOfTrench: 'Rest of the trench',
    layerNotRecorded: 'Layer not recorded',
    pipeMissesPoint: (pipe: string, point: string) => `${pipe} does not reach ${point}.`,
    depthLeftBehind: (point: string) =>
      `It has a depth at ${point}, which it would no longer reach. Change or delete that depth first.`,
    partElsewhere: (part: string, point: string) => `${part} is not at ${point}.`,
    stretchesOverlap: (from: string, to: string, other: string) =>
      `${from}–${to} already belongs to ${other}. Shorten that stretch first.`,
  },
  {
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
  },
);
