import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props {
  label: string;
  /** Android's Back button, or Escape. */
  onClose(): void;
  children: ReactNode;
}

export function Overlay({ label, onClose, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
