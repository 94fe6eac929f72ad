/** On the web icons and thumbnails get these in place of react-native-svg. See metro.config.js. */
import { createElement, type ReactElement } from 'react';

export const Svg = ({ testID, ...attributes }: { testID?: string }): ReactElement =>
  createElement('svg', attributes);
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
