import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Core, CoreState } from '@/actions/Core';
import { entitlementPreference, preferenceIn, type Preference } from '@/actions/preferences';
import { mayRecord } from '@/subscription/entitlement';

export const CoreContext = createContext<Core | undefined>(undefined);

export function useCore(): Core {
  return use(CoreContext)!;
}

export function useCoreState<Value>(select: (state: CoreState) => Value): Value {
  return useStore(useCore().state, select);
}

/** The preference's fallback must be the same object each time. */
export function usePreference<Value>(preference: Preference<Value>): Value {
  return useCoreState((state) => preferenceIn(state, preference));
}

export function useEntitled(): boolean {
  return mayRecord(usePreference(entitlementPreference));
}
