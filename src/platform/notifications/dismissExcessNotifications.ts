import { dismissNotificationAsync, getPresentedNotificationsAsync } from 'expo-notifications';

// Below Android's limit, which also counts the service's notification and those that are still being posted.
const MAX_ALERT_NOTIFICATION_COUNT = 40;

/** Dismisses the oldest alert notifications. Android discards a new one, and its sound, while an app has 50. */
export async function dismissExcessNotifications(): Promise<void> {
  const excessNotifications = (await getPresentedNotificationsAsync())
    .filter(({ request }) => request.content.data?.alertId !== undefined)
    .sort((first, second) => second.date - first.date)
    .slice(MAX_ALERT_NOTIFICATION_COUNT);
  await Promise.all(excessNotifications.map(({ request }) => dismissNotificationAsync(request.identifier)));
}
