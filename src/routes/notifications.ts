export type NotificationRouteParams = {
  NotificationInbox: undefined;
  NotificationSettings: undefined;
};
