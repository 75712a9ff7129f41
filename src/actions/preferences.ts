import * as z from 'zod';
import { languages, type Language } from '@/i18n/language';
import { Unchecked, writePreference } from '@/storage/preferenceRows';
import type { Entitlement } from '@/subscription/entitlement';
import type { Core, CoreState } from './Core';

/**
 * A value that belongs to this device and survives a restart: a setting, a draft, a last choice.
 * It is in no backup and needs no subscription. A key that begins with a trench's id and a slash
 * goes when that trench does.
 */
export interface Preference<Value> {
  key: string;
  fallback: Value;
  /** What an earlier run stored is held to this, and gives way to the fallback if it does not fit. */
  schema: z.ZodType<Value>;
}

export const languagePreference: Preference<Language | 'system'> = {
  key: 'language',
  fallback: 'system',
  schema: z.enum([...languages, 'system']),
};

export const entitlementPreference: Preference<Entitlement | undefined> = {
  key: 'entitlement',
  fallback: undefined,
  schema: z.object({
    active: z.boolean(),
    kind: z.enum(['trial', 'monthly', 'yearly', 'none']),
    expiresAt: z.string().optional(),
    checkedAt: z.string(),
  }),
};

export function preferenceIn<Value>(
  state: CoreState,
  { key, fallback, schema }: Preference<Value>,
): Value {
  const value = state.preferences[key];
  return (
    (value instanceof Unchecked ? value.read(schema) : (value as Value | undefined)) ?? fallback
  );
}

export function readPreference<Value>(core: Core, preference: Preference<Value>): Value {
  return preferenceIn(core.state.getState(), preference);
}

/** Takes effect at once, so typing never waits for the disk. `undefined` forgets the value. */
export function savePreference<Value>(
  core: Core,
  { key }: Pick<Preference<Value>, 'key'> & { fallback?: Value },
  value: NoInfer<Value> | undefined,
): Promise<void> {
  core.state.setState(({ preferences: { [key]: _old, ...others } }) => ({
    preferences: value === undefined ? others : { ...others, [key]: value },
  }));
  return core.database((sql) => writePreference(sql, key, value));
}
