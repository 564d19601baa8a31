import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceOption } from '@/components/exams/ChoiceOption';
import { FigureRow } from '@/components/exams/FigureRow';
import { RichTextView } from '@/components/richText/RichTextView';
import { Banner, Button, Column, ProgressBar, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type {
  ClassExamDetail,
  ExamAnalysis,
  ExamChoiceStatistics,
} from '@/services/api/generated/types.gen';
import { getChoiceLabel } from '@/utils/examQuestions';
import { joinDetails } from '@/utils/text';

import { KeyCorrectionForm } from './KeyCorrectionForm';
import { VERDICT_TONES } from './verdictTones';

interface ChoicePicksProps {
  choice: ExamChoiceStatistics;
  takerCount: number;
  isKey: boolean;
}

const ChoicePicks = ({ choice, takerCount, isKey }: ChoicePicksProps) => {
  const { t } = useTranslation('exams');
  const fraction = choice.pickCount / takerCount;
  const text = joinDetails(
    `${Math.round(100 * fraction)}%`,
    t('analysis.groups', { high: choice.highGroupCount, low: choice.lowGroupCount }),
    choice.isUnusedDistractor && t('analysis.unusedDistractor')
  );

  return (
    <Column gap="xs">
      <ProgressBar label={text} segments={[{ fraction, tone: isKey ? 'green' : 'gray' }]} />
      <Text variant="caption" color={choice.isUnusedDistractor ? 'amber' : 'gray'}>
        {text}
      </Text>
    </Column>
  );
};

interface ItemDetailProps {
  exam: ClassExamDetail;
  analysis: ExamAnalysis;
  questionIndex: number;
}

/** One question's verdict, distractors and key changes. */
export const ItemDetail = ({ exam, analysis, questionIndex }: ItemDetailProps) => {
  const { t } = useTranslation('exams');
  const { formatDayAndTime } = useDateFormatter();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { paper, takerCount } = analysis;
  const question = paper.questions[questionIndex];
  const item = analysis.items[questionIndex];
  if (!question || !item) return null;
  const { verdict, difficulty, discrimination } = item;
  const keyChanges = analysis.keyChanges.filter(change => change.questionIndex === questionIndex);
  const describeKey = (answerIndex: number | null) =>
    answerIndex === null
      ? t('analysis.verdicts.voided')
      : getChoiceLabel(paper.labelStyle, answerIndex);

  if (isCorrecting) {
    return (
      <KeyCorrectionForm
        classExamId={exam.id}
        analysis={analysis}
        questionIndex={questionIndex}
        onClose={() => setIsCorrecting(false)}
      />
    );
  }
  return (
    <>
      <RichTextView content={question.stem} fontSize={16} />
      <Banner
        tone={VERDICT_TONES[verdict]}
        icon={Info}
        title={t(`analysis.verdicts.${verdict}`)}
        message={t(`analysis.advice.${verdict}`)}
      />
      {difficulty !== null && discrimination !== null && (
        <FigureRow
          figures={[
            { value: difficulty.toFixed(2), label: t('analysis.difficulty') },
            { value: discrimination.toFixed(2), label: t('analysis.discrimination') },
            { value: item.unansweredCount, label: t('result.outcomes.unanswered') },
          ]}
        />
      )}
      <Column gap="sm">
        {item.choices.map((choice, index) => (
          <ChoiceOption
            key={index}
            isCompact
            label={getChoiceLabel(paper.labelStyle, index)}
            content={question.choices[index] ?? { blocks: [] }}
            mark={index === item.answerIndex ? 'correct' : undefined}
          >
            {takerCount > 0 && (
              <ChoicePicks
                choice={choice}
                takerCount={takerCount}
                isKey={index === item.answerIndex}
              />
            )}
          </ChoiceOption>
        ))}
      </Column>
      {keyChanges.map((change, index) => (
        <Text key={index} variant="secondary">
          {t('key.record', {
            name: change.changedByName,
            from: describeKey(change.oldAnswerIndex),
            to: describeKey(change.newAnswerIndex),
            time: formatDayAndTime(change.changedAt),
            count: change.changedScoreCount,
          })}
        </Text>
      ))}
      {exam.allowedActions.includes('edit') && (
        <Button
          variant="secondary"
          icon={KeyRound}
          label={t('key.open')}
          onPress={() => setIsCorrecting(true)}
        />
      )}
    </>
  );
};
