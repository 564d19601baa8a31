from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.classes.models import SchoolClass
from rabiang.core.curriculum import GradePart, LearningArea, Level
from rabiang.core.database import Base, PrimaryKey, ThaiSortedText
from rabiang.gradebook.arithmetic import ResultFlag
from rabiang.organisations.models import Organisation
from rabiang.schools.models import Term


class GradeWeighting(Base):
    """A class without a row uses `DEFAULT_WEIGHTS`."""

    __tablename__ = "grade_weightings"
    __table_args__ = (
        CheckConstraint("before_midterm + midterm + after_midterm + final = 100", name="total"),
    )

    class_id: Mapped[UUID] = mapped_column(
        ForeignKey(SchoolClass.id, ondelete="CASCADE"), primary_key=True
    )
    before_midterm: Mapped[int]
    midterm: Mapped[int]
    after_midterm: Mapped[int]
    final: Mapped[int]


class ScoreColumn(Base):
    """A gradebook item with no assignment or exam behind it, such as a paper test."""

    __tablename__ = "score_columns"

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(
        ForeignKey(SchoolClass.id, ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    max_score: Mapped[int]
    part: Mapped[GradePart]
    created_at: Mapped[datetime]


class EnteredScore(Base):
    """A typed cell of a `ScoreColumn`, or of an exam that the student did not sit in the app."""

    __tablename__ = "entered_scores"
    __table_args__ = (CheckConstraint("score >= 0", name="score_not_negative"),)

    class_id: Mapped[UUID] = mapped_column(
        ForeignKey(SchoolClass.id, ondelete="CASCADE"), primary_key=True
    )
    # The id of an exam or a `ScoreColumn`. An assignment's scores are in its submissions.
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    score: Mapped[Decimal | None] = mapped_column(Numeric(6, 2))
    is_excused: Mapped[bool]


class TermResult(Base):
    """The teacher's unpublished decisions about one student's result."""

    __tablename__ = "term_results"
    __table_args__ = (CheckConstraint("term_score BETWEEN 0 AND 100", name="term_score_range"),)

    class_id: Mapped[UUID] = mapped_column(
        ForeignKey(SchoolClass.id, ondelete="CASCADE"), primary_key=True
    )
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    # Replaces the computed total.
    term_score: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    flag: Mapped[ResultFlag | None]
    resit_score: Mapped[int | None]
    aptitude_note: Mapped[str] = mapped_column(default="")


class ReportEntry(Base):
    """A published result. It copies the class's details, so that only publishing changes it."""

    __tablename__ = "report_entries"
    __table_args__ = (
        UniqueConstraint("class_id", "student_id"),
        Index(None, "org_id", "student_id"),
        CheckConstraint("score BETWEEN 0 AND 100", name="score_range"),
        CheckConstraint("(score IS NULL) = (flag IS NOT NULL)", name="score_or_flag"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    class_id: Mapped[UUID | None] = mapped_column(ForeignKey(SchoolClass.id, ondelete="SET NULL"))
    term_id: Mapped[UUID] = mapped_column(ForeignKey(Term.id))
    class_name: Mapped[ThaiSortedText]
    level: Mapped[Level]
    learning_area: Mapped[LearningArea]
    subject: Mapped[str]
    subject_code: Mapped[str]
    credits: Mapped[Decimal | None] = mapped_column(Numeric(3, 1))
    hours: Mapped[int | None]
    score: Mapped[int | None]
    flag: Mapped[ResultFlag | None]
    resit_score: Mapped[int | None]
    aptitude_note: Mapped[str]
    attended_count: Mapped[int]
    period_count: Mapped[int]
    teacher_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    published_at: Mapped[datetime]


class ReportCorrection(Base):
    """One change to a published result. A withdrawal has neither `new_score` nor `new_flag`."""

    __tablename__ = "report_corrections"
    __table_args__ = (Index(None, "class_id", "corrected_at", "id"),)

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey(SchoolClass.id, ondelete="CASCADE"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    old_score: Mapped[int | None]
    old_flag: Mapped[ResultFlag | None]
    old_resit_score: Mapped[int | None]
    new_score: Mapped[int | None]
    new_flag: Mapped[ResultFlag | None]
    new_resit_score: Mapped[int | None]
    reason: Mapped[str]
    corrected_by: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    corrected_at: Mapped[datetime]
