import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import type { AboveKeyboardProps } from './above-keyboard';

// Android shrinks the page for its keyboard. iOS covers the page, and shrinks only the view of it.
const useCover = create(() => ({ page: 0, covered: 0 }));

function noteCover(): void {
  const { height, offsetTop, scale } = visualViewport!;
  const page = document.documentElement.clientHeight;
  useCover.setState({ page, covered: scale > 1 ? 0 : Math.round(page - height - offsetTop) });
}
for (const event of ['resize', 'scroll']) visualViewport?.addEventListener(event, noteCover);

export function AboveKeyboard(props: AboveKeyboardProps): ReactElement {
  const { isOn = true, leastHeight = 0, style, children } = props;
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useCover(({ page, covered }) =>
    isOn && page >= leastHeight ? Math.max(0, covered - bottom) : 0,
  );
  return <View style={[style, { paddingBottom }]}>{children}</View>;
}
