from enum import StrEnum


class GradebookErrorCode(StrEnum):
    WEIGHTS_TOTAL = "gradebook_weights_total"
    SCORE_OUT_OF_RANGE = "gradebook_score_out_of_range"
    SCORE_NOT_WHOLE = "gradebook_score_not_whole"
    SCORE_CHANGED = "gradebook_score_changed"
    RESULT_CHANGED = "gradebook_result_changed"
    SCORE_LOCKED = "gradebook_score_locked"
    ENTRY_UNAVAILABLE = "gradebook_entry_unavailable"
    MAX_SCORE_TOO_LOW = "gradebook_max_score_too_low"
    TOO_MANY_COLUMNS = "gradebook_too_many_columns"
    RESIT_NOT_ALLOWED = "gradebook_resit_not_allowed"
    UNSETTLED_SCORES = "gradebook_unsettled_scores"
    EXAM_UNRELEASED = "gradebook_exam_unreleased"
