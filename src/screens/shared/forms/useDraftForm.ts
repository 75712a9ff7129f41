import get from 'lodash/get';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import type * as z from 'zod';
import type { Core } from '@/actions/Core';
import { draftPreference, type Draft, type DraftPlace } from '@/actions/drafts';
import { readPreference, savePreference, type Preference } from '@/actions/preferences';
import type { Trench } from '@/trench/schema';
import { useLanguage } from '@/ui/useTexts';
import { trenchPath, type PageParams, type TrenchPage } from '../navigation/routes';
import { useCore, usePreference } from '../state/useCore';
import { describeIssue } from './typed';

export interface DraftForm<Values, Result> {
  values: Values;
  /** By the path of the field, such as `depthCm` or `ties.0.from`. Shown after a first `read`. */
  errors: Record<string, string>;
  changed: boolean;
  /** It opened on what was typed earlier and never saved. */
  resumed: boolean;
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

export interface DraftAddress {
  owner: string;
  name: string;
  place: DraftPlace;
}

/** Names the draft of a form after the form's address in a trench. */
export function draftOf(
  trench: Pick<Trench, 'id'>,
  title: string,
  page: TrenchPage,
  params?: PageParams,
): DraftAddress {
  const path = trenchPath(trench.id, page, params);
  return { owner: trench.id, name: path, place: { path, title } };
}

/**
 * A draft for a new record goes with its form to another address, so that each point's button
 * opens on that point. Where a draft is there already, each stays where it is.
 */
export function moveDraft(core: Core, from: DraftAddress, to: DraftAddress): void {
  const [source, target] = [
    draftPreference(from.owner, from.name),
    draftPreference(to.owner, to.name),
  ];
  const draft = readPreference(core, source);
  if (!draft || readPreference(core, target)) return;
  storeDraft(core, target, { typed: draft.typed, place: to.place });
  storeDraft(core, source, undefined);
}

/** A draft that the disk refuses is still in memory, and Save will name the cause. */
function storeDraft(
  core: Core,
  preference: Preference<Draft | undefined>,
  draft: Draft | undefined,
): void {
  savePreference(core, preference, draft).catch(() => undefined);
}

const usable = new WeakMap<Draft, Draft['typed']>();

/** An older app's draft may have fields that this form lacks, or values that it cannot show. */
function typedIn(draft: Draft | undefined, initial: object, schema: z.ZodType): Draft['typed'] {
  if (!draft) return {};
  if (!usable.has(draft)) {
    const fitting = pickBy(draft.typed, (value, field) => {
      const start: unknown = get(initial, [field]);
      const isAlike =
        typeof value === typeof start && Array.isArray(value) === Array.isArray(start);
      return field in initial && value !== null && (start === undefined || isAlike);
    });
    const values = { ...initial, ...fitting };
    const unshowable = (schema.safeParse(values).error?.issues ?? []).filter(({ code, path }) => {
      const value: unknown = get(values, path);
      return code === 'invalid_value'
        ? value !== ''
        : code === 'invalid_type' && typeof value !== 'string';
    });
    usable.set(
      draft,
      pickBy(fitting, (_, field) => !unshowable.some(({ path }) => path[0] === field)),
    );
  }
  return usable.get(draft)!;
}

/** A form whose every keystroke is stored, so that Back, a kill or a dead battery loses nothing. */
export function useDraftForm<Values extends object, Result>(
  options: Options<Values, Result>,
): DraftForm<Values, Result> {
  const { owner = '', name, place, initial, pinned = [], schema } = options;
  const core = useCore();
  const language = useLanguage();
  const preference = draftPreference(owner, name);
  const draft = usePreference(preference);
  const [tried, setTried] = useState(false);
  const [openedOn] = useState(draft && preference.key);
  const valuesIn = (stored?: Draft): Values => ({
    ...initial,
    ...typedIn(stored, initial, schema),
  });
  const values = valuesIn(draft);
  const latest = (): Values => valuesIn(readPreference(core, preference));

  const store = (next?: Draft): void => storeDraft(core, preference, next);

  function set(changes: Partial<Values>): void {
    const next = { ...latest(), ...changes };
    const differing = Object.entries(next).filter(
      ([field, value]) => !isEqual(value, initial[field as keyof Values]),
    );
    const typed = { ...pick(next, pinned), ...Object.fromEntries(differing) };
    const stored = { typed, place };
    usable.set(stored, typed);
    store(differing.length ? stored : undefined);
  }

  const issues = (tried && schema.safeParse(values).error?.issues) || [];
  const errors = Object.fromEntries(
    issues.map((issue) => [issue.path.join('.'), describeIssue(issue, language)]),
  );

  return {
    values,
    errors,
    changed: draft !== undefined,
    resumed: draft !== undefined && openedOn === preference.key,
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
