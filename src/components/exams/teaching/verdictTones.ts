import type { ExamItemVerdict } from '@/services/api/generated/types.gen';
import type { Tone } from '@/theme';

export const VERDICT_TONES: Record<ExamItemVerdict, Tone> = {
  good: 'green',
  tooEasy: 'blue',
  tooHard: 'amber',
  lowDiscrimination: 'amber',
  checkKey: 'red',
  voided: 'gray',
  noData: 'gray',
};
