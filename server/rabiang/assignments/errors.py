from enum import StrEnum


class AssignmentErrorCode(StrEnum):
    SUBMISSION_EMPTY = "submission_empty"
    ALREADY_SUBMITTED = "already_submitted"
    SUBMISSION_CHANGED = "submission_changed"
    SUBMISSION_NOT_WITHDRAWABLE = "submission_not_withdrawable"
    SUBMISSION_NOT_RETURNABLE = "submission_not_returnable"
    SCORE_OUT_OF_RANGE = "score_out_of_range"
    MAX_SCORE_BELOW_SCORES = "max_score_below_scores"
    RETURN_COMMENT_REQUIRED = "return_comment_required"
    ASSIGNMENT_NOT_POSTED = "assignment_not_posted"
    ASSIGNMENT_SCHEDULE_INVALID = "assignment_schedule_invalid"
    EXTENSION_TOO_EARLY = "extension_too_early"
    ASSIGNMENT_REMINDED_RECENTLY = "assignment_reminded_recently"
    SAVED_COMMENT_LIMIT = "saved_comment_limit"
