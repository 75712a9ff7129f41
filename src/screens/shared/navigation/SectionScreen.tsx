import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { Trench } from '@/trench/schema';
import { Button, type ButtonProps } from '@/ui/Button';
import { Screen, type PaneProps } from '@/ui/Screen';
import { EntitlementNotice } from '../../subscription/EntitlementNotice';
import { useEntitled } from '../state/useCore';
import { goBack, trenchPath } from './routes';

interface Props extends Omit<PaneProps, 'subtitle' | 'onBack'> {
  trench: Trench;
  /** The main action, where it adds something. It needs a subscription. */
  add?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

/** A screen one step in from a trench's overview. */
export function SectionScreen({ trench, add, footer, ...pane }: Props): ReactElement {
  const entitled = useEntitled();
  const adding = add && (
    <>
      {!entitled && <EntitlementNotice pinned />}
      {footer}
      <Button kind="main" icon={Plus} disabled={!entitled} {...add} />
    </>
  );
  return (
    <Screen
      {...pane}
      subtitle={trench.name}
      onBack={() => goBack(trenchPath(trench.id))}
      footer={adding ?? footer}
    />
  );
}
