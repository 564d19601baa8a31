import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';

import { RichTextView } from '@/components/richText/RichTextView';
import { Card, Column, Icon, Row, Text } from '@/components/ui';
import type { RenderedPaper } from '@/services/api/generated/types.gen';
import { getChoiceLabel } from '@/utils/examQuestions';

import { ChoiceOption, type ChoiceOptionProps } from './ChoiceOption';

const PASSAGE_FONT_SIZE = 17;

interface QuestionViewProps {
  paper: RenderedPaper;
  questionIndex: number;
  /** Original choice indexes in display order. The default is the original order. */
  choiceOrder?: number[];
  localImageUris?: Record<string, string>;
  getChoiceProps: (choiceIndex: number) => Partial<ChoiceOptionProps>;
}

/** A question with its passage and choices, as a student sees it. */
export const QuestionView = (props: QuestionViewProps) => {
  const { paper, questionIndex, localImageUris, getChoiceProps } = props;
  const { t } = useTranslation('exams');
  const question = paper.questions[questionIndex];
  if (!question) return null;
  const passage = question.passageIndex === null ? null : paper.passages[question.passageIndex];
  const choiceOrder = props.choiceOrder ?? question.choices.map((_, index) => index);

  return (
    <>
      {passage && (
        <Card>
          <Row gap="sm">
            <Icon source={BookOpen} color="purple" size={16} />
            <Text variant="label" color="purple">
              {t('passage')}
            </Text>
          </Row>
          <RichTextView
            content={passage}
            fontSize={PASSAGE_FONT_SIZE}
            localImageUris={localImageUris}
          />
        </Card>
      )}
      <Card>
        <RichTextView content={question.stem} localImageUris={localImageUris} />
      </Card>
      <Column gap="sm">
        {choiceOrder.map((choiceIndex, position) => (
          <ChoiceOption
            key={choiceIndex}
            label={getChoiceLabel(paper.labelStyle, position)}
            content={question.choices[choiceIndex] ?? { blocks: [] }}
            localImageUris={localImageUris}
            {...getChoiceProps(choiceIndex)}
          />
        ))}
      </Column>
    </>
  );
};
