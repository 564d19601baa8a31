"""From one student's published entries to the lines and averages of their report card."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from functools import cached_property

from rabiang.core.curriculum import LearningArea, Level
from rabiang.gradebook.arithmetic import (
    Outcome,
    compute_mean,
    evaluate_term,
    evaluate_year,
    truncate_decimals,
)
from rabiang.gradebook.entries import find_first_term_entry, fold_subject, get_entry_mark
from rabiang.gradebook.models import ReportEntry
from rabiang.reports.averages import classify_average, compute_gpa, get_credit_weight
from rabiang.reports.schemas import GradeAverage, SubjectAverage
from rabiang.schools.models import Term

UPPER_SECONDARY_LEVELS = frozenset({Level.M4, Level.M5, Level.M6})
# The order of the learning areas on Thai report documents.
AREA_ORDER = [
    LearningArea.THAI,
    LearningArea.MATHEMATICS,
    LearningArea.SCIENCE,
    LearningArea.SOCIAL_STUDIES,
    LearningArea.HEALTH,
    LearningArea.ARTS,
    LearningArea.OCCUPATIONS,
    LearningArea.FOREIGN_LANGUAGES,
]


@dataclass(frozen=True, slots=True)
class GradedLine:
    """The two term scores are set only for a primary class."""

    entry: ReportEntry
    outcome: Outcome
    first_term_score: int | None = None
    second_term_score: int | None = None


@dataclass(frozen=True)
class GradedTerm:
    term: Term
    entries: list[ReportEntry]
    lines: list[GradedLine]

    @cached_property
    def level(self) -> Level:
        return max({entry.level for entry in self.entries}, key=list(Level).index)

    @property
    def is_graded(self) -> bool:
        return not self.level.is_primary or self.term.number != 1


def get_stage(level: Level) -> int:
    if level.is_primary:
        return 1
    return 3 if level in UPPER_SECONDARY_LEVELS else 2


def grade_first_term_entry(entry: ReportEntry) -> GradedLine:
    return GradedLine(entry, evaluate_year(get_entry_mark(entry), None), entry.score)


def grade_entries(
    term: Term, entries: list[ReportEntry], first_term_entries: list[ReportEntry]
) -> list[GradedLine]:
    lines = []
    unpaired = [entry for entry in first_term_entries if entry.level.is_primary]
    for entry in entries:
        mark = get_entry_mark(entry)
        if not entry.level.is_primary:
            lines.append(GradedLine(entry, evaluate_term(mark)))
        elif term.number == 1:
            lines.append(grade_first_term_entry(entry))
        elif first := find_first_term_entry(
            first_term_entries, entry.subject, entry.subject_code, entry.class_name
        ):
            unpaired = [other for other in unpaired if other is not first]
            outcome = evaluate_year(get_entry_mark(first), mark)
            lines.append(GradedLine(entry, outcome, first.score, entry.score))
        else:
            lines.append(GradedLine(entry, evaluate_year(None, mark), None, entry.score))
    lines.extend(map(grade_first_term_entry, unpaired))
    return sorted(
        lines,
        key=lambda line: (AREA_ORDER.index(line.entry.learning_area), line.entry.subject_code),
    )


def grade_terms(rows: Iterable[tuple[ReportEntry, Term]]) -> list[GradedTerm]:
    """Group one student's entries by term, oldest first."""
    terms, entries_by_key = {}, defaultdict(list)
    for entry, term in rows:
        terms[term.academic_year, term.number] = term
        entries_by_key[term.academic_year, term.number].append(entry)
    graded_terms = []
    for (year, number), term in sorted(terms.items()):
        entries = entries_by_key[year, number]
        first_term_entries = [] if number == 1 else entries_by_key[year, 1]
        graded_terms.append(
            GradedTerm(term, entries, grade_entries(term, entries, first_term_entries))
        )
    return graded_terms


def compute_grade_average(terms: Iterable[GradedTerm]) -> GradeAverage | None:
    """Return the GPA of `terms`, or None if none of them is graded."""
    lines = [line for term in terms if term.is_graded for line in term.lines]
    if not lines:
        return None
    weighted_grades = [
        (line.outcome.grade, get_credit_weight(line.entry.credits, line.entry.hours))
        for line in lines
    ]
    graded = [(grade, weight) for grade, weight in weighted_grades if grade is not None]
    return GradeAverage(
        value=compute_gpa(graded),
        is_provisional=any(line.outcome.open_flag for line in lines),
        credits_taken=float(sum(weight for _, weight in weighted_grades)),
        credits_earned=float(sum(weight for grade, weight in graded if grade >= 1)),
    )


def compute_average_score(entries: Iterable[ReportEntry]) -> Decimal | None:
    scores = [entry.score for entry in entries if entry.score is not None]
    return truncate_decimals(compute_mean(scores), 1) if scores else None


def compute_subject_means(entries: Iterable[ReportEntry]) -> dict[str, Fraction]:
    """Return the mean score of each subject, by its folded name."""
    scores_by_subject = defaultdict(list)
    for entry in entries:
        if entry.score is not None:
            scores_by_subject[fold_subject(entry.subject)].append(entry.score)
    return {subject: compute_mean(scores) for subject, scores in scores_by_subject.items()}


def list_subject_averages(
    entries: Sequence[ReportEntry], earlier_entries: Sequence[ReportEntry] = ()
) -> list[SubjectAverage]:
    """Highest first. `change` compares with `earlier_entries`."""
    means, earlier_means = compute_subject_means(entries), compute_subject_means(earlier_entries)
    latest_entries = {fold_subject(entry.subject): entry for entry in entries}
    return [
        SubjectAverage(
            subject=latest_entries[key].subject,
            learning_area=latest_entries[key].learning_area,
            average=truncate_decimals(mean, 1),
            standing=classify_average(mean),
            change=truncate_decimals(mean, 1) - truncate_decimals(earlier_means[key], 1)
            if key in earlier_means
            else None,
        )
        for key, mean in sorted(means.items(), key=lambda pair: -float(pair[1]))
    ]
