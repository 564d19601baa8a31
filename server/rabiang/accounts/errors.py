from enum import StrEnum


class AccountErrorCode(StrEnum):
    EMAIL_TAKEN = "email_taken"
    WRONG_CREDENTIALS = "wrong_credentials"
    RESET_LINK_INVALID = "reset_link_invalid"
