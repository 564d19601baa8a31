from enum import StrEnum


class OrganisationErrorCode(StrEnum):
    INVITE_CODE_INVALID = "invite_code_invalid"
    SCHOOL_LOGIN_RESTRICTED = "school_login_restricted"
    MEMBER_UNAVAILABLE = "member_unavailable"
