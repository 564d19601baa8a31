import BookOpen from 'lucide-react-native/icons/book-open';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RichTextEditor } from '@/components/richText/RichTextEditor';
import { Button, Card, Chip, Row, Text } from '@/components/ui';
import type { RichText } from '@/services/api/generated/types.gen';
import { updateQuestion, updateQuestions, type DraftQuestion } from '@/store/paperDrafts';

interface PassageFieldProps {
  draftId: string;
  questions: DraftQuestion[];
  question: DraftQuestion;
  savedContent: RichText;
}

/** Editing a passage edits it for every question that shares it. */
export const PassageField = ({ draftId, questions, question, savedContent }: PassageFieldProps) => {
  const { t } = useTranslation('exams');
  const listSharingIds = (passage: string) =>
    questions
      .filter(other => other.id === question.id || (!!passage && other.passage === passage))
      .map(other => other.id);
  // Kept by id, so that the questions stay together while the text is cleared and retyped.
  const [sharingIds, setSharingIds] = useState(
    question.passage ? listSharingIds(question.passage) : []
  );
  const previousPassage = questions[questions.indexOf(question) - 1]?.passage;
  const numbers = questions.flatMap(({ id }, index) =>
    sharingIds.includes(id) ? [index + 1] : []
  );

  const attachPassage = (passage: string) => {
    setSharingIds(listSharingIds(passage));
    updateQuestion(draftId, question.id, { passage });
  };

  const detachPassage = () => {
    setSharingIds([]);
    updateQuestion(draftId, question.id, { passage: '' });
  };

  const editPassage = (passage: string) =>
    updateQuestions(draftId, all =>
      all.map(other => (sharingIds.includes(other.id) ? { ...other, passage } : other))
    );

  if (sharingIds.length === 0) {
    return (
      <Row gap="sm" wrap>
        <Chip icon={BookOpen} label={t('question.addPassage')} onPress={() => attachPassage('')} />
        {!!previousPassage && (
          <Chip
            icon={Link}
            label={t('question.sharePassage')}
            onPress={() => attachPassage(previousPassage)}
          />
        )}
      </Row>
    );
  }
  return (
    <Card>
      <RichTextEditor
        label={t('passage')}
        size="paragraph"
        savedContent={savedContent}
        value={question.passage}
        onChange={editPassage}
      />
      <Row justify="space-between" wrap>
        <Text variant="secondary">{t('question.passageUse', { numbers: numbers.join(', ') })}</Text>
        <Button
          variant="link"
          isCompact
          label={t('question.removePassage')}
          onPress={detachPassage}
        />
      </Row>
    </Card>
  );
};
