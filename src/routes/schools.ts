import type { DirectoryEntry, HomeroomListItem } from '@/services/api/generated/types.gen';

export type SchoolRouteParams = {
  HomeroomList: undefined;
  HomeroomDetail: { homeroomId: string };
  HomeroomForm: { homeroom: HomeroomListItem } | undefined;
  HomeroomTeacher: { homeroom: HomeroomListItem };
  /** Edits or restores `student`, or adds one to `homeroomId`. */
  SchoolStudentForm: { student?: DirectoryEntry; homeroomId?: string };
  RosterImport: { homeroomId: string } | undefined;
  TermList: undefined;
  Rollover: undefined;
};
