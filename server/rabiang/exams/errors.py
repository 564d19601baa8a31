from enum import StrEnum


class ExamErrorCode(StrEnum):
    EXAM_PAPER_INCOMPLETE = "exam_paper_incomplete"
    EXAM_PAPER_TOO_LONG = "exam_paper_too_long"
    EXAM_PAPER_CHANGED = "exam_paper_changed"
    EXAM_PUBLISHED_INCOMPLETE = "exam_published_incomplete"
    EXAM_CLOSES_TOO_EARLY = "exam_closes_too_early"
    EXAM_ALREADY_STARTED = "exam_already_started"
    EXAM_CANNOT_BE_POSTPONED = "exam_cannot_be_postponed"
    EXAM_NOT_OPEN = "exam_not_open"
    EXAM_CLOSED = "exam_closed"
    EXAM_NO_ATTEMPTS_LEFT = "exam_no_attempts_left"
    EXAM_ATTEMPT_OPEN = "exam_attempt_open"
    EXAM_RETAKE_STARTED = "exam_retake_started"
    EXAM_NO_LATE_ANSWERS = "exam_no_late_answers"
    EXAM_LAST_QUESTION = "exam_last_question"
