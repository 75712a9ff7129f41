import type { EntitlementProvider } from '@/subscription/EntitlementProvider';
import { standIn } from '@/subscription/standIn';

export const store: EntitlementProvider = standIn();
