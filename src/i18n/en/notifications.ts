export const notifications = {
  title: 'Notifications',
  titleWithUnread_one: 'Notifications, {{count}} unread',
  titleWithUnread_other: 'Notifications, {{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  dueReminder: 'Due at {{time}}',
  empty: {
    title: 'You’re all caught up',
    message: 'New work, updates and requests will appear here.',
  },
  permission: {
    title: 'Notifications are off on this phone',
    action: 'Turn on',
  },
  settings: {
    title: 'Notification settings',
    explanation: 'Choose what alerts your phone. What you turn off still appears in the app.',
  },
  categories: {
    organisation: 'Organisation',
    classes: 'Classes and due dates',
    exams: 'Exams',
    reports: 'Report cards',
    portal: 'Portal and library',
    chat: 'Chats',
    discover: 'Discover',
    meetings: 'Meetings and calls',
    work: 'Tasks, forms and approvals',
  },
};
