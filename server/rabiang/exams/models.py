from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, CheckConstraint, ForeignKey, Index, Integer, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.classes.models import SchoolClass
from rabiang.content.models import ContentItem
from rabiang.core.curriculum import GradePart
from rabiang.core.database import Base, PrimaryKey
from rabiang.organisations.models import Organisation


class ChoiceLabelStyle(StrEnum):
    THAI = "thai"
    LATIN = "latin"


class ExamReleaseRule(StrEnum):
    ON_FINISH = "onFinish"
    AFTER_CLOSE = "afterClose"
    MANUAL = "manual"


class LateAnswerStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class ExamVersion(Base):
    """An immutable, valid snapshot of a paper. Each array has one element per question."""

    __tablename__ = "exam_versions"

    id: Mapped[PrimaryKey]
    # A serialised `RenderedPaper`: what a student may see while sitting. It holds no key.
    rendered_paper_json: Mapped[str]
    has_images: Mapped[bool]
    rendered_explanations: Mapped[list[Any]] = mapped_column(JSONB)
    answer_key: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    choice_counts: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # What a shuffle may move without changing a question's meaning.
    movable_choice_counts: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    is_question_movable: Mapped[list[bool]] = mapped_column(ARRAY(Boolean))
    # An empty string means that the question has no standard, or no indicator.
    standard_codes: Mapped[list[str]]
    indicators: Mapped[list[str]]
    created_at: Mapped[datetime]


class ExamPaper(Base):
    """Editable questions: a teacher's own paper, or the questions of a past exam."""

    __tablename__ = "exam_papers"
    __table_args__ = (Index(None, "org_id", "owner_id", "updated_at", "id"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    content_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(ContentItem.id, ondelete="CASCADE"), unique=True
    )
    title: Mapped[str]
    label_style: Mapped[ChoiceLabelStyle]
    # Serialised `ExamQuestionSource` items.
    questions: Mapped[list[Any]] = mapped_column(JSONB)
    image_ids: Mapped[list[UUID]]
    # Null while the paper is empty or a question is incomplete.
    version_id: Mapped[UUID | None] = mapped_column(ForeignKey(ExamVersion.id))
    revision: Mapped[int]
    updated_at: Mapped[datetime]


class ClassExam(Base):
    __tablename__ = "class_exams"
    __table_args__ = (
        Index(None, "class_id", "opens_at", "id"),
        Index(None, "group_id", "class_id", unique=True),
        Index(None, "opens_at", postgresql_where=text("announced_at IS NULL")),
        Index(None, "releases_at", postgresql_where=text("release_announced_at IS NULL")),
        CheckConstraint("closes_at > opens_at", name="closes_after_opening"),
    )

    id: Mapped[PrimaryKey]
    # Shared by the exams that one request set for several classes.
    group_id: Mapped[UUID]
    class_id: Mapped[UUID] = mapped_column(ForeignKey(SchoolClass.id, ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    version_id: Mapped[UUID] = mapped_column(ForeignKey(ExamVersion.id))
    title: Mapped[str]
    unit: Mapped[str] = mapped_column(default="")
    instructions: Mapped[str] = mapped_column(default="")
    opens_at: Mapped[datetime]
    closes_at: Mapped[datetime | None]
    duration_minutes: Mapped[int]
    attempt_limit: Mapped[int] = mapped_column(default=1)
    shuffles_questions: Mapped[bool] = mapped_column(default=False)
    shuffles_choices: Mapped[bool] = mapped_column(default=False)
    # The version's key with this class's corrections.
    answer_key: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # Questions that are not voided. The gradebook's maximum score.
    question_count: Mapped[int]
    # Null means that the gradebook chooses the part by `opens_at`.
    grade_part: Mapped[GradePart | None]
    release_rule: Mapped[ExamReleaseRule]
    # Null under `ON_FINISH`, and under `MANUAL` until the teacher releases the results.
    releases_at: Mapped[datetime | None]
    announced_at: Mapped[datetime | None]
    release_announced_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class ExamAllowance(Base):
    """One student's exceptions to a class exam's settings."""

    __tablename__ = "exam_allowances"

    class_exam_id: Mapped[UUID] = mapped_column(
        ForeignKey(ClassExam.id, ondelete="CASCADE"), primary_key=True
    )
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    extra_minutes: Mapped[int] = mapped_column(default=0)
    extra_attempt_count: Mapped[int] = mapped_column(default=0)
    retake_closes_at: Mapped[datetime | None]


class ExamAttempt(Base):
    """One sitting of a class exam or a past exam. Arrays are in the version's question order."""

    __tablename__ = "exam_attempts"
    __table_args__ = (
        Index(None, "class_exam_id", "student_id", "number", unique=True),
        Index(None, "content_item_id", "org_id", "student_id", "number", unique=True),
        Index(None, "student_id", "org_id"),
        Index(None, "deadline_at", postgresql_where=text("finished_at IS NULL")),
        CheckConstraint("num_nonnulls(class_exam_id, content_item_id) = 1", name="has_one_exam"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    class_exam_id: Mapped[UUID | None] = mapped_column(ForeignKey(ClassExam.id, ondelete="CASCADE"))
    content_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(ContentItem.id, ondelete="CASCADE")
    )
    version_id: Mapped[UUID] = mapped_column(ForeignKey(ExamVersion.id))
    number: Mapped[int]
    started_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
    # Original choice indexes, whatever the shuffle. -1 is unanswered.
    answers: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # The sequence of the newest change to each answer. A change with a lower one is ignored.
    answer_sequences: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    finished_at: Mapped[datetime | None]
    # False while open, and after the server finished the attempt without hearing from the app.
    is_submitted: Mapped[bool] = mapped_column(default=False)
    # The three are null until the attempt is finished. Voided questions are not counted.
    correct_count: Mapped[int | None]
    question_count: Mapped[int | None]
    score: Mapped[int | None]
    # `answers` with the changes that arrived after the grace period.
    late_answers: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))
    late_status: Mapped[LateAnswerStatus | None]
    late_received_at: Mapped[datetime | None]
    is_late_after_release: Mapped[bool] = mapped_column(default=False)


class ExamKeyChange(Base):
    """The record of a corrected key or a voided question."""

    __tablename__ = "exam_key_changes"

    id: Mapped[PrimaryKey]
    class_exam_id: Mapped[UUID] = mapped_column(
        ForeignKey(ClassExam.id, ondelete="CASCADE"), index=True
    )
    question_index: Mapped[int]
    # Null means voided.
    old_answer_index: Mapped[int | None]
    new_answer_index: Mapped[int | None]
    changed_score_count: Mapped[int]
    changed_by_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    changed_at: Mapped[datetime]
