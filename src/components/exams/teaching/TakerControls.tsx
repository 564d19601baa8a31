import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Chip, Field, IconTile, ListRow, Row } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { setExamExtraTimeMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ClassExamDetail, ExamTaker } from '@/services/api/generated/types.gen';

import { LateAnswersCard } from './LateAnswersCard';
import { RetakeControls } from './RetakeControls';

const EXTRA_MINUTE_STEPS = [5, 10, 30];

interface TakerControlsProps {
  exam: ClassExamDetail;
  taker: ExamTaker;
  /** Unlike `exam.questionCount`, it includes voided questions, which students still answer. */
  questionCount: number;
  onOpenResult: (attemptId: string) => void;
}

/** What a teacher can do for one student: late answers, extra time and a retake. */
export const TakerControls = ({ exam, taker, questionCount, onOpenResult }: TakerControlsProps) => {
  const { t } = useTranslation(['exams', 'common']);
  const { orgId } = useMembership();
  const path = { orgId, classExamId: exam.id, studentId: taker.student.id };
  const extraTime = useApiMutation(setExamExtraTimeMutation());
  const { countingAttemptId, extraMinutes, status } = taker;
  const answeredText = t('answeredOf', {
    answered: taker.answeredCount,
    total: questionCount,
  });
  const canEdit = exam.allowedActions.includes('edit');
  const setExtraMinutes = (minutes: number) =>
    extraTime.mutate({ path, body: { extraMinutes: minutes } });

  return (
    <>
      {countingAttemptId ? (
        <ListRow
          title={t('result.scoreLabel', { score: taker.score })}
          subtitle={t('teacher.viewAnswers')}
          leading={<IconTile icon={ClipboardCheck} tone="green" />}
          onPress={() => onOpenResult(countingAttemptId)}
        />
      ) : (
        <ListRow
          title={t(`teacher.statuses.${status}`)}
          subtitle={status === 'inProgress' ? answeredText : undefined}
          leading={<IconTile icon={Timer} tone={status === 'inProgress' ? 'blue' : 'gray'} />}
        />
      )}
      {canEdit && taker.lateAnswers && (
        <LateAnswersCard classExamId={exam.id} lateAnswers={taker.lateAnswers} />
      )}
      {canEdit && !taker.canAllowRetake && (
        <Field
          label={t('teacher.extraTime', { minutes: extraMinutes })}
          hint={t('teacher.extraTimeHint')}
        >
          <Row gap="sm" wrap>
            {EXTRA_MINUTE_STEPS.map(minutes => (
              <Chip
                key={minutes}
                label={t('teacher.plusMinutes', { minutes })}
                onPress={() => setExtraMinutes(extraMinutes + minutes)}
              />
            ))}
            {extraMinutes > 0 && status !== 'inProgress' && (
              <Chip label={t('common:clear')} onPress={() => setExtraMinutes(0)} />
            )}
          </Row>
        </Field>
      )}
      {canEdit && <RetakeControls exam={exam} taker={taker} />}
    </>
  );
};
