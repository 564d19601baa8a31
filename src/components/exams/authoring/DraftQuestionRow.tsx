import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NumberTile } from '@/components/exams/NumberTile';
import { RichTextView } from '@/components/richText/RichTextView';
import { Card, Column, IconButton, Row, Text, Touchable } from '@/components/ui';
import type { QuestionPreview } from '@/hooks/exams/usePaperPreviewQuery';
import type { ChoiceLabelStyle } from '@/services/api/generated/types.gen';
import type { DraftQuestion } from '@/store/paperDrafts';
import { spacing } from '@/theme';
import { getChoiceLabel } from '@/utils/examQuestions';
import { joinDetails } from '@/utils/text';

interface DraftQuestionRowProps {
  question: DraftQuestion;
  number: number;
  labelStyle: ChoiceLabelStyle;
  preview: QuestionPreview;
  dragHandle: ReactNode;
  onPress: () => void;
  onOpenMenu: () => void;
}

export const DraftQuestionRow = (props: DraftQuestionRowProps) => {
  const { question, number, labelStyle, preview, dragHandle, onPress, onOpenMenu } = props;
  const { t } = useTranslation('exams');
  const { answerIndex, standardCode, passage } = question;
  const firstParagraph = preview.rendered?.stem.blocks.find(block => block.type === 'paragraph');
  const hasProblems = preview.problems.length > 0;
  const details = joinDetails(
    answerIndex !== null && t('keyIs', { label: getChoiceLabel(labelStyle, answerIndex) }),
    standardCode,
    !!passage && t('passage')
  );

  return (
    <Card style={styles.card}>
      <Row gap="none">
        <Touchable onPress={onPress} style={styles.body}>
          <NumberTile number={number} tone={hasProblems ? 'red' : 'blue'} />
          <Column fill gap="none">
            {firstParagraph ? (
              <RichTextView
                content={{ blocks: [firstParagraph] }}
                fontSize={15}
                isInteractive={false}
              />
            ) : (
              <Text numberOfLines={2}>{question.q || t('questionNumber', { number })}</Text>
            )}
            <Text variant="secondary" color={hasProblems ? 'red' : undefined}>
              {hasProblems
                ? joinDetails(...preview.problems.map(problem => t(`problems.${problem}`)))
                : details}
            </Text>
          </Column>
        </Touchable>
        <Column gap="none">
          <IconButton
            icon={EllipsisVertical}
            color="mutedText"
            label={t('editor.questionMenu', { number })}
            onPress={onOpenMenu}
          />
          {dragHandle}
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingRight: 0 },
  body: {
    flex: 1,
    paddingVertical: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
});
