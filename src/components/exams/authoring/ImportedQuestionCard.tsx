import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ChoiceOption } from '@/components/exams/ChoiceOption';
import { NumberTile } from '@/components/exams/NumberTile';
import { RichTextView } from '@/components/richText/RichTextView';
import { Banner, Card, Column, IconButton, Row, Text } from '@/components/ui';
import type { ChoiceLabelStyle, RenderedQuestion } from '@/services/api/generated/types.gen';
import type { DraftQuestion } from '@/store/paperDrafts';
import { getChoiceLabel } from '@/utils/examQuestions';
import { joinDetails } from '@/utils/text';

export interface ProblemNote {
  title: string;
  message?: string;
}

interface ImportedQuestionCardProps {
  question: DraftQuestion;
  number: number;
  labelStyle: ChoiceLabelStyle;
  rendered: RenderedQuestion | undefined;
  notes: ProblemNote[];
  onSetKey: (answerIndex: number) => void;
  onEdit: () => void;
  onRemove: () => void;
}

export const ImportedQuestionCard = (props: ImportedQuestionCardProps) => {
  const { question, number, labelStyle, rendered, notes, onSetKey, onEdit, onRemove } = props;
  const { t } = useTranslation('exams');

  return (
    <Card>
      <Row gap="none">
        <Row fill>
          <NumberTile number={number} tone={notes.length > 0 ? 'amber' : 'green'} />
          <Text variant="secondary">
            {joinDetails(
              question.standardCode,
              question.indicator,
              !!question.passage && t('passage'),
              !!question.explanation && t('explanation')
            )}
          </Text>
        </Row>
        <IconButton
          icon={Pencil}
          color="mutedText"
          label={t('import.edit', { number })}
          onPress={onEdit}
        />
        <IconButton
          icon={Trash}
          color="mutedText"
          label={t('import.remove', { number })}
          onPress={onRemove}
        />
      </Row>
      {notes.map((note, index) => (
        <Banner key={index} tone="amber" icon={CircleAlert} {...note} />
      ))}
      {rendered && <RichTextView content={rendered.stem} fontSize={16} />}
      <Column gap="xs">
        {rendered?.choices.map((content, index) => (
          <ChoiceOption
            key={index}
            isCompact
            label={getChoiceLabel(labelStyle, index)}
            content={content}
            mark={index === question.answerIndex ? 'correct' : undefined}
            onPress={() => onSetKey(index)}
          />
        ))}
      </Column>
    </Card>
  );
};
