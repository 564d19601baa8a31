"""Published entries: pairing the terms of a primary year, and the values that publishing copies."""

from collections.abc import Iterable
from functools import lru_cache
from typing import Any

from rabiang.core.text import fold_for_search
from rabiang.gradebook.arithmetic import TermMark
from rabiang.gradebook.models import ReportEntry
from rabiang.gradebook.sheet import ClassSheet, StudentTotals

# A room's cards compare the same few subject names thousands of times.
fold_subject = lru_cache(maxsize=1_024)(fold_for_search)


def get_entry_mark(entry: ReportEntry) -> TermMark:
    return TermMark(entry.score, entry.flag, entry.resit_score)


def find_first_term_entry(
    first_term_entries: Iterable[ReportEntry], subject: str, subject_code: str, class_name: str
) -> ReportEntry | None:
    """Return the entry of the same `subject`. Two different subject codes never match."""
    matches = [
        entry
        for entry in first_term_entries
        if fold_subject(entry.subject) == fold_subject(subject)
        and (entry.subject_code == subject_code or not entry.subject_code or not subject_code)
    ]
    return min(
        matches,
        key=lambda entry: (entry.subject_code != subject_code, entry.class_name != class_name),
        default=None,
    )


def build_entry_values(sheet: ClassSheet, totals: StudentTotals) -> dict[str, Any]:
    """Return the `ReportEntry` columns whose change calls for publishing again."""
    school_class = sheet.school_class
    return {
        "term_id": school_class.term_id,
        "class_name": school_class.name,
        "level": school_class.level,
        "learning_area": school_class.learning_area,
        "subject": school_class.subject,
        "subject_code": school_class.subject_code,
        "credits": school_class.credits,
        "hours": school_class.hours,
        # A total under a flag is partial, so the report card shows the flag alone.
        "score": None if totals.mark.flag else totals.mark.score,
        "flag": totals.mark.flag,
        "resit_score": totals.mark.resit_score,
        "aptitude_note": totals.aptitude_note,
    }


def is_entry_current(entry: ReportEntry, values: dict[str, Any]) -> bool:
    return all(getattr(entry, name) == value for name, value in values.items())
