import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Banner,
  Button,
  EmptyState,
  Row,
  SectionHeader,
  SortableList,
} from '@/components/ui';
import { usePaperPreviewQuery } from '@/hooks/exams/usePaperPreviewQuery';
import { getErrorMessage } from '@/services/api/errors';
import {
  createQuestion,
  insertQuestion,
  updateDraft,
  type DraftQuestion,
  type PaperDraft,
} from '@/store/paperDrafts';
import { MAX_QUESTION_COUNT } from '@/utils/examQuestions';

import { DraftQuestionRow } from './DraftQuestionRow';
import { removeQuestionWithUndo } from './removeQuestionWithUndo';

export const DraftQuestionList = ({ draftId, draft }: { draftId: string; draft: PaperDraft }) => {
  const { t } = useTranslation(['exams', 'common']);
  const navigation = useNavigation();
  const { query, getQuestionPreview } = usePaperPreviewQuery(draft);
  const [menuIndex, setMenuIndex] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { questions } = draft;
  const menuQuestion = questions[menuIndex];
  const canAddQuestion = questions.length < MAX_QUESTION_COUNT;
  const incomplete = questions.filter(({ id }) => getQuestionPreview(id).problems.length > 0);

  const openQuestion = (question: DraftQuestion | undefined) =>
    question && navigation.navigate('ExamQuestionForm', { draftId, questionId: question.id });
  const openImport = () => navigation.navigate('ExamQuestionImport', { draftId });

  const addQuestion = () => {
    const question = createQuestion({ standardCode: questions.at(-1)?.standardCode ?? '' });
    insertQuestion(draftId, questions.length, question);
    openQuestion(question);
  };

  if (questions.length === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        accentIcons={[ClipboardPaste, FileUp]}
        title={t('editor.emptyTitle')}
        message={t('editor.emptyMessage')}
        action={{ label: t('editor.import'), icon: ClipboardPaste, onPress: openImport }}
        secondaryAction={{ label: t('editor.addQuestion'), onPress: addQuestion }}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('questionCount', { count: questions.length })}
        action={canAddQuestion ? { label: t('editor.importMore'), onPress: openImport } : undefined}
      />
      {!!query.error && (
        <Banner
          tone="red"
          icon={CircleAlert}
          title={getErrorMessage(query.error)}
          action={{ label: t('common:retry'), onPress: query.refetch }}
        />
      )}
      {incomplete.length > 0 && (
        <Banner
          tone="amber"
          icon={CircleAlert}
          title={t('editor.incompleteCount', { count: incomplete.length })}
          action={{ label: t('editor.fix'), onPress: () => openQuestion(incomplete[0]) }}
        />
      )}
      <SortableList
        items={questions}
        getKey={question => question.id}
        getLabel={question => t('questionNumber', { number: questions.indexOf(question) + 1 })}
        onReorder={reordered => updateDraft(draftId, { questions: reordered })}
        renderItem={(question, dragHandle, index) => (
          <DraftQuestionRow
            question={question}
            number={index + 1}
            labelStyle={draft.labelStyle}
            preview={getQuestionPreview(question.id)}
            dragHandle={dragHandle}
            onPress={() => openQuestion(question)}
            onOpenMenu={() => {
              setMenuIndex(index);
              setIsMenuOpen(true);
            }}
          />
        )}
      />
      {canAddQuestion && (
        <Row>
          <Button
            fill
            variant="outline"
            icon={Plus}
            label={t('editor.addQuestion')}
            onPress={addQuestion}
          />
        </Row>
      )}
      <ActionSheet
        title={t('questionNumber', { number: menuIndex + 1 })}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          canAddQuestion && {
            label: t('editor.duplicate'),
            icon: Copy,
            onPress: () => insertQuestion(draftId, menuIndex + 1, createQuestion(menuQuestion)),
          },
          {
            label: t('common:delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => menuQuestion && removeQuestionWithUndo(draftId, menuQuestion, menuIndex),
          },
        ]}
      />
    </>
  );
};
