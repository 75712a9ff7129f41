import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** A device without a vibrator has still saved, so nothing here can fail. */
export function buzz(outcome: 'saved' | 'failed'): void {
  const { Success, Error } = NotificationFeedbackType;
  notificationAsync(outcome === 'saved' ? Success : Error).catch(() => undefined);
}
