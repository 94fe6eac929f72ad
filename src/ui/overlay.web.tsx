import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlay';

/** The web's Modal traps focus, closes on Escape and gives focus back. */
export const Overlay = ({ label, onClose, children }: OverlayProps): ReactElement => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);

export const OverlayHost = ({ children }: { children: ReactNode }): ReactNode => children;
