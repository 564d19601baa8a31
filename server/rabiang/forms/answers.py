import re
from collections.abc import Mapping, Sequence
from datetime import date

from rabiang.core.errors import InvalidInputError
from rabiang.core.text import THAI_DIGITS
from rabiang.forms.errors import FormErrorCode
from rabiang.forms.schemas import FormFieldType, FormTemplateField

DECIMAL_NUMBER = re.compile(r"-?(\d+|\d{1,3}(,\d{3})+)?(\.\d+)?(?<=\d)", re.ASCII)
# An approver can misread ".5" as 5.
BARE_DECIMAL_POINT = re.compile(r"(?<!\d)\.")
MIN_YEAR = 1900
# Rejects a Buddhist year that was sent as a Gregorian one.
MAX_YEAR = 2200


def build_answer_error(
    field: FormTemplateField, code: FormErrorCode, **params: str
) -> InvalidInputError:
    return InvalidInputError(
        code,
        f"invalid answer to field_id={field.id} of type={field.type}",
        field=str(field.id),
        params=params,
    )


def require_within_limits(field: FormTemplateField, number: float) -> None:
    if field.minimum is not None and number < field.minimum:
        code = FormErrorCode.FORM_NUMBER_TOO_SMALL
        raise build_answer_error(field, code, minimum=f"{field.minimum:.15g}")
    if field.maximum is not None and number > field.maximum:
        code = FormErrorCode.FORM_NUMBER_TOO_LARGE
        raise build_answer_error(field, code, maximum=f"{field.maximum:.15g}")


def normalise_number(field: FormTemplateField, text: str) -> str:
    digits = text.translate(THAI_DIGITS)
    if not DECIMAL_NUMBER.fullmatch(digits):
        raise build_answer_error(field, FormErrorCode.FORM_NUMBER_INVALID)
    number_text = digits.replace(",", "")
    require_within_limits(field, float(number_text))
    return BARE_DECIMAL_POINT.sub("0.", number_text)


def normalise_date(field: FormTemplateField, text: str) -> str:
    try:
        day = date.fromisoformat(text.translate(THAI_DIGITS))
    except ValueError:
        raise build_answer_error(field, FormErrorCode.FORM_DATE_INVALID) from None
    if not MIN_YEAR <= day.year <= MAX_YEAR:
        raise build_answer_error(field, FormErrorCode.FORM_DATE_INVALID)
    return day.isoformat()


def normalise_answer(field: FormTemplateField, text: str) -> str:
    if field.type is FormFieldType.NUMBER:
        return normalise_number(field, text)
    if field.type is FormFieldType.DATE:
        return normalise_date(field, text)
    if field.type is FormFieldType.CHOICE and text not in field.options:
        raise build_answer_error(field, FormErrorCode.FORM_CHOICE_UNKNOWN)
    return text


def parse_answers(fields: Sequence[FormTemplateField], values: Mapping[str, str]) -> dict[str, str]:
    """Return the normalised answers by field id, without blank ones and the signature."""
    answers = {}
    for field in fields:
        if field.type is FormFieldType.SIGNATURE:
            continue
        if text := values.get(str(field.id)):
            answers[str(field.id)] = normalise_answer(field, text)
        elif field.required:
            raise build_answer_error(field, FormErrorCode.FORM_ANSWER_REQUIRED)
    return answers
