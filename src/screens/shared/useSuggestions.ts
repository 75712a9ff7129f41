import uniq from 'lodash/uniq';
import { readPreference, savePreference, type Preference } from '@/actions/preferences';
import { useCore, usePreference } from './useCore';

const REMEMBERED = 3;
const none: readonly string[] = [];

interface Suggestions {
  /** The user's own recent values, then the usual ones, which keep their order. */
  list: string[];
  remember(value: string | number | undefined): void;
}

export function useSuggestions(topic: string, usual: readonly (string | number)[]): Suggestions {
  const core = useCore();
  const preference: Preference<readonly string[]> = { key: `recent/${topic}`, fallback: none };
  const fixed = usual.map(String);
  return {
    list: uniq([...usePreference(preference), ...fixed]),
    remember(value) {
      if (value === undefined || fixed.includes(String(value))) return;
      const recent = uniq([String(value), ...readPreference(core, preference)]);
      // The record itself is saved. A suggestion that is not is no loss.
      savePreference(core, preference, recent.slice(0, REMEMBERED)).catch(() => undefined);
    },
  };
}
