import type { MeetingAdapters } from '@/adapters/meetings';

export const nativeMeetingAdapters: MeetingAdapters = {};
