from enum import StrEnum


class FileErrorCode(StrEnum):
    FILE_TOO_LARGE = "file_too_large"
    FILE_EMPTY = "file_empty"
    FILE_UNAVAILABLE = "file_unavailable"
    FILE_UNREADABLE = "file_unreadable"
    IMAGE_TOO_LARGE = "image_too_large"
    TOO_MANY_ROWS = "too_many_rows"
