import type { CSSProperties } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';

const inBrowsers = (style: CSSProperties): ViewStyle =>
  Platform.OS === 'web' ? StyleSheet.create({ style: style as ViewStyle }).style : {};

/**
 * A browser lays out the whole form again for each key typed, unless the input has a fixed size, is
 * sealed, and is no flex item.
 */
export const SEALED = inBrowsers({ display: 'block', contain: 'size layout' });
export const AROUND_SEALED = inBrowsers({ display: 'block' });
