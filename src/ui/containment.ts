import type { CSSProperties } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';

const inBrowsers = (style: CSSProperties): ViewStyle =>
  Platform.OS === 'web' ? StyleSheet.create({ style: style as ViewStyle }).style : {};

/** Spares a browser the layout and painting of a row while it is scrolled out of sight. */
export const DRAWN_IN_VIEW = inBrowsers({
  contentVisibility: 'auto',
  containIntrinsicHeight: 'auto 46px',
  overflowClipMargin: '8px',
});

/**
 * A browser lays out the whole form again for each key typed, unless the input has a fixed size, is
 * sealed, and is no flex item.
 */
export const SEALED = inBrowsers({ display: 'block', contain: 'size layout' });
export const AROUND_SEALED = inBrowsers({ display: 'block' });
