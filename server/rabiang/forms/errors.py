from enum import StrEnum


class FormErrorCode(StrEnum):
    FORM_CHANGED = "form_changed"
    FORM_ANSWER_REQUIRED = "form_answer_required"
    FORM_NUMBER_INVALID = "form_number_invalid"
    FORM_NUMBER_TOO_SMALL = "form_number_too_small"
    FORM_NUMBER_TOO_LARGE = "form_number_too_large"
    FORM_DATE_INVALID = "form_date_invalid"
    FORM_CHOICE_UNKNOWN = "form_choice_unknown"
    FORM_SIGNATURE_BLANK = "form_signature_blank"
    FORM_ALREADY_DECIDED = "form_already_decided"
