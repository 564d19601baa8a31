import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Button, Screen, type ButtonProps } from '@/components/ui';
import { useProgressReporter } from '@/hooks/content/useProgressReporter';
import { usePastExamQuery } from '@/hooks/exams/useExamQueries';
import { useStartAttempt } from '@/hooks/exams/useStartAttempt';
import type { LessonDetail } from '@/services/api/generated/types.gen';
import { playLightHaptic } from '@/utils/haptics';

import { ArticleBody, PastExamBody, VideoBody, WithdrawnBody } from './LessonBodies';
import { LessonHeaderActions } from './LessonHeaderActions';

const BODIES = { article: ArticleBody, video: VideoBody, pastExam: PastExamBody };

/** The button that starts or resumes a past exam. Null for any other lesson. */
const useExamAction = (lesson: LessonDetail): ButtonProps | null => {
  const { t } = useTranslation('exams');
  const canSit = lesson.kind === 'pastExam' && lesson.isAvailable;
  const attempts = usePastExamQuery(lesson.id, canSit).data?.ownAttempts ?? [];
  const { openAttempt, isStarting, hasLocalAttempt } = useStartAttempt('pastExam', lesson.id);
  if (!canSit) return null;

  const canResume = hasLocalAttempt || attempts.some(attempt => !attempt.finishedAt);
  const startLabel = attempts.length > 0 ? t('intro.startAgain') : t('intro.start');
  return {
    label: canResume ? t('intro.resume') : startLabel,
    icon: Timer,
    isBusy: isStarting,
    onPress: openAttempt,
  };
};

/** At most two buttons. The last is the main one. */
const useFooterActions = (lesson: LessonDetail, onFinish: () => void): ButtonProps[] => {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const { id: itemId, nextLesson, allowedActions } = lesson;
  const canAssign = allowedActions.includes('assign');
  const canFinish = allowedActions.includes('trackProgress') && !lesson.isFinished;
  const examAction = useExamAction(lesson);

  const actions = [
    nextLesson && {
      label: t('nextLesson'),
      icon: ArrowRight,
      onPress: () => navigation.dispatch(StackActions.replace('Lesson', { itemId: nextLesson.id })),
    },
    lesson.kind === 'article' &&
      canFinish && {
        label: t('markFinished'),
        icon: Check,
        onPress: () => {
          playLightHaptic();
          onFinish();
        },
      },
    examAction,
    canAssign && {
      label: t('assign.action'),
      icon: Send,
      onPress: () => navigation.navigate('AssignLessons', { itemId }),
    },
  ];
  return actions.filter(action => !!action).slice(-2);
};

interface LessonViewProps {
  lesson: LessonDetail;
  localUris?: Record<string, string>;
}

export const LessonView = ({ lesson, localUris }: LessonViewProps) => {
  const reporter = useProgressReporter(lesson);
  const actions = useFooterActions(lesson, reporter.reportFinish);
  const Body = BODIES[lesson.kind];
  const footer = actions.map((action, index) => (
    <Button
      key={action.label}
      fill
      {...action}
      {...(index < actions.length - 1 && { variant: 'secondary', icon: undefined })}
    />
  ));

  return (
    <Screen
      title={lesson.subject}
      subtitle={lesson.unit || undefined}
      actions={<LessonHeaderActions lesson={lesson} />}
      footer={actions.length > 0 && footer}
    >
      {lesson.content ? (
        <Body lesson={lesson} content={lesson.content} localUris={localUris} reporter={reporter} />
      ) : (
        <WithdrawnBody lesson={lesson} />
      )}
    </Screen>
  );
};
