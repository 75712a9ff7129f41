import { memo, type ComponentType, type ReactElement } from 'react';
import { useSteady } from '@/map/useSteady';
import { Button } from '@/ui/Button';

/**
 * A control that is redrawn only when it looks different. The editor renders for every point,
 * position and move of the map, and its icons cost more than all the rest.
 */
export function steady<Props extends { onPress(): void }>(
  Control: ComponentType<Props>,
): ComponentType<Props> {
  const Still = memo(Control) as ComponentType<Props>;
  return function Steady(props: Props): ReactElement {
    return <Still {...props} onPress={useSteady(props.onPress)} />;
  };
}

export const SteadyButton = steady(Button);
