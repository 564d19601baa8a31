import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row, type ButtonProps } from '@/components/ui';
import { sizes } from '@/theme';

interface QuestionPagerProps {
  position: number;
  questionCount: number;
  onChange: (position: number) => void;
  /** Replaces Next on the last question. */
  lastAction: ButtonProps;
  /** Icon buttons between Previous and Next. */
  children?: ReactNode;
}

/** The footer of a screen that shows one question at a time. */
export const QuestionPager = (props: QuestionPagerProps) => {
  const { position, questionCount, onChange, lastAction, children } = props;
  const { t } = useTranslation('exams');
  const nextAction = { label: t('nextQuestion'), onPress: () => onChange(position + 1) };

  return (
    <Row fill gap="sm">
      <IconButton
        variant="tinted"
        size={sizes.control}
        icon={ChevronLeft}
        label={t('previousQuestion')}
        isDisabled={position === 0}
        onPress={() => onChange(position - 1)}
      />
      {children}
      <Button fill {...(position < questionCount - 1 ? nextAction : lastAction)} />
    </Row>
  );
};
