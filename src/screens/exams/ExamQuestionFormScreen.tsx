import { useTranslation } from 'react-i18next';

import { StandardPicker } from '@/components/content/StandardPicker';
import { ChoiceFields } from '@/components/exams/authoring/ChoiceFields';
import { PassageField } from '@/components/exams/authoring/PassageField';
import { RichTextEditor } from '@/components/richText/RichTextEditor';
import { Button, Card, Screen, ScrollContent, TextField } from '@/components/ui';
import { useSavedQuestionContent } from '@/hooks/exams/useSavedQuestionContent';
import type { ScreenProps } from '@/routes';
import { zExamQuestionSourceOutput } from '@/services/api/generated/zod.gen';
import { updateQuestion, usePaperDraft, type DraftQuestion } from '@/store/paperDrafts';

/** Writes each change straight to the draft, so that leaving loses nothing. */
export const ExamQuestionFormScreen = ({ navigation, route }: ScreenProps<'ExamQuestionForm'>) => {
  const { draftId, questionId } = route.params;
  const { t } = useTranslation(['exams', 'common']);
  const draft = usePaperDraft(draftId);
  const question = draft?.questions.find(({ id }) => id === questionId);
  const savedContent = useSavedQuestionContent(draft, question);
  if (!draft || !question) return <Screen title={t('editor.heading')} />;
  const { questions } = draft;
  const applyChanges = (changes: Partial<DraftQuestion>) =>
    updateQuestion(draftId, questionId, changes);

  return (
    <Screen
      title={t('questionPosition', {
        number: questions.indexOf(question) + 1,
        total: questions.length,
      })}
      offlineMessage={t('editor.offline')}
      footer={<Button fill label={t('common:done')} onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <PassageField
          draftId={draftId}
          questions={questions}
          question={question}
          savedContent={savedContent}
        />
        <Card>
          <RichTextEditor
            label={t('question.stem')}
            size="paragraph"
            savedContent={savedContent}
            value={question.q}
            onChange={q => applyChanges({ q })}
          />
        </Card>
        <ChoiceFields
          question={question}
          savedContent={savedContent}
          labelStyle={draft.labelStyle}
          onChange={applyChanges}
        />
        <Card>
          <RichTextEditor
            label={t('explanation')}
            size="paragraph"
            savedContent={savedContent}
            placeholder={t('question.explanationHint')}
            value={question.explanation}
            onChange={explanation => applyChanges({ explanation })}
          />
        </Card>
        <Card>
          <StandardPicker
            isSingleChoice
            label={t('question.standard')}
            value={question.standardCode ? [question.standardCode] : []}
            onChange={([standardCode = '']) => applyChanges({ standardCode })}
          />
          <TextField
            label={t('question.indicator')}
            placeholder={t('question.indicatorExample')}
            maxLength={zExamQuestionSourceOutput.shape.indicator.unwrap().maxLength ?? undefined}
            value={question.indicator}
            onChangeText={indicator => applyChanges({ indicator })}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
};
