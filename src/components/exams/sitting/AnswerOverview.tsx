import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { QuestionGrid, type QuestionCell } from '@/components/exams/QuestionGrid';
import { Badge, Row } from '@/components/ui';
import type { SheetEntry } from '@/hooks/exams/useAnswerSheet';
import { UNANSWERED } from '@/utils/examQuestions';
import { joinDetails } from '@/utils/text';

// In order of precedence: a cell is drawn in the first state that applies to it.
const STATES = [
  { name: 'flagged', tone: 'purple', icon: Flag, applies: (entry: SheetEntry) => entry.isFlagged },
  { name: 'unsent', tone: 'amber', icon: CloudOff, applies: (entry: SheetEntry) => entry.isUnsent },
  {
    name: 'answered',
    tone: 'cyan',
    icon: Check,
    applies: (entry: SheetEntry) => entry.answer !== UNANSWERED,
  },
  {
    name: 'unanswered',
    tone: 'gray',
    icon: undefined,
    applies: (entry: SheetEntry) => entry.answer === UNANSWERED,
  },
] as const;

interface AnswerOverviewProps {
  entries: SheetEntry[];
  currentPosition: number;
  onPress: (position: number) => void;
}

export const AnswerOverview = ({ entries, ...gridProps }: AnswerOverviewProps) => {
  const { t } = useTranslation('exams');

  const buildCell = (entry: SheetEntry): QuestionCell => {
    const states = STATES.filter(state => state.applies(entry));
    const names = states.map(state => t(`sitting.states.${state.name}`));
    const label = joinDetails(t('questionNumber', { number: entry.number }), ...names);
    return { tone: states[0]?.tone ?? 'gray', icon: states[0]?.icon, label };
  };

  return (
    <>
      <Row gap="sm" wrap>
        {STATES.map(({ name, tone, icon, applies }) => {
          const count = entries.filter(applies).length;
          const label = `${t(`sitting.states.${name}`)} ${count}`;
          return count > 0 && <Badge key={name} tone={tone} icon={icon} label={label} />;
        })}
      </Row>
      <QuestionGrid cells={entries.map(buildCell)} {...gridProps} />
    </>
  );
};
