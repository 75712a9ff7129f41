import uniq from 'lodash/uniq';
import * as z from 'zod';
import type { Core } from '@/actions/Core';
import { readPreference, savePreference, type Preference } from '@/actions/preferences';
import { useCore, usePreference } from '../state/useCore';

type Value = string | number;

const REMEMBERED = 3;
const schema = z.array(z.string());
const none: string[] = [];
const recentOf = (topic: string): Preference<string[]> => ({
  key: `recent/${topic}`,
  fallback: none,
  schema,
});

/** For what the user is likely to choose next time. If the disk refuses it, nothing is lost. */
export function keepHabit<Habit>(core: Core, preference: Preference<Habit>, habit: Habit): void {
  savePreference(core, preference, habit).catch(() => undefined);
}

export function remember(core: Core, topic: string, usual: readonly Value[], value?: Value): void {
  if (value === undefined || usual.includes(value)) return;
  const recent = uniq([String(value), ...readPreference(core, recentOf(topic))]);
  keepHabit(core, recentOf(topic), recent.slice(0, REMEMBERED));
}

interface Suggestions {
  /** The user's own recent values, then the usual ones, which keep their order. */
  list: string[];
  remember(value: Value | undefined): void;
}

export function useSuggestions(topic: string, usual: readonly Value[]): Suggestions {
  const core = useCore();
  return {
    list: uniq([...usePreference(recentOf(topic)), ...usual.map(String)]),
    remember: (value) => remember(core, topic, usual, value),
  };
}
