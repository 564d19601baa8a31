import type { RatingTopic } from '@/services/api/generated/types.gen';

/** Indexed by rating. */
const RATING_NAMES = ['fail', 'pass', 'good', 'excellent'] as const;

export const RATINGS = [3, 2, 1, 0];

export const getRatingName = (rating: number) => RATING_NAMES[rating] ?? 'fail';

export const getActivityResultName = (isPassed: boolean) => (isPassed ? 'pass' : 'fail');

export const isCharacteristic = (topic: RatingTopic) => topic !== 'literacy';
