import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { controlTexts } from '@/i18n/texts';
import { useBackButton } from '@/ui/useBackButton';
import { useTexts } from '@/ui/useTexts';
import { Dock } from '../controls/Dock';
import { AddPointButton, Toolbar } from '../controls/tools';
import { useEditor } from '../useEditor';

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
