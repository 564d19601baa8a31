from enum import StrEnum


class ModerationErrorCode(StrEnum):
    CANNOT_BLOCK_SELF = "cannot_block_self"
    CANNOT_BLOCK_STUDENT = "cannot_block_student"
    CANNOT_REPORT_OWN_CONTENT = "cannot_report_own_content"
    CONTACT_BLOCKED = "contact_blocked"
