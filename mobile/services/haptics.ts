import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Nothing depends on the buzz, so a device without a motor is no error. */
export function buzzForSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
