from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Computed,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    false,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.change_tracking import ChangeTracked, build_change_indexes
from rabiang.core.database import Base, PrimaryKey
from rabiang.core.search import build_trigram_index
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
    REASSIGN = "reassign"
    # The actor is the assignee who left the organisation.
    UNASSIGN = "unassign"
    START = "start"
    SUBMIT = "submit"
    APPROVE = "approve"
    RETURN = "return"
    COMPLETE = "complete"
    REOPEN = "reopen"
    COMMENT = "comment"


# The list order is stored, so that an index can return a page: dated tasks by due time, then
# undated ones, then approved ones with the latest first. A tie puts the higher priority first.
GROUP_RANK = "CASE WHEN status = 'approved' THEN 2 WHEN due_at IS NULL THEN 1 ELSE 0 END"
TIME_RANK = (
    "CASE WHEN status = 'approved' THEN -extract(epoch FROM updated_at AT TIME ZONE 'UTC') "
    "ELSE coalesce(extract(epoch FROM due_at AT TIME ZONE 'UTC'), 0) END"
)
PRIORITY_RANK = (
    "CASE priority WHEN 'urgent' THEN 0 WHEN 'high' THEN 1 WHEN 'medium' THEN 2 ELSE 3 END"
)
SORT_COLUMN_NAMES = ("group_rank", "time_rank", "priority_rank", "id")


class Task(ChangeTracked, Base):
    __tablename__ = "tasks"
    __table_args__ = (
        UniqueConstraint("org_id", "external_id"),
        Index("ix_tasks_organisation_order", "org_id", *SORT_COLUMN_NAMES),
        Index("ix_tasks_assignee_order", "org_id", "assignee_id", *SORT_COLUMN_NAMES),
        Index("ix_tasks_creator_order", "org_id", "creator_id", *SORT_COLUMN_NAMES),
        Index("ix_tasks_priority_order", "org_id", "priority", *SORT_COLUMN_NAMES),
        Index(None, "org_id", "status", "updated_at", "id"),
        Index("ix_tasks_approver_order", "creator_id", "org_id", "status", "updated_at", "id"),
        build_trigram_index("search_title"),
        Index("ix_tasks_remind_at", "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
        *build_change_indexes(__tablename__),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    title: Mapped[str]
    search_title: Mapped[str]
    description: Mapped[str]
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    creator_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    # Its assignee left, and its creator holds it until they reassign it or start it themselves.
    needs_assignee: Mapped[bool] = mapped_column(server_default=false())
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
    group_rank: Mapped[int] = mapped_column(Computed(GROUP_RANK, persisted=True))
    time_rank: Mapped[int] = mapped_column(BigInteger, Computed(TIME_RANK, persisted=True))
    priority_rank: Mapped[int] = mapped_column(Computed(PRIORITY_RANK, persisted=True))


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
