const PATH_PREFIXES = {
  assignment: 'assignments',
  exam: 'class-exams',
  lesson: 'lesson-assignments',
};

/** The deep-link path of an assignment, a class exam or an assigned lesson. */
export const getClassworkPath = (work: { kind: keyof typeof PATH_PREFIXES; id: string }) =>
  `${PATH_PREFIXES[work.kind]}/${work.id}`;
