import type { DomainNavigation } from '@/navigation/definitions';
import type { ExamRouteParams } from '@/routes/exams';

export const examNavigation: DomainNavigation<ExamRouteParams> = { screens: {} };
