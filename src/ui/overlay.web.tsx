import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlay';

/** The web's Modal traps focus, closes on Escape and gives focus back. */
export const Overlay = ({ label, onClose, children }: OverlayProps): ReactElement => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);

export const OverlayHost = ({ children }: { children: ReactNode }): ReactNode => children;

const OVER_MODALS = { position: 'fixed', inset: 0, zIndex: 10_000, pointerEvents: 'none' } as const;

export const AboveOverlays = ({ children }: { children: ReactNode }): ReactNode =>
  createPortal(<div style={OVER_MODALS}>{children}</div>, document.body);
