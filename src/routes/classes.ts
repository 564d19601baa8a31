export type ClassRouteParams = {
  ClassForm: undefined;
  ClassDetail: { classId: string };
  AddStudents: { classId: string };
};
