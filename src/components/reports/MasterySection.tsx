import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { LessonRow } from '@/components/content/LessonRow';
import {
  Banner,
  Card,
  Column,
  ProgressBar,
  Row,
  RowGroup,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useMasteryQuery } from '@/hooks/reports/useReportQueries';
import type { SubjectStanding } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';
import type { Tone } from '@/theme';

const STANDING_TONES: Record<SubjectStanding, Tone> = {
  strength: 'green',
  neutral: 'blue',
  weakness: 'red',
};

interface MasterySectionProps {
  studentId: string;
  /** Undefined covers every term. */
  termId: string | undefined;
}

/** Draws nothing until the student has a released result of a tagged question. */
export const MasterySection = ({ studentId, termId }: MasterySectionProps) => {
  const { t, i18n } = useTranslation(['reports', 'common']);
  const { data, error, refetch, isFetching } = useMasteryQuery(studentId);
  const mastery = termId ? data?.terms.find(term => term.termId === termId) : data?.allTerms;

  if (error && !data) {
    return (
      <Banner
        tone="red"
        icon={CloudAlert}
        title={t('mastery.title')}
        message={t('common:loadFailed')}
        action={{ label: t('common:retry'), onPress: refetch, isBusy: isFetching }}
      />
    );
  }
  if (!mastery?.strands.length) return null;

  return (
    <>
      <Card>
        <Column gap="none">
          <Text role="heading" variant="strong">
            {t('mastery.title')}
          </Text>
          <Text variant="secondary">{t('mastery.hint')}</Text>
        </Column>
        {mastery.strands.map(result => {
          const { strandCode, correctCount, questionCount } = result;
          const strand = `${strandCode} ${i18n.language === 'th' ? result.strandTh : result.strandEn}`;
          return (
            <Column key={strandCode} gap="xs">
              <Row justify="space-between">
                <Column fill>
                  <Text>{strand}</Text>
                </Column>
                <Text variant="strong">
                  {correctCount}/{questionCount}
                </Text>
              </Row>
              <ProgressBar
                label={t('mastery.barLabel', { strand, correctCount, questionCount })}
                segments={[
                  { fraction: correctCount / questionCount, tone: STANDING_TONES[result.standing] },
                ]}
              />
            </Column>
          );
        })}
      </Card>
      {mastery.lessons.length > 0 && (
        <>
          <SectionHeader title={t('mastery.review')} />
          <RowGroup>
            {mastery.lessons.map(lesson => (
              <LessonRow
                key={lesson.id}
                lesson={lesson}
                onPress={() => openPath(`lessons/${lesson.id}`)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
};
