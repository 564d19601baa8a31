from enum import StrEnum


class ClassErrorCode(StrEnum):
    CLASS_ARCHIVED = "class_archived"
    CLASS_HAS_RECORDS = "class_has_records"
    CLASS_NEEDS_TEACHER = "class_needs_teacher"
    CLASS_HOMEROOM_UNAVAILABLE = "class_homeroom_unavailable"
    CLASS_RESOURCE_LIMIT = "class_resource_limit"
    ANNOUNCEMENT_EMPTY = "announcement_empty"
    ROLL_CALL_IN_FUTURE = "roll_call_in_future"
    ROLL_CALL_DATE_TAKEN = "roll_call_date_taken"
