from enum import StrEnum


class ContentErrorCode(StrEnum):
    LESSON_UNAVAILABLE = "lesson_unavailable"
    UNKNOWN_STANDARD = "unknown_standard"
