import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getLiveLessonAttendanceOptions,
  getLiveLessonOptions,
  getMeetingOptions,
  listMeetingsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export const useMeetingListQuery = () => {
  const { orgId } = useMembership();
  return usePagedQuery({ ...listMeetingsInfiniteOptions({ path: { orgId } }), ...PERSISTED });
};

export const useMeetingQuery = (meetingId: string) => {
  const { orgId } = useMembership();
  return useApiQuery({ ...getMeetingOptions({ path: { orgId, meetingId } }), staleTime: 0 });
};

export const useLiveLessonQuery = (classId: string) => {
  const { orgId } = useMembership();
  return useApiQuery(getLiveLessonOptions({ path: { orgId, classId } }));
};

/** The students who joined the class's live lessons on `day` (`yyyy-MM-dd`). For teachers. */
export const useLessonAttendanceQuery = (classId: string, day: string) => {
  const { orgId } = useMembership();
  return useApiQuery(getLiveLessonAttendanceOptions({ path: { orgId, classId }, query: { day } }));
};
