import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  tap: () => Haptics.selectionAsync(),
  step: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const vibrator = {
  play: (feedbackKind) => FEEDBACK[feedbackKind](),
};
