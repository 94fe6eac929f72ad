// The browser runs these off the main thread, where Reanimated would run script in every frame.
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { BASE, styled } from '@/ui/web-style';
import { GROW_FROM, GROW_MS, HALF_MOVE_MS, type GrowProps, type SlideProps } from './motion-types';

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** Animates from `transform` to none, and returns what stops it. */
function settle(
  element: Element | null,
  transform: string,
  options: KeyframeAnimationOptions,
): (() => void) | undefined {
  if (!element || reducedMotion.matches) return undefined;
  const animation = element.animate({ transform: [transform, 'none'] }, options);
  return () => animation.cancel();
}

export function Slide({ change, style, children }: SlideProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    if (change.offset === 0) return;
    const isPull = change.offset > 0;
    return settle(element.current, `translateX(${change.offset}px)`, {
      duration: HALF_MOVE_MS,
      delay: isPull ? 0 : HALF_MOVE_MS,
      easing: isPull ? 'ease-in' : 'ease-out',
      fill: 'backwards',
    });
  }, [change]);
  return (
    <div ref={element} {...styled(BASE.leanView$raw, style)}>
      {children}
    </div>
  );
}

const grow = (element: Element | null): (() => void) | undefined =>
  settle(element, `scaleX(${GROW_FROM})`, { duration: GROW_MS, easing: 'ease-in-out' });

export function Grow({ style }: GrowProps): ReactElement {
  return <div ref={grow} {...styled(BASE.leanView$raw, style)} />;
}
