import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

/** React Native Web's StyleSheet takes any CSS, and is also the function that resolves styles. */
interface WebStyleSheet {
  (styles: unknown): [className: string, inline: CSSProperties | null];
  create<Name extends string>(styles: Record<Name, CSSProperties>): Record<Name, object>;
}

const sheet = StyleSheet as unknown as WebStyleSheet;

export const cssStyles = sheet.create;

/** A name that ends in `$raw` makes one class, which every other style overrides. */
export const BASE = cssStyles({
  leanView$raw: {
    position: 'relative',
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    alignItems: 'stretch',
    boxSizing: 'border-box',
    minWidth: 0,
    minHeight: 0,
    margin: 0,
    padding: 0,
    borderWidth: 0,
    borderStyle: 'solid',
    backgroundColor: 'transparent',
  },
  leanText$raw: {
    display: 'inline',
    boxSizing: 'border-box',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'break-word',
  },
});

/** The attributes that give a DOM element these styles. */
export function styled(...styles: unknown[]): {
  className: string;
  style: CSSProperties | undefined;
} {
  const [className, inline] = sheet(styles);
  return { className, style: inline ?? undefined };
}
