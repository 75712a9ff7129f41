/**
 * Long work awaits this as often as it can, with how far it has come from 0 to 1. The caller lets
 * the screen draw when that is due, and throws `Cancelled` once the work is no longer wanted.
 */
export type Progress = (fraction: number) => Promise<void>;

export class Cancelled extends Error {}
