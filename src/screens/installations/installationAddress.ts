import type { PageParams } from '../shared/navigation/routes';

/** What a new installation's form is about. It is in the draft's address, and never in the draft. */
export interface Where {
  shape: 'linear' | 'point';
  pointId: string;
}

export const shapeFor = ({ type, kind, point }: PageParams): Where['shape'] =>
  !type && (kind ?? point) ? 'point' : 'linear';

/** A pipe's address has no point, so its draft outlives the one that it was begun from. */
export const addressOf = ({ type, kind }: PageParams, { shape, pointId }: Where): PageParams =>
  shape === 'linear' ? { type } : { point: pointId || undefined, kind };
