import type { CheckInAdapters } from '@/adapters/checkIn';

export const browserCheckInAdapters: CheckInAdapters = {};
