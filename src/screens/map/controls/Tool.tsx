import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { editorTexts } from '@/i18n/texts/editor';
import { Button, type ButtonProps } from '@/ui/Button';
import { Across } from '@/ui/Stack';
import { space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { useEditor } from '../useEditor';
import { steady } from './steady';

interface Props extends Omit<ButtonProps, 'label'> {
  name: keyof typeof editorTexts.en.tool;
}

/** An icon over one word. A screen reader hears the whole command. */
export const Tool = steady(function Tool({ name, ...button }: Props): ReactElement {
  const [label, spokenLabel] = useTexts(editorTexts).tool[name];
  return <Button grow layout="stacked" label={label} spokenLabel={spokenLabel} {...button} />;
});

export function ToolRow({ children }: { children: ReactNode }): ReactElement {
  return <Across style={styles.row}>{children}</Across>;
}

export function CrosshairTool({ kind }: Pick<ButtonProps, 'kind'>): ReactElement {
  const { byCrosshair, gpsUsable, update } = useEditor();
  const toggle = (): void => update({ crosshair: !byCrosshair || !gpsUsable });
  return (
    <Tool name="crosshair" kind={kind} icon={Crosshair} selected={byCrosshair} onPress={toggle} />
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs + 2 } });
