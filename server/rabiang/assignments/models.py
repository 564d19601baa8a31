from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.classes.models import SchoolClass
from rabiang.core.curriculum import GradePart
from rabiang.core.database import Base, PrimaryKey


class SubmissionStatus(StrEnum):
    SUBMITTED = "submitted"
    GRADED = "graded"
    RETURNED = "returned"


class Assignment(Base):
    __tablename__ = "assignments"
    __table_args__ = (Index(None, "class_id", "due_at", "id"),)

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey(SchoolClass.id, ondelete="CASCADE"))
    title: Mapped[str]
    brief: Mapped[str]
    links: Mapped[list[str]]
    due_at: Mapped[datetime]
    max_score: Mapped[int]
    # Null means that the gradebook chooses the part by `due_at`.
    grade_part: Mapped[GradePart | None]
    created_at: Mapped[datetime]
    # Null for a draft or a scheduled assignment, which students cannot see.
    posted_at: Mapped[datetime | None]


class Submission(Base):
    __tablename__ = "submissions"
    __table_args__ = (
        UniqueConstraint("assignment_id", "student_id"),
        CheckConstraint("score >= 0", name="score_not_negative"),
    )

    id: Mapped[PrimaryKey]
    assignment_id: Mapped[UUID] = mapped_column(ForeignKey(Assignment.id, ondelete="CASCADE"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    text: Mapped[str]
    file_ids: Mapped[list[UUID]]
    submitted_at: Mapped[datetime]
    late: Mapped[bool]
    score: Mapped[int | None]
    comment: Mapped[str] = mapped_column(default="")
    status: Mapped[SubmissionStatus]
