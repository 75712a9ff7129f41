import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useState } from 'react';
import type * as z from 'zod';
import { readPreference, savePreference, type Preference } from '@/actions/preferences';
import type { Trench } from '@/trench/schema';
import { useLanguage } from '@/ui/useTexts';
import { trenchPath, type PageParams, type TrenchPage } from './routes';
import { describeIssue } from './typed';
import { useCore, usePreference } from './useCore';

/** Where an unfinished form is, so that the trench list can lead back to it. */
export interface DraftPlace {
  path: string;
  title: string;
}

export interface Draft<Values> {
  /** Only what differs from the start, so an old draft never overwrites a newer edit. */
  typed: Partial<Values>;
  place?: DraftPlace;
}

export const DRAFT_MARK = '/draft/';

export interface DraftForm<Values, Result> {
  values: Values;
  /** By the path of the field, such as `depthCm` or `ties.0.from`. Shown after a first `read`. */
  errors: Record<string, string>;
  changed: boolean;
  set(changes: Partial<Values>): void;
  /** The props that tie a `TextField` or `Choices` to one value. */
  field<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; error?: string; onChange(value: Values[Name]): void };
  /** The checked result, or nothing when a field is wrong. */
  read(): Result | undefined;
  discard(): void;
}

interface Options<Values, Result> {
  /** The trench's id, where there is one, so that the draft goes with the trench. */
  owner?: string;
  /** Tells this form from every other of the same owner. */
  name: string;
  place?: DraftPlace;
  initial: Values;
  /** Fields whose starting value is kept with a draft, as it may be another the next time. */
  pinned?: (keyof Values)[];
  schema: z.ZodType<Result, unknown>;
}

/** Names the draft of a form after the form's address in a trench. */
export function draftOf(
  trench: Trench,
  title: string,
  page: TrenchPage,
  params?: PageParams,
): { owner: string; name: string; place: DraftPlace } {
  const path = trenchPath(trench.id, page, params);
  return { owner: trench.id, name: path, place: { path, title: `${title}, ${trench.name}` } };
}

/** A form whose every keystroke is stored, so that Back, a kill or a dead battery loses nothing. */
export function useDraftForm<Values extends object, Result>(
  options: Options<Values, Result>,
): DraftForm<Values, Result> {
  const { owner = '', name, place, initial, pinned = [], schema } = options;
  const core = useCore();
  const language = useLanguage();
  const preference: Preference<Draft<Values> | undefined> = {
    key: `${owner}${DRAFT_MARK}${name}`,
    fallback: undefined,
  };
  const draft = usePreference(preference);
  const [tried, setTried] = useState(false);
  const values = { ...initial, ...draft?.typed };
  const latest = (): Values => ({ ...initial, ...readPreference(core, preference)?.typed });

  // A draft that the disk refuses is still in memory, and Save will name the cause.
  const store = (next?: Draft<Values>): void =>
    void savePreference(core, preference, next).catch(() => undefined);

  function set(changes: Partial<Values>): void {
    const next = { ...latest(), ...changes };
    const differing = Object.entries(next).filter(
      ([field, value]) => !isEqual(value, initial[field as keyof Values]),
    );
    const typed = { ...pick(next, pinned), ...Object.fromEntries(differing) } as Partial<Values>;
    store(differing.length ? { typed, place } : undefined);
  }

  const issues = (tried && schema.safeParse(values).error?.issues) || [];
  const errors = Object.fromEntries(
    issues.map((issue) => [issue.path.join('.'), describeIssue(issue, language)]),
  );

  return {
    values,
    errors,
    changed: draft !== undefined,
    set,
    field: (field) => ({
      value: values[field],
      error: errors[field],
      onChange: (value) => set({ [field]: value } as unknown as Partial<Values>),
    }),
    read() {
      setTried(true);
      return schema.safeParse(latest()).data;
    },
    discard() {
      setTried(false);
      store(undefined);
    },
  };
}
