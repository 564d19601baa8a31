import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplanationCard } from '@/components/exams/ExplanationCard';
import { QuestionPager } from '@/components/exams/QuestionPager';
import { QuestionView } from '@/components/exams/QuestionView';
import { QueryView, Screen, ScrollContent, Text } from '@/components/ui';
import { usePaperPreviewQuery } from '@/hooks/exams/usePaperPreviewQuery';
import type { ScreenProps } from '@/routes';
import { usePaperDraft } from '@/store/paperDrafts';

/** The draft as a student sees it. Choosing an answer reveals the key and the explanation. */
export const ExamPaperPreviewScreen = ({ navigation, route }: ScreenProps<'ExamPaperPreview'>) => {
  const { t } = useTranslation(['exams', 'common']);
  const draft = usePaperDraft(route.params.draftId);
  const { query } = usePaperPreviewQuery(draft);
  const [position, setPosition] = useState(0);
  const [answers, setAnswers] = useState<Record<number, number>>({});
  const questions = draft?.questions ?? [];
  const answer = answers[position];

  const getMark = (choiceIndex: number) => {
    if (answer === undefined) return undefined;
    if (choiceIndex === questions[position]?.answerIndex) return 'correct';
    return choiceIndex === answer ? 'wrong' : undefined;
  };

  return (
    <Screen
      variant="modal"
      title={t('questionPosition', { number: position + 1, total: questions.length })}
      subtitle={t('editor.previewSubtitle')}
      footer={
        <QuestionPager
          position={position}
          questionCount={questions.length}
          onChange={setPosition}
          lastAction={{ label: t('common:done'), onPress: navigation.goBack }}
        />
      }
    >
      <ScrollContent key={position}>
        <QueryView query={query}>
          {({ paper, explanations }) => (
            <>
              <QuestionView
                paper={paper}
                questionIndex={position}
                getChoiceProps={choiceIndex => ({
                  mark: getMark(choiceIndex),
                  onPress: () => setAnswers({ ...answers, [position]: choiceIndex }),
                })}
              />
              {answer === undefined ? (
                <Text variant="secondary" align="center">
                  {t('editor.previewHint')}
                </Text>
              ) : (
                <ExplanationCard explanation={explanations[position]} />
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};
