import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useAdapters } from '@/hooks/app/useServices';
import { useLetterheadLoader } from '@/hooks/gradebook/useLetterheadLoader';
import { sharePdfDocument } from '@/services/pdf/document';
import { buildReportCardDocument, type ReportCardPage } from '@/services/pdf/reportCard';
import { buildDocumentName } from '@/services/pdf/schoolDocument';
import { showToast } from '@/store/feedback';

interface ReportCardExport {
  /** The student or room, and the term. */
  nameParts: (string | false)[];
  loadPages: () => ReportCardPage[] | Promise<ReportCardPage[]>;
}

export const useReportCardExport = () => {
  const { t } = useTranslation('reports');
  const adapters = useAdapters();
  const loadLetterhead = useLetterheadLoader();

  return useApiMutation({
    invalidatesQueries: false,
    mutationFn: async ({ nameParts, loadPages }: ReportCardExport) => {
      const [pages, letterhead] = await Promise.all([loadPages(), loadLetterhead()]);
      if (pages.length === 0) return showToast({ message: t('overview.nothingToPrint') });
      const name = buildDocumentName(t('document.code'), ...nameParts);
      await sharePdfDocument(adapters, buildReportCardDocument(letterhead, name, pages));
    },
  });
};
