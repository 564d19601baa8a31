from enum import StrEnum


class CardErrorCode(StrEnum):
    CARD_LIMIT_REACHED = "card_limit_reached"
    CARD_SCHEDULE_INVALID = "card_schedule_invalid"
