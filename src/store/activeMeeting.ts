import { create } from 'zustand';

/** The meeting that this phone is joining or is in. A socket can be in only one. */
export const useActiveMeeting = create<{ meetingId: string | null }>(() => ({ meetingId: null }));
