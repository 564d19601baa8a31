"""Splits a question's typed standards and indicators into a standard code and an indicator."""

import re

from rabiang.content.standards import STANDARD_CODE, find_standard
from rabiang.exams.importing.drafts import QuestionDraft
from rabiang.exams.importing.schemas import QuestionImportProblemCode as ProblemCode
from rabiang.exams.schemas.papers import MAX_CURRICULUM_CODE_LENGTH

# Such as ป.1/2 or ม.4-6/1.
INDICATOR_NUMBER = re.compile(r"[ปม]\.?\s?\d(?:-\d)?/\d{1,2}")
INDICATOR_PREFIX = re.compile(r"^[\s,:;/-]*(?:(?:ตัวชี้วัด|indicator)[\s:]*)?", re.IGNORECASE)


def find_standard_code(tag: str) -> str | None:
    standard = find_standard(tag)
    return standard.code if standard else None


def resolve_standard_code(draft: QuestionDraft) -> str | None:
    """Return the first known standard. An indicator's number needs no standard."""
    standard_code = next(filter(None, map(find_standard_code, draft.curriculum_tags)), None)
    if standard_code is None and not all(map(INDICATOR_NUMBER.match, draft.curriculum_tags)):
        draft.report_problem(ProblemCode.UNKNOWN_STANDARD)
    return standard_code


def remove_standard_code(tag: str, standard_code: str | None) -> str:
    if standard_code is None or find_standard_code(tag) != standard_code:
        return tag
    return INDICATOR_PREFIX.sub("", STANDARD_CODE.sub("", tag, count=1))


def resolve_indicator(draft: QuestionDraft, standard_code: str | None) -> str | None:
    """Return the text of the tags without `standard_code`, or only its number if it is too long."""
    texts = [remove_standard_code(tag, standard_code) for tag in draft.curriculum_tags]
    indicator = ", ".join(filter(None, texts))
    if len(indicator) <= MAX_CURRICULUM_CODE_LENGTH:
        return indicator or None
    draft.report_problem(ProblemCode.INDICATOR_TOO_LONG)
    number = INDICATOR_NUMBER.search(indicator)
    return number[0] if number else None
