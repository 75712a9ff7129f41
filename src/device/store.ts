import type { EntitlementProvider } from '@/subscription/EntitlementProvider';
import type * as demo from '@/subscription/standIn';
import { phoneStore } from './phoneStore';

// Metro drops the first branch from a release, and with it the stand-in. An import would stay.
export const store: EntitlementProvider =
  __DEV__ && process.env.EXPO_PUBLIC_DEMO_SUBSCRIPTION === '1'
    ? (require('@/subscription/standIn') as typeof demo).standIn()
    : phoneStore;
