import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Button, Screen, type ButtonProps } from '@/components/ui';
import { useProgressReporter } from '@/hooks/content/useProgressReporter';
import type { LessonDetail } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';
import { playLightHaptic } from '@/utils/haptics';

import { ArticleBody, PastExamBody, VideoBody, WithdrawnBody } from './LessonBodies';
import { LessonHeaderActions } from './LessonHeaderActions';

const BODIES = { article: ArticleBody, video: VideoBody, pastExam: PastExamBody };

/** At most two buttons. The last is the main one. */
const useFooterActions = (lesson: LessonDetail, onFinish: () => void): ButtonProps[] => {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const { id: itemId, nextLesson, allowedActions } = lesson;
  const canAssign = allowedActions.includes('assign');
  const canFinish = allowedActions.includes('trackProgress') && !lesson.isFinished;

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
    lesson.kind === 'pastExam' &&
      lesson.isAvailable && {
        label: t('pastExam.open'),
        icon: Timer,
        onPress: () => openPath(`past-exams/${itemId}`),
      },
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
