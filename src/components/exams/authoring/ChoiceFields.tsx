import Plus from 'lucide-react-native/icons/plus';
import Sigma from 'lucide-react-native/icons/sigma';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceLabel } from '@/components/exams/ChoiceOption';
import { RichTextEditor } from '@/components/richText/RichTextEditor';
import {
  Button,
  Card,
  Chip,
  Column,
  IconButton,
  Row,
  Text,
  TextField,
  Touchable,
} from '@/components/ui';
import type { ChoiceLabelStyle, RichText } from '@/services/api/generated/types.gen';
import { buildChoiceRemoval, type DraftQuestion } from '@/store/paperDrafts';
import { spacing } from '@/theme';
import {
  getChoiceLabel,
  MAX_CHOICE_COUNT,
  MAX_QUESTION_TEXT_LENGTH,
  MIN_CHOICE_COUNT,
} from '@/utils/examQuestions';

interface ChoiceFieldsProps {
  question: DraftQuestion;
  labelStyle: ChoiceLabelStyle;
  savedContent: RichText;
  onChange: (changes: Partial<DraftQuestion>) => void;
}

export const ChoiceFields = ({
  question,
  labelStyle,
  savedContent,
  onChange,
}: ChoiceFieldsProps) => {
  const { t } = useTranslation('exams');
  const [hasRichTools, setHasRichTools] = useState(false);
  const { choices, answerIndex } = question;

  const renderChoice = (choice: string, index: number) => {
    const label = getChoiceLabel(labelStyle, index);
    const fieldProps = { label: t('question.choice', { label }), value: choice };
    const setChoice = (text: string) =>
      onChange({ choices: choices.map((other, position) => (position === index ? text : other)) });
    return (
      <Row key={index} gap="sm">
        <Touchable
          role="radio"
          aria-checked={index === answerIndex}
          aria-label={t('question.markKey', { label })}
          hitSlop={spacing.sm}
          onPress={() => onChange({ answerIndex: index })}
        >
          <ChoiceLabel label={label} tone={index === answerIndex ? 'green' : undefined} />
        </Touchable>
        <Column fill>
          {hasRichTools ? (
            <RichTextEditor
              {...fieldProps}
              size="inline"
              savedContent={savedContent}
              onChange={setChoice}
            />
          ) : (
            <TextField
              {...fieldProps}
              isLabelHidden
              multiline={choice.includes('\n')}
              maxLength={MAX_QUESTION_TEXT_LENGTH}
              placeholder={fieldProps.label}
              onChangeText={setChoice}
              trailing={choices.length > MIN_CHOICE_COUNT && renderRemoveButton(index)}
            />
          )}
        </Column>
      </Row>
    );
  };

  const renderRemoveButton = (index: number) => (
    <IconButton
      icon={X}
      color="mutedText"
      label={t('question.removeChoice', { label: getChoiceLabel(labelStyle, index) })}
      onPress={() => onChange(buildChoiceRemoval(question, index))}
    />
  );

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="label">{t('question.choices')}</Text>
        <Chip
          icon={Sigma}
          label={t('question.richTools')}
          isSelected={hasRichTools}
          onPress={() => setHasRichTools(!hasRichTools)}
        />
      </Row>
      {choices.map(renderChoice)}
      <Text variant="secondary" color={answerIndex === null ? 'amber' : 'green'}>
        {answerIndex === null
          ? t('question.keyHint')
          : t('keyIs', { label: getChoiceLabel(labelStyle, answerIndex) })}
      </Text>
      {choices.length < MAX_CHOICE_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('question.addChoice')}
          onPress={() => onChange({ choices: [...choices, ''] })}
        />
      )}
    </Card>
  );
};
