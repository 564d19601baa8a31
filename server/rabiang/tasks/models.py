from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.change_tracking import ChangeTracked, build_change_indexes
from rabiang.core.database import Base, PrimaryKey
from rabiang.organisations.models import Organisation


class TaskPriority(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    URGENT = "urgent"


class TaskStatus(StrEnum):
    TODO = "todo"
    IN_PROGRESS = "inProgress"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    RETURNED = "returned"


UNSUBMITTED_STATUSES = (TaskStatus.TODO, TaskStatus.IN_PROGRESS, TaskStatus.RETURNED)


class TaskEventKind(StrEnum):
    CREATE = "create"
    EDIT = "edit"
    START = "start"
    SUBMIT = "submit"
    APPROVE = "approve"
    RETURN = "return"
    COMMENT = "comment"


class Task(ChangeTracked, Base):
    __tablename__ = "tasks"
    __table_args__ = (
        UniqueConstraint("org_id", "external_id"),
        Index(None, "org_id", "assignee_id", "due_at"),
        Index(None, "org_id", "creator_id"),
        Index("ix_tasks_remind_at", "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
        *build_change_indexes(__tablename__),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    title: Mapped[str]
    description: Mapped[str]
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    creator_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    priority: Mapped[TaskPriority]
    status: Mapped[TaskStatus]
    due_at: Mapped[datetime | None]
    remind_at: Mapped[datetime | None]
    attachment_ids: Mapped[list[UUID]]
    # Set for a task from the organisation's own system.
    external_id: Mapped[str | None]
    source_name: Mapped[str | None]
    source_url: Mapped[str | None]
    updated_at: Mapped[datetime]
    # The row stays, so that the change feed can report the deletion.
    deleted_at: Mapped[datetime | None]


class TaskEvent(Base):
    """A comment or a step in a task's history."""

    __tablename__ = "task_events"

    id: Mapped[PrimaryKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    task_id: Mapped[UUID] = mapped_column(ForeignKey(Task.id), index=True)
    actor_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    kind: Mapped[TaskEventKind]
    text: Mapped[str]
    file_ids: Mapped[list[UUID]]
    created_at: Mapped[datetime]
