"""Exams that a teacher scored or excused in the gradebook, which count as done."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_

from rabiang.exams.models import ClassExam
from rabiang.gradebook.models import EnteredScore

# Condition on `ClassExam` and `EnteredScore`. The gradebook ignores a score above the full marks.
IS_FILLED_EXAM_CELL = and_(
    EnteredScore.class_id == ClassExam.class_id,
    EnteredScore.item_id == ClassExam.id,
    or_(EnteredScore.is_excused, EnteredScore.score <= ClassExam.question_count),
)


def build_cell_join(student_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return and_(IS_FILLED_EXAM_CELL, EnteredScore.student_id == student_id)
