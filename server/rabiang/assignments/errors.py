from enum import StrEnum


class AssignmentErrorCode(StrEnum):
    SUBMISSION_EMPTY = "submission_empty"
    ALREADY_SUBMITTED = "already_submitted"
    SCORE_OUT_OF_RANGE = "score_out_of_range"
