export const exams = {
  errors: {
    exam_paper_incomplete: 'This paper has no questions, or a question that isn’t complete',
    exam_paper_too_long: 'This paper is too long. Split it into two papers.',
    exam_paper_changed: 'Someone else changed these questions while you were editing',
    exam_published_incomplete: 'This exam is published, so every question must be complete',
    exam_closes_too_early: 'The closing time must be after the opening time',
    exam_already_started: 'Duration and shuffling can’t change once a student has started',
    exam_not_open: 'This exam hasn’t opened yet',
    exam_closed: 'This exam has closed',
    exam_no_attempts_left: 'You’ve used all your attempts',
    exam_attempt_open: 'This attempt is still in progress',
    exam_no_late_answers: 'These answers have already been decided',
    exam_last_question: 'At least one question must still count',
  },
};
