import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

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

function InPlace({ label, children }: Props): ReactNode {
  useAnnouncement(label);
  return children;
}

/**
 * An overlay for a panel that may come at any moment. Mount it over a whole screen. iOS drops a
 * modal that is asked for while the camera is leaving, and the camera if a modal is.
 */
export const SuddenOverlay = Platform.OS === 'ios' ? InPlace : Overlay;
