from enum import StrEnum


class ClassErrorCode(StrEnum):
    CLASS_ARCHIVED = "class_archived"
