import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { controlTexts } from '@/i18n/texts';
import { Button } from './Button';
import { useTexts } from './useTexts';

interface Props {
  /** What is inside. Without it, "More". */
  label?: string;
  /** Something inside has a value or is wrong, and must be in sight. */
  open?: boolean;
  children: ReactNode;
}

/** Keeps the rare out of sight until it is wanted. Once open it stays so. */
export function Fold({ label, open, children }: Props): ReactNode {
  const { more } = useTexts(controlTexts);
  const [isOpen, setOpen] = useState(false);
  if (open && !isOpen) setOpen(true);
  if (isOpen) return children;
  return (
    <Button
      kind="quiet"
      icon={ChevronDown}
      label={label ?? more}
      onPress={() => setOpen(true)}
      style={styles.fold}
    />
  );
}

const styles = StyleSheet.create({ fold: { alignSelf: 'flex-start', paddingLeft: 0 } });
