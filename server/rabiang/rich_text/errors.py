from enum import StrEnum


class RichTextErrorCode(StrEnum):
    RICH_TEXT_INVALID = "rich_text_invalid"
