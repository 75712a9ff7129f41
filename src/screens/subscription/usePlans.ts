import { useEffect, useState } from 'react';
import { listPlans } from '@/actions/subscription';
import type { Plan } from '@/subscription/EntitlementProvider';
import { useCore } from '../shared/useCore';

export type Plans =
  | { status: 'asking' }
  | { status: 'listed'; plans: Plan[] }
  | { status: 'unreachable'; retry(): void };

export function usePlans(): Plans {
  const core = useCore();
  const [state, setState] = useState<Plans>({ status: 'asking' });

  useEffect(() => {
    if (state.status !== 'asking') return;
    listPlans(core).then(
      (plans) => setState({ status: 'listed', plans }),
      () => setState({ status: 'unreachable', retry: () => setState({ status: 'asking' }) }),
    );
  }, [core, state]);

  return state;
}
