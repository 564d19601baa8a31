from enum import StrEnum


class SchoolErrorCode(StrEnum):
    TERM_DATES_INVALID = "term_dates_invalid"
    HOMEROOM_EXISTS = "homeroom_exists"
    HOMEROOM_NOT_EMPTY = "homeroom_not_empty"
    STUDENT_CODE_TAKEN = "student_code_taken"
    STUDENT_CODE_OF_REMOVED_LOGIN = "student_code_of_removed_login"
    STUDENT_CODE_REQUIRED = "student_code_required"
    ROSTER_HEADER_MISSING = "roster_header_missing"
    SCHOOL_LOGIN_REQUIRED = "school_login_required"
    ACTIVATION_CODE_INVALID = "activation_code_invalid"
