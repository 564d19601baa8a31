const PATH_PREFIXES = {
  assignment: 'assignments',
  exam: 'class-exams',
  lesson: 'lesson-assignments',
};

interface Classwork {
  kind: keyof typeof PATH_PREFIXES;
  id: string;
  lessonId: string | null;
}

/** The deep-link path of a piece of work. A student opens a lesson itself, and a teacher its tracker. */
export const getClassworkPath = ({ kind, id, lessonId }: Classwork, { isTeacher = false } = {}) =>
  lessonId && !isTeacher ? `lessons/${lessonId}` : `${PATH_PREFIXES[kind]}/${id}`;
