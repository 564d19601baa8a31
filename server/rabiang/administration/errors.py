from enum import StrEnum


class AdministrationErrorCode(StrEnum):
    LAST_ADMIN = "last_admin"
    ROLE_NOT_ASSIGNABLE = "role_not_assignable"
    TIME_ZONE_UNKNOWN = "time_zone_unknown"
    INVITATION_INVALID = "invitation_invalid"
