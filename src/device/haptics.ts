import * as Haptics from 'expo-haptics';

// A device with no vibrator may reject, which changes nothing about the move.
const ignore = (): void => undefined;

export const feelMove = (): void =>
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);

export const feelBlock = (): void =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore);
