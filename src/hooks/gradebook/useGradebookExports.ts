import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { useLetterheadLoader } from '@/hooks/gradebook/useLetterheadLoader';
import { getGradebook, listGradebookPeriods } from '@/services/api/generated/sdk.gen';
import type { Gradebook } from '@/services/api/generated/types.gen';
import { shareWorkbook } from '@/services/fileTransfers';
import { buildClassRecordDocument } from '@/services/pdf/classRecord';
import { sharePdfDocument } from '@/services/pdf/document';

export const useGradebookExports = (classId: string, { className, termLabel }: Gradebook) => {
  const { i18n } = useTranslation();
  const adapters = useAdapters();
  const { orgId, userId } = useMembership();
  const loadLetterhead = useLetterheadLoader();

  const workbookExport = useApiMutation({
    invalidatesQueries: false,
    mutationFn: () =>
      shareWorkbook(adapters, userId, {
        url: `/orgs/${orgId}/classes/${classId}/gradebook/export?language=${i18n.language}`,
        name: `${className} ${termLabel.replace('/', '-')}`,
      }),
  });
  const pdfExport = useApiMutation({
    invalidatesQueries: false,
    mutationFn: async () => {
      const request = { path: { orgId, classId }, throwOnError: true } as const;
      const [gradebook, periods, letterhead] = await Promise.all([
        getGradebook(request),
        listGradebookPeriods(request),
        loadLetterhead(),
      ]);
      const pdf = buildClassRecordDocument(letterhead, gradebook.data, periods.data);
      await sharePdfDocument(adapters, pdf);
    },
  });

  return {
    exportWorkbook: () => workbookExport.mutate(),
    exportPdf: () => pdfExport.mutate(),
    isExporting: workbookExport.isPending || pdfExport.isPending,
  };
};
