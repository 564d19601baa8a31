import { t } from 'i18next';

import { showToast } from '@/store/feedback';
import { insertQuestion, removeQuestion, type DraftQuestion } from '@/store/paperDrafts';

export const removeQuestionWithUndo = (draftId: string, question: DraftQuestion, index: number) => {
  removeQuestion(draftId, question.id);
  showToast({
    message: t('exams:editor.questionDeleted', { number: index + 1 }),
    action: { label: t('undo'), onPress: () => insertQuestion(draftId, index, question) },
  });
};
