export type MeetingRouteParams = {
  MeetingList: undefined;
  NewMeeting: undefined;
  EditMeeting: { meetingId: string };
  Meeting: { meetingId: string };
};
