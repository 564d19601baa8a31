import Award from 'lucide-react-native/icons/award';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChipFilter,
  EmptyState,
  getShownData,
  QueryView,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useReportCardExport } from '@/hooks/reports/useReportCardExport';
import { useMasteryQuery, useReportCardQuery } from '@/hooks/reports/useReportQueries';
import type { ReportCard } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';
import { formatLevelAndRoom } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

import { AllTermsSections } from './AllTermsSections';
import { MasterySection } from './MasterySection';
import { TermReportSections } from './TermReportSections';

const ALL_TERMS = 'all';

interface ReportCardViewProps {
  studentId: string;
  /** The term to show first. The default is the latest. */
  termId?: string;
}

/** A whole screen: one student's report card, for the student or for staff. */
export const ReportCardView = ({ studentId, termId }: ReportCardViewProps) => {
  const { t } = useTranslation('reports');
  const isOwnCard = useMembership().userId === studentId;
  const query = useReportCardQuery(studentId);
  // Requested here so that it does not wait for the card.
  const masteryQuery = useMasteryQuery(studentId);
  const pdfExport = useReportCardExport();
  const [selection, setSelection] = useState(termId);
  const shownCard = getShownData(query);
  const terms = shownCard?.terms ?? [];
  const report =
    selection === ALL_TERMS
      ? undefined
      : (terms.find(({ term }) => term.id === selection) ?? terms[0]);
  const room = report ?? shownCard?.student.homeroom;

  const exportPdf = ({ student }: ReportCard) =>
    pdfExport.mutate({
      nameParts: [student.displayName, !!report && report.term.label],
      loadPages: () =>
        (report ? [report] : [...terms].reverse()).map(page => ({ student, report: page })),
    });

  const renderCard = (card: ReportCard) =>
    terms.length === 0 ? (
      <>
        <EmptyState
          icon={Award}
          accentIcons={[Star, ChartColumn]}
          title={t('empty.title')}
          message={isOwnCard ? t('empty.student') : t('empty.staffCard')}
          action={
            isOwnCard && { label: t('empty.openClasses'), onPress: () => openPath('classes') }
          }
        />
        <MasterySection studentId={studentId} termId={undefined} />
      </>
    ) : (
      <>
        <ChipFilter
          options={[
            ...terms.map(({ term }) => ({ value: term.id, label: term.label })),
            { value: ALL_TERMS, label: t('allTerms') },
          ]}
          value={report?.term.id ?? ALL_TERMS}
          onChange={setSelection}
        />
        {report ? (
          <TermReportSections card={card} report={report} />
        ) : (
          <AllTermsSections card={card} onSelectTerm={setSelection} />
        )}
      </>
    );

  return (
    <Screen
      title={t('title')}
      subtitle={
        shownCard && joinDetails(shownCard.student.displayName, room && formatLevelAndRoom(room))
      }
      actions={
        shownCard &&
        terms.length > 0 && (
          <Button
            variant="outline"
            isCompact
            icon={Share}
            label={t('pdf')}
            accessibilityLabel={t('exportPdf')}
            isBusy={pdfExport.isPending}
            onPress={() => exportPdf(shownCard)}
          />
        )
      }
    >
      <ScrollContent onRefresh={() => Promise.all([query.refetch(), masteryQuery.refetch()])}>
        <QueryView query={query}>{renderCard}</QueryView>
      </ScrollContent>
    </Screen>
  );
};
