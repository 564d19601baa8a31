import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceOption } from '@/components/exams/ChoiceOption';
import { Button, ChoiceRow, Column, Row, SwitchRow, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { correctExamKeyMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ExamAnalysis } from '@/services/api/generated/types.gen';
import { showToast } from '@/store/feedback';
import { getChoiceLabel } from '@/utils/examQuestions';

interface KeyCorrectionFormProps {
  classExamId: string;
  analysis: ExamAnalysis;
  questionIndex: number;
  onClose: () => void;
}

export const KeyCorrectionForm = (props: KeyCorrectionFormProps) => {
  const { classExamId, analysis, questionIndex, onClose } = props;
  const { t } = useTranslation(['exams', 'common']);
  const { orgId } = useMembership();
  const currentIndex = analysis.items[questionIndex]?.answerIndex ?? null;
  const [answerIndex, setAnswerIndex] = useState(currentIndex);
  const [appliesToGroup, setAppliesToGroup] = useState(true);
  const correction = useApiMutation({
    ...correctExamKeyMutation(),
    onSuccess: () => {
      showToast({ kind: 'success', message: t('key.done') });
      onClose();
    },
  });
  const body = { questionIndex, answerIndex, appliesToGroup };

  return (
    <>
      <Text color="mutedText">{t('key.hint')}</Text>
      <Column gap="sm">
        {analysis.paper.questions[questionIndex]?.choices.map((content, index) => (
          <ChoiceOption
            key={index}
            isCompact
            label={getChoiceLabel(analysis.paper.labelStyle, index)}
            content={content}
            mark={index === answerIndex ? 'correct' : undefined}
            onPress={() => setAnswerIndex(index)}
          />
        ))}
      </Column>
      <Column gap="none">
        <ChoiceRow
          role="radio"
          title={t('key.void')}
          subtitle={t('key.voidHint')}
          isChecked={answerIndex === null}
          onPress={() => setAnswerIndex(null)}
        />
        {analysis.otherClassCount > 0 && (
          <SwitchRow
            title={t('key.otherClasses', { count: analysis.otherClassCount })}
            value={appliesToGroup}
            onChange={setAppliesToGroup}
          />
        )}
      </Column>
      <Row>
        <Button variant="secondary" label={t('common:back')} onPress={onClose} />
        <Button
          fill
          variant="solid"
          label={t('key.save')}
          isDisabled={answerIndex === currentIndex}
          isBusy={correction.isPending}
          onPress={() => correction.mutate({ path: { orgId, classExamId }, body })}
        />
      </Row>
    </>
  );
};
