from datetime import date, datetime
from enum import StrEnum
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field

from rabiang.check_in.models import CheckInKind, CheckInStatus
from rabiang.core.links import WebLink
from rabiang.core.schemas import ApiModel, Instant, LongText, Title
from rabiang.forms.schemas import FormTemplateField
from rabiang.organisations.models import MembershipStatus, Role
from rabiang.tasks.models import TaskPriority, TaskStatus

Record = TypeVar("Record")


class ApiKeyStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    REVOKED = "revoked"


class ApiKeyCreate(ApiModel):
    id: UUID
    name: Title


class ApiKeySecret(ApiModel):
    secret: str


class ApiKeySummary(ApiModel):
    id: UUID
    name: str
    secret_suffix: str
    status: ApiKeyStatus = Field(description="Suspended while its creator is not an active admin")
    last_used_at: datetime | None


class ChangeQuery(ApiModel):
    cursor: int = Field(default=0, ge=0, lt=2**53, description="The cursor of the last response")
    limit: int = Field(default=100, ge=1, le=500)


class ChangePage(ApiModel, Generic[Record]):
    items: list[Record]
    cursor: int
    has_more: bool


class SyncedPerson(ApiModel):
    id: UUID
    email: str | None
    display_name: str
    role: Role
    status: MembershipStatus


class SyncedTaskSave(ApiModel):
    title: Title
    description: LongText = ""
    assignee_id: UUID
    priority: TaskPriority = TaskPriority.MEDIUM
    due_at: Instant | None = None
    source_url: WebLink | None = None


class SyncedTask(ApiModel):
    id: UUID
    external_id: str | None
    title: str
    description: str
    assignee_id: UUID
    creator_id: UUID
    priority: TaskPriority
    status: TaskStatus
    due_at: datetime | None
    source_url: str | None
    updated_at: datetime
    deleted_at: datetime | None


class SyncedFormResponse(ApiModel):
    id: UUID
    template_id: UUID
    title: str
    user_id: UUID
    fields: list[FormTemplateField]
    answers: dict[str, str]
    signature_file_id: UUID | None
    submitted_at: datetime
    decided_by: UUID
    decided_at: datetime
    decision_comment: str


class SyncedHours(ApiModel):
    id: UUID
    user_id: UUID
    kind: CheckInKind
    status: CheckInStatus
    start_at: datetime
    end_at: datetime
    seconds_by_day: dict[date, int]
