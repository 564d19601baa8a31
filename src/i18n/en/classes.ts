export const classes = {
  create: 'Create class',
  createWork: 'Create work',
  addStudents: 'Add students',
  addCount_one: 'Add {{count}} student',
  addCount_other: 'Add {{count}} students',
  studentCount_one: '{{count}} student',
  studentCount_other: '{{count}} students',
  teachers: 'Teachers',
  students: 'Students',
  noMembers: 'Nobody is in this class yet',
  noStudents: {
    title: 'Your school has no students yet',
    action: 'Invite students',
  },
  tabs: {
    work: 'Classwork',
    members: 'People',
  },
  empty: {
    title: 'No classes yet',
    teacher: 'Create your first class to set work and teach online',
    student: 'Your classes appear here when a teacher adds you',
  },
  form: {
    name: 'Class name',
    nameHint: 'For example, Maths 4',
    subject: 'Subject',
    subjectHint: 'The same every term, such as Maths',
  },
  errors: {
    class_needs_teacher: 'A class needs a teacher. Add another one first',
    class_homeroom_unavailable: 'Choose homerooms of this level and school year',
    class_resource_limit: 'A class can have up to {{limit}} links',
    announcement_empty: 'Write something, or add a file or link',
    roll_call_in_future: 'Choose today or an earlier date',
    class_archived: 'This class is archived and can’t be changed',
  },
};
