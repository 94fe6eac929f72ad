import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewInstance, type StyleProp, type ViewStyle } from 'react-native';

export interface Scroller {
  scrollTo(x: number, animated: boolean): void;
}

export interface SidewaysProps {
  ref: Ref<Scroller>;
  /** Whether the content is wider than the view. */
  overflows: boolean;
  onScroll: (x: number) => void;
  tabIndex: 0 | undefined;
  style: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A view that scrolls sideways. */
export function Sideways(props: SidewaysProps): ReactElement {
  const { ref, overflows, onScroll, contentStyle, ...rest } = props;
  const view = useRef<ScrollViewInstance>(null);
  useImperativeHandle(
    ref,
    () => ({ scrollTo: (x, animated) => view.current?.scrollTo({ x, animated }) }),
    [],
  );
  return (
    <ScrollView
      ref={view}
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={overflows}
      scrollEventThrottle={16}
      onScroll={(event) => onScroll(event.nativeEvent.contentOffset.x)}
      contentContainerStyle={contentStyle}
      {...rest}
    />
  );
}
