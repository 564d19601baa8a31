import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { listToDoItemsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { getClassworkPath } from '@/utils/classwork';
import { joinDetails } from '@/utils/text';

import { useNotificationPermission, usePushSettingsQuery } from './useNotificationQueries';

const LEAD_TIME_MS = 2 * 60 * 60 * 1000;
// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 50;

/** Schedules a student's due-date reminders on the phone, so that they fire with the app closed. */
export const useDueReminders = () => {
  const { t } = useTranslation('notifications');
  const { notifier, crashReporter } = useAdapters();
  const { orgId, organisation } = useMembership();
  const { formatTime } = useDateFormatter();
  const { permission } = useNotificationPermission();
  const isEnabled = organisation.role === 'student' && permission === 'granted';
  const settings = usePushSettingsQuery(isEnabled).data;
  const items = useQuery({
    ...listToDoItemsOptions({
      path: { orgId },
      query: { sections: ['today', 'thisWeek'], limit: MAX_REMINDER_COUNT },
    }),
    enabled: isEnabled,
  }).data?.items;

  useEffect(() => {
    if (!items || !settings) return;
    const isMuted = settings.some(
      ({ category, isEnabled }) => category === 'classes' && !isEnabled
    );
    const reminders = items.flatMap(item => {
      const showAt = item.dueAt ? Date.parse(item.dueAt) - LEAD_TIME_MS : 0;
      if (isMuted || showAt <= Date.now()) return [];
      const title = t('dueReminder', { time: formatTime(showAt + LEAD_TIME_MS) });
      const body = joinDetails(item.title, item.className);
      return [{ orgId, path: getClassworkPath(item), title, body, showAt }];
    });
    notifier.replaceReminders(reminders).catch(crashReporter.recordError);
  }, [crashReporter, formatTime, items, notifier, orgId, settings, t]);
};
