import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

import type { ExamItemResult } from '@/services/api/generated/types.gen';

export const OUTCOME_STYLES = {
  correct: { tone: 'green', icon: Check },
  wrong: { tone: 'red', icon: X },
  unanswered: { tone: 'amber', icon: Minus },
  voided: { tone: 'gray', icon: Ban },
} as const;

export const getOutcome = ({ chosenIndex, answerIndex }: ExamItemResult) => {
  if (answerIndex === null) return 'voided';
  if (chosenIndex === null) return 'unanswered';
  return chosenIndex === answerIndex ? 'correct' : 'wrong';
};

export const isMissed = (item: ExamItemResult) =>
  ['wrong', 'unanswered'].includes(getOutcome(item));
