import { useEffect, useId, useRef, type ReactElement } from 'react';
import { View, type ViewInstance } from 'react-native';
import { create } from 'zustand';
import { SPACE, TOUCH } from './theme';

/** Left free at the end of a page that scrolls, so that a toast need not cover its last control. */
export const UNDER_TOAST = TOUCH + SPACE.s + SPACE.xl;

interface Room {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** In the order that they were first measured, so the last is in front. */
const useRooms = create<Record<string, Room>>(() => ({}));

export const useFrontRoom = (): Room | undefined =>
  useRooms((rooms) => Object.values(rooms).at(-1));

/** While this is in front, toasts show at the foot of its parent, clear of `right` of its width. */
export function ToastRoom({ right = 0 }: { right?: number }): ReactElement {
  const id = useId();
  const view = useRef<ViewInstance>(null);
  useEffect(() => () => useRooms.setState(({ [id]: _gone, ...rest }) => rest, true), [id]);
  function measure(): void {
    view.current?.measure((_x, _y, width, height, left, top) => {
      if (view.current) useRooms.setState({ [id]: { left, top, width, height } });
    });
  }
  return (
    <View
      ref={view}
      onLayout={measure}
      style={{ position: 'absolute', top: 0, bottom: 0, left: 0, right, pointerEvents: 'none' }}
    />
  );
}
