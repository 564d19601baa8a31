import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuestionPager } from '@/components/exams/QuestionPager';
import { QuestionView } from '@/components/exams/QuestionView';
import {
  Badge,
  Button,
  Gradient,
  IconButton,
  Row,
  Screen,
  ScrollContent,
  Sheet,
} from '@/components/ui';
import { useAnswerSheet } from '@/hooks/exams/useAnswerSheet';
import { useLocalImageUris } from '@/hooks/exams/useStoredSitting';
import type { ExamSitting } from '@/services/api/generated/types.gen';
import { answerConfirmation, askConfirmation } from '@/store/feedback';
import { sizes } from '@/theme';
import { UNANSWERED } from '@/utils/examQuestions';

import { AnswerOverview } from './AnswerOverview';
import { ExamTimer } from './ExamTimer';
import { SaveStatus } from './SaveStatus';

export const RunningAttempt = ({ sitting }: { sitting: ExamSitting }) => {
  const { t } = useTranslation('exams');
  const navigation = useNavigation();
  const localImageUris = useLocalImageUris(sitting.attemptId, sitting.paper);
  const sheet = useAnswerSheet(sitting);
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const { entries, position } = sheet;
  const entry = entries[position];

  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await askConfirmation({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.action'),
      cancelLabel: t('submit.cancel'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Time can run out while the submit or leave confirmation is open.
  useEffect(() => () => answerConfirmation(false), []);

  if (!entry) return null;
  const { questionIndex, answer, isFlagged } = entry;

  return (
    <Screen
      variant="modal"
      title={t('questionPosition', { number: entry.number, total: entries.length })}
      subtitle={<SaveStatus unsentCount={sheet.unsentCount} hasSyncFailed={sheet.hasSyncFailed} />}
      actions={<ExamTimer attemptId={sitting.attemptId} />}
      offlineMessage={t('sitting.offline')}
      footer={
        <QuestionPager
          position={position}
          questionCount={entries.length}
          onChange={sheet.setPosition}
          lastAction={{ label: t('submit.action'), onPress: sheet.confirmSubmit }}
        >
          <IconButton
            variant="tinted"
            size={sizes.control}
            icon={Grid3x3}
            label={t('sitting.allQuestions')}
            onPress={() => setIsOverviewOpen(true)}
          />
          <IconButton
            variant="tinted"
            size={sizes.control}
            icon={isFlagged ? FlagOff : Flag}
            color={isFlagged ? 'purple' : 'text'}
            label={isFlagged ? t('sitting.unflag') : t('sitting.flag')}
            onPress={() => sheet.toggleFlag(questionIndex)}
          />
        </QuestionPager>
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('answeredOf', { answered: sheet.answeredCount, total: entries.length })}
      >
        <Gradient
          style={[styles.progress, { width: `${(100 * sheet.answeredCount) / entries.length}%` }]}
        />
      </View>
      <ScrollContent key={position}>
        {isFlagged && (
          <Row>
            <Badge tone="purple" icon={Flag} label={t('sitting.states.flagged')} />
          </Row>
        )}
        <QuestionView
          paper={sitting.paper}
          questionIndex={questionIndex}
          choiceOrder={sitting.choiceOrders[questionIndex]}
          localImageUris={localImageUris}
          getChoiceProps={choiceIndex => ({
            mark: choiceIndex === answer ? 'selected' : undefined,
            onPress: () => sheet.setAnswer(questionIndex, choiceIndex),
          })}
        />
        {answer !== UNANSWERED && (
          <Button
            variant="link"
            isCompact
            label={t('sitting.clearAnswer')}
            onPress={() => sheet.setAnswer(questionIndex, UNANSWERED)}
          />
        )}
      </ScrollContent>
      <Sheet
        title={t('sitting.allQuestions')}
        isOpen={isOverviewOpen}
        onClose={() => setIsOverviewOpen(false)}
      >
        <AnswerOverview
          entries={entries}
          currentPosition={position}
          onPress={nextPosition => {
            setIsOverviewOpen(false);
            sheet.setPosition(nextPosition);
          }}
        />
        <Button
          variant="solid"
          label={t('submit.action')}
          onPress={() => {
            setIsOverviewOpen(false);
            void sheet.confirmSubmit();
          }}
        />
      </Sheet>
    </Screen>
  );
};

const styles = StyleSheet.create({ progress: { height: 4 } });
