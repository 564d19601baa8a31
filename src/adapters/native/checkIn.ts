import type { CheckInAdapters } from '@/adapters/checkIn';

export const nativeCheckInAdapters: CheckInAdapters = {};
