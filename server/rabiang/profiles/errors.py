from enum import StrEnum


class ProfileErrorCode(StrEnum):
    CURRENT_PASSWORD_WRONG = "current_password_wrong"
    NAME_SET_BY_SCHOOL = "name_set_by_school"
    PICTURE_REQUIRED = "picture_required"
