import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduledReminder } from '@/adapters/notifications';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { useTaskReminders } from '@/hooks/tasks/useTaskReminders';
import { listToDoItemsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { NotificationCategory } from '@/services/api/generated/types.gen';
import { getClassworkPath } from '@/utils/classwork';
import { joinDetails } from '@/utils/text';

import { useNotificationPermission, usePushSettingsQuery } from './useNotificationQueries';

const LEAD_TIME_MS = 2 * 60 * 60 * 1000;
// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 50;

export type ReminderIdentity = Pick<ScheduledReminder, 'path' | 'showAt'>;

const getReminderKey = ({ path, showAt }: ReminderIdentity) => `${path} ${showAt}`;

/** Returns undefined while a student's to-do list is not loaded. */
const useClassworkReminders = (isPermitted: boolean) => {
  const { t } = useTranslation('notifications');
  const { orgId, organisation } = useMembership();
  const { formatTime } = useDateFormatter();
  const isStudent = organisation.role === 'student';
  const items = useQuery({
    ...listToDoItemsOptions({
      path: { orgId },
      query: { sections: ['today', 'thisWeek'], limit: MAX_REMINDER_COUNT },
    }),
    enabled: isStudent && isPermitted,
  }).data?.items;

  return useMemo(() => {
    if (!isStudent) return [];
    return items?.flatMap(item => {
      if (!item.dueAt) return [];
      return {
        orgId,
        path: getClassworkPath(item),
        title: t('dueReminder', { time: formatTime(item.dueAt) }),
        body: joinDetails(item.title, item.className),
        showAt: Date.parse(item.dueAt) - LEAD_TIME_MS,
      };
    });
  }, [formatTime, isStudent, items, orgId, t]);
};

/**
 * Schedules due-date reminders on the phone, so that they fire while the app is closed.
 * Returns a test for whether the phone was given the reminder of `path` at `showAt`.
 */
export const useDueReminders = () => {
  const { notifier, crashReporter } = useAdapters();
  const isPermitted = useNotificationPermission().permission === 'granted';
  const settings = usePushSettingsQuery(isPermitted).data;
  const classworkReminders = useClassworkReminders(isPermitted);
  const taskReminders = useTaskReminders();
  // Never cleared, because the server's push arrives after the reminder has left the schedule.
  const scheduledKeys = useRef(new Set<string>());

  useEffect(() => {
    // Without data, as on an offline start, the reminders that the phone already has stay.
    if (!isPermitted || !settings || !classworkReminders) return;
    const isMuted = (category: NotificationCategory) =>
      settings.some(setting => setting.category === category && !setting.isEnabled);
    const reminders = [
      ...(isMuted('classes') ? [] : classworkReminders),
      ...(isMuted('work') ? [] : taskReminders),
    ]
      .filter(reminder => reminder.showAt > Date.now())
      .sort((first, second) => first.showAt - second.showAt)
      .slice(0, MAX_REMINDER_COUNT);
    notifier
      .replaceReminders(reminders)
      .then(
        () => reminders.forEach(reminder => scheduledKeys.current.add(getReminderKey(reminder))),
        crashReporter.recordError
      );
  }, [classworkReminders, crashReporter, isPermitted, notifier, settings, taskReminders]);

  return (reminder: ReminderIdentity) => scheduledKeys.current.has(getReminderKey(reminder));
};
