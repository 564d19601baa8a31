from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.classes.models import SchoolClass
from rabiang.core.curriculum import GradePart
from rabiang.core.database import Base, PrimaryKey


class SubmissionStatus(StrEnum):
    UNSUBMITTED = "unsubmitted"
    SUBMITTED = "submitted"
    GRADED = "graded"
    RETURNED = "returned"
    EXCUSED = "excused"


class Assignment(Base):
    __tablename__ = "assignments"
    __table_args__ = (
        Index(None, "class_id", "due_at", "id", postgresql_include=["posted_at"]),
        Index(None, "class_id", "posted_at", "id"),
        Index(None, "class_id", "unit", "created_at", "id", postgresql_include=["posted_at"]),
        Index(None, "group_id", "class_id", unique=True),
        Index(None, "scheduled_at", postgresql_where=text("scheduled_at IS NOT NULL")),
        Index(None, "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    # Shared by the copies of one assignment in several classes.
    group_id: Mapped[UUID] = mapped_column(default=uuid4)
    class_id: Mapped[UUID] = mapped_column(ForeignKey(SchoolClass.id, ondelete="CASCADE"))
    title: Mapped[str]
    unit: Mapped[str] = mapped_column(default="")
    brief: Mapped[str] = mapped_column(default="")
    links: Mapped[list[str]] = mapped_column(default=list)
    file_ids: Mapped[list[UUID]] = mapped_column(default=list)
    lesson_ids: Mapped[list[UUID]] = mapped_column(default=list)
    due_at: Mapped[datetime]
    max_score: Mapped[int]
    # Null means that the gradebook chooses the part by `due_at`.
    grade_part: Mapped[GradePart | None]
    created_at: Mapped[datetime]
    # Null for a draft or a scheduled assignment, which students cannot see.
    posted_at: Mapped[datetime | None]
    # When a sweep will post it, and when a sweep will send the due-soon notification.
    scheduled_at: Mapped[datetime | None]
    remind_at: Mapped[datetime | None]
    # When a teacher last reminded the students who have not submitted.
    reminded_at: Mapped[datetime | None]


class Submission(Base):
    """One student's state in one assignment. No row means the same as `UNSUBMITTED`."""

    __tablename__ = "submissions"
    __table_args__ = (
        UniqueConstraint("assignment_id", "student_id", postgresql_include=["status", "score"]),
        CheckConstraint("score >= 0", name="score_not_negative"),
        CheckConstraint("(status = 'graded') = (score IS NOT NULL)", name="scored_when_graded"),
        Index(None, "student_id", "assignment_id", postgresql_include=["status"]),
        Index(None, "assignment_id", postgresql_where=text("status = 'submitted'")),
        Index(None, "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    assignment_id: Mapped[UUID] = mapped_column(ForeignKey(Assignment.id, ondelete="CASCADE"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    status: Mapped[SubmissionStatus]
    # Grows with each change to the work or its score, so that a stale write can be refused.
    revision: Mapped[int] = mapped_column(default=0)
    # Of the first version that was not withdrawn. Null for work done on paper.
    first_submitted_at: Mapped[datetime | None]
    score: Mapped[int | None]
    comment: Mapped[str] = mapped_column(default="")
    # The teacher who graded, returned or excused the work. Null once the student changes it.
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    extended_due_at: Mapped[datetime | None]
    # When a sweep will send the due-soon notification for `extended_due_at`.
    remind_at: Mapped[datetime | None]
    has_open_question: Mapped[bool] = mapped_column(default=False)


class SubmissionTotals(Base):
    """Totals of all of an assignment's `Submission` rows, including those of former students.

    Only the `update_submission_totals` trigger writes it. No row means that every total is 0.
    A change of a submission's status or score locks this row until the commit, so a transaction
    must lock all of its submissions before it changes the first.
    """

    __tablename__ = "submission_totals"

    assignment_id: Mapped[UUID] = mapped_column(
        ForeignKey(Assignment.id, ondelete="CASCADE"), primary_key=True
    )
    submitted_count: Mapped[int]
    graded_count: Mapped[int]
    returned_count: Mapped[int]
    excused_count: Mapped[int]
    score_sum: Mapped[int]


class ToDoEntry(Base):
    """One posted assignment of one student, indexed so that a to-do list reads only its page.

    Only triggers write it, from `Assignment`, `ClassMember` and `Submission`. A student who leaves
    the class keeps their rows, so a read must check the membership.
    """

    __tablename__ = "to_do_entries"
    __table_args__ = (Index(None, "student_id", "class_id", "is_done", "due_at", "assignment_id"),)

    assignment_id: Mapped[UUID] = mapped_column(
        ForeignKey(Assignment.id, ondelete="CASCADE"), primary_key=True
    )
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    class_id: Mapped[UUID]
    # Each copied column has one source table, so concurrent triggers never undo each other.
    class_due_at: Mapped[datetime]
    extended_due_at: Mapped[datetime | None]
    is_done: Mapped[bool] = mapped_column(server_default=false())
    due_at: Mapped[datetime] = mapped_column(
        Computed("GREATEST(class_due_at, extended_due_at)", persisted=True)
    )


class SubmissionVersion(Base):
    """What a student sent at one time. Its text and files never change."""

    __tablename__ = "submission_versions"
    __table_args__ = (UniqueConstraint("submission_id", "revision"),)

    id: Mapped[PrimaryKey]
    submission_id: Mapped[UUID] = mapped_column(ForeignKey(Submission.id, ondelete="CASCADE"))
    revision: Mapped[int]
    text: Mapped[str]
    file_ids: Mapped[list[UUID]]
    submitted_at: Mapped[datetime]
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
    return_comment: Mapped[str] = mapped_column(default="")


class PrivateComment(Base):
    """A message about an assignment between one student and the class's teachers."""

    __tablename__ = "private_comments"
    __table_args__ = (Index(None, "submission_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    submission_id: Mapped[UUID] = mapped_column(ForeignKey(Submission.id, ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    text: Mapped[str]
    created_at: Mapped[datetime]


class SavedComment(Base):
    """A phrase that a teacher reuses when grading."""

    __tablename__ = "saved_comments"
    __table_args__ = (UniqueConstraint("owner_id", "text"),)

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    text: Mapped[str]
    created_at: Mapped[datetime]
