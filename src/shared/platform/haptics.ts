import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
