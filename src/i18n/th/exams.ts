import type { exams as english } from '@/i18n/en/exams';

export const exams: typeof english = {};
