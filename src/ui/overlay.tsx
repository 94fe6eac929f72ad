import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Fill } from './card';

// A native Modal would cover the toasts on Android, and on iOS it takes down a share sheet or a
// second Modal opened while it closes. So overlays are ordinary views at the root.
const useLayers = create<Record<string, ReactNode>>(() => ({}));

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function Overlay({ onClose, children }: OverlayProps): null {
  const id = useId();
  // Before the content arrives, so that a field of its own can still take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => useLayers.setState({ [id]: children }), [id, children]);
  useLayoutEffect(() => () => useLayers.setState(({ [id]: _closed, ...rest }) => rest, true), [id]);
  // Subscribed once, so that Android's back button goes to the overlay that opened last.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return null;
}

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const layers = Object.entries(useLayers());
  return (
    <>
      <Fill aria-hidden={layers.length > 0} collapsable={false}>
        {children}
      </Fill>
      {layers.map(([id, layer], index) => (
        <View key={id} aria-hidden={index < layers.length - 1} style={StyleSheet.absoluteFill}>
          {layer}
        </View>
      ))}
    </>
  );
}

/** Here it is enough to come after the host. */
export const AboveOverlays = ({ children }: { children: ReactNode }): ReactNode => children;
