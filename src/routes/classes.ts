export type ClassRouteParams = {
  ClassForm: { classId: string } | undefined;
  ClassDetail: { classId: string };
  ArchivedClasses: undefined;
  AddClassMembers: { classId: string; role: 'student' | 'teacher' };
  ClassResources: { classId: string };
  AnnouncementForm: { classId: string; announcementId?: string };
  Announcement: { announcementId: string };
  RollCallList: { classId: string };
  NewRollCall: { classId: string };
  RollCall: { classId: string; rollCallId: string };
};
