import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';

import { ScoreHero } from '@/components/gradebook/ScoreHero';
import {
  Badge,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
  useScrollRef,
} from '@/components/ui';
import type { ReportCard } from '@/services/api/generated/types.gen';
import { formatLevelAndRoom } from '@/utils/classNames';
import { formatGpa, formatScore } from '@/utils/grades';
import { joinDetails } from '@/utils/text';

import { MasterySection } from './MasterySection';
import { SubjectChartCard } from './SubjectChartCard';
import { TeacherNotesCard } from './TeacherNotesCard';
import { TrendCard } from './TrendCard';

interface AllTermsSectionsProps {
  card: ReportCard;
  onSelectTerm: (termId: string) => void;
}

export const AllTermsSections = ({ card, onSelectTerm }: AllTermsSectionsProps) => {
  const { t } = useTranslation(['reports', 'common']);
  const scrollRef = useScrollRef();
  const { terms } = card;
  const gpax = terms[0]?.gpax;
  const notes = terms.flatMap(({ term, aptitudeNotes }) =>
    aptitudeNotes.map(({ text, teacherName, className }) => ({
      text,
      byline: joinDetails(teacherName, className, term.label),
    }))
  );

  return (
    <>
      {gpax && (
        <ScoreHero
          label={t('gpax')}
          value={formatGpa(gpax.value)}
          badge={gpax.isProvisional && <Badge tone="onGradient" label={t('provisional')} />}
          details={[
            t('termCount', { count: terms.length }),
            !terms[0]?.isPrimary &&
              `${t('document.creditsEarned')} ${gpax.creditsEarned}/${gpax.creditsTaken}`,
          ]}
        />
      )}
      <TrendCard terms={terms} />
      <SubjectChartCard averages={card.subjectAverages} />
      <SectionHeader title={t('byTerm')} />
      <RowGroup>
        {terms.map(report => (
          <ListRow
            key={report.term.id}
            title={t('common:term', { label: report.term.label })}
            subtitle={joinDetails(
              formatLevelAndRoom(report),
              t('subjectCount', { count: report.lines.length }),
              `${t('averageScore')} ${formatScore(report.averageScore)}`
            )}
            leading={<IconTile icon={CalendarRange} tone="cyan" />}
            trailing={report.gpa && <Text variant="header">{formatGpa(report.gpa.value)}</Text>}
            onPress={() => {
              onSelectTerm(report.term.id);
              scrollRef?.current?.scrollTo({ y: 0, animated: false });
            }}
          />
        ))}
      </RowGroup>
      <MasterySection studentId={card.student.id} termId={undefined} />
      <TeacherNotesCard kind="aptitude" notes={notes} />
    </>
  );
};
