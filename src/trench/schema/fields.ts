import * as z from 'zod';
import { limits } from '../limits';

/** An id ends up in links and in the names of files. */
export const id = z.string().regex(/^[\w-]{1,64}$/);
export const inTrench = { id, trenchId: id };
export const time = z.iso.datetime({ offset: true });
/** A day in the calendar, which is the same day in every time zone. */
export const day = z.iso.date();
export const label = z.string().max(limits.labelChars);
export const note = z.string().max(limits.noteChars);

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** A point, or an area's corner counted from 0. */
export const anchorSchema = z.union([
  z.object({ pointId: id }),
  z.object({ areaId: id, corner: z.int().min(0) }),
]);

export type Position = z.infer<typeof positionSchema>;
export type Anchor = z.infer<typeof anchorSchema>;
