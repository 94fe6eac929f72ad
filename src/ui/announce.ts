import { AccessibilityInfo } from 'react-native';

/** Tells a screen reader of an outcome. */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibility(message);
