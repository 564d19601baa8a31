from enum import StrEnum


class RolloverErrorCode(StrEnum):
    TERM_ALREADY_CLOSED = "term_already_closed"
    NO_NEXT_LEVEL = "no_next_level"
