import type { MeetingAdapters } from '@/adapters/meetings';

export const browserMeetingAdapters: MeetingAdapters = {};
