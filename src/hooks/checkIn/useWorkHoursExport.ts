import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import type { WorkHoursReport } from '@/services/api/generated/types.gen';
import { shareWorkbook } from '@/services/fileTransfers';
import { sharePdfDocument } from '@/services/pdf/document';
import { buildWorkHoursPdf } from '@/services/pdf/workHours';
import { formatPeriod, isMonth } from '@/utils/workHours';

export const useWorkHoursExport = () => {
  const { t, i18n } = useTranslation('checkIn');
  const adapters = useAdapters();
  const formatter = useDateFormatter();
  const { orgId, userId, organisation } = useMembership();

  return useApiMutation({
    invalidatesQueries: false,
    mutationFn: ({ report, format }: { report: WorkHoursReport; format: 'pdf' | 'xlsx' }) => {
      if (format === 'pdf') {
        const pdf = buildWorkHoursPdf({
          report,
          organisationName: organisation.name,
          formatter,
          t,
        });
        return sharePdfDocument(adapters, pdf);
      }
      const period = isMonth(report.days) ? 'month' : 'week';
      const query = `period=${period}&day=${report.days[0]}&language=${i18n.language}`;
      return shareWorkbook(adapters, userId, {
        url: `/orgs/${orgId}/check-in/attendance/export?${query}`,
        name: `${t('attendance.title')} ${formatPeriod(formatter, report.days)}`,
      });
    },
  });
};
