from enum import StrEnum


class ChatErrorCode(StrEnum):
    CHAT_MEMBER_REQUIRED = "chat_member_required"
    CHAT_GROUP_NAME_REQUIRED = "chat_group_name_required"
    CHAT_GROUP_FULL = "chat_group_full"
    CHAT_ACTION_UNAVAILABLE = "chat_action_unavailable"
    CHAT_PARTNER_LEFT = "chat_partner_left"
    CLASS_CHAT_MEMBERS_ONLY = "class_chat_members_only"
    STUDENT_CHAT_DISABLED = "student_chat_disabled"
