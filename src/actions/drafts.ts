import * as z from 'zod';
import type { CoreState } from './Core';
import { preferenceIn, type Preference } from './preferences';

const DRAFT_MARK = '/draft/';

const draftSchema = z.object({
  /** Only what differs from the start, so an old draft never overwrites a newer edit. */
  typed: z.record(z.string(), z.unknown()),
  /** Where the form is, so that the list and the overview can lead back to it. */
  place: z.object({ path: z.string().startsWith('/'), title: z.string() }).optional(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftPlace = NonNullable<Draft['place']>;

/** `owner` is the trench's id, or empty before there is one. */
export function draftPreference(owner: string, name: string): Preference<Draft | undefined> {
  return { key: owner + DRAFT_MARK + name, fallback: undefined, schema: draftSchema };
}

/** The forms that were left, or cut off, with something typed in them. */
export function draftPlaces(state: CoreState, owner: string): DraftPlace[] {
  const start = owner + DRAFT_MARK;
  return Object.keys(state.preferences)
    .filter((key) => key.startsWith(start))
    .flatMap(
      (key) => preferenceIn(state, draftPreference(owner, key.slice(start.length)))?.place ?? [],
    );
}
