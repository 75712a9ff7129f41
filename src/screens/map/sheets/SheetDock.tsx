import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { controlTexts } from '@/i18n/texts/controls';
import { useBackButton } from '@/ui/useBackButton';
import { useTexts } from '@/ui/useTexts';
import { AddPointButton } from '../controls/AddPointButton';
import { Dock } from '../controls/Dock';
import { Toolbar } from '../controls/Toolbar';
import { useEditor } from '../useEditor';

interface Props {
  title: string;
  actions?: ReactNode;
  /** Keeps the toolbar in sight too. */
  roomy: boolean;
  children: ReactNode;
}

/** The sheet of a point or an area. The next point is still one tap away. */
export function SheetDock({ roomy, ...dock }: Props): ReactElement {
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
