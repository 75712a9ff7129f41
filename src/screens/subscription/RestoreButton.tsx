import type { ReactElement } from 'react';
import { restorePurchases } from '@/actions/subscription';
import { subscriptionTexts } from '@/i18n/texts/subscription';
import { Button } from '@/ui/Button';
import { tell, toast } from '@/ui/messages';
import { useTexts } from '@/ui/useTexts';
import { useAction } from '../shared/useAction';
import { useCore } from '../shared/useCore';

export function RestoreButton(): ReactElement {
  const t = useTexts(subscriptionTexts);
  const core = useCore();
  const { run, busy } = useAction();

  async function restore(): Promise<void> {
    if (await restorePurchases(core)) toast(t.restored);
    else void tell(t.nothingToRestore);
  }

  return <Button label={t.restore} disabled={busy} onPress={() => run(restore)} />;
}
