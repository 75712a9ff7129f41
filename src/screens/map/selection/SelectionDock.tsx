import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { controlTexts } from '@/i18n/texts';
import { useTexts } from '@/ui/useTexts';
import { Dock } from '../controls/Dock';
import { AddPointButton, Toolbar } from '../controls/tools';
import { useEditor } from '../useEditor';

/** While `active`, Android's Back button does this instead of leaving the screen. */
function useBackButton(active: boolean, onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useLayoutEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}

interface Props {
  title: string;
  actions?: ReactNode;
  /** Keeps the toolbar in sight too. */
  roomy: boolean;
  children: ReactNode;
}

/** The controls of a selected point or area. The next point is still one tap away. */
export function SelectionDock({ roomy, ...dock }: Props): ReactElement {
  const editor = useEditor();
  const close = { label: useTexts(controlTexts).close, onPress: () => editor.select(undefined) };
  useBackButton(useIsFocused(), close.onPress);
  const footer = (
    <>
      {roomy && <Toolbar />}
      <AddPointButton />
    </>
  );
  return <Dock {...dock} close={close} footer={footer} />;
}
