from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel, Instant, LongText, SearchText, ShortText, Title
from rabiang.files.schemas import FileIds, FileRef
from rabiang.organisations.schemas import Person
from rabiang.tasks.models import TaskEventKind, TaskPriority, TaskStatus


class TaskAction(StrEnum):
    START = "start"
    SUBMIT = "submit"
    APPROVE = "approve"
    RETURN = "return"
    COMPLETE = "complete"
    REOPEN = "reopen"
    COMMENT = "comment"


class TaskScope(StrEnum):
    MINE = "mine"
    ASSIGNED_BY_ME = "assignedByMe"
    ALL = "all"


class TaskQuery(PageQuery):
    scope: TaskScope = TaskScope.MINE
    status: TaskStatus | None = None
    priority: TaskPriority | None = None
    search: SearchText = Field(default="", description="Part of the title or the assignee's name")


class TaskUpdate(ApiModel):
    title: Title
    description: LongText = ""
    assignee_id: UUID
    priority: TaskPriority = TaskPriority.MEDIUM
    due_at: Instant | None = None
    attachment_ids: FileIds = []


class TaskCreate(TaskUpdate):
    id: UUID


class TaskActionRequest(ApiModel):
    id: UUID = Field(description="The id of the resulting event. A repeat changes nothing")
    action: TaskAction
    text: ShortText = ""
    file_ids: FileIds = []


class TaskSummary(ApiModel):
    id: UUID
    title: str
    priority: TaskPriority
    status: TaskStatus
    due_at: datetime | None
    remind_at: datetime | None = Field(description="When the phone itself should remind, if at all")
    assignee: Person
    needs_assignee: bool = Field(description="Its assignee left, and its creator holds it")
    is_personal: bool = Field(description="Its creator is its assignee")
    source_name: str | None


class TaskEventDetail(ApiModel):
    id: UUID
    kind: TaskEventKind
    actor: Person
    text: str
    files: list[FileRef]
    created_at: datetime
    is_deletable: bool


class TaskDetail(TaskSummary):
    description: str
    creator: Person
    attachments: list[FileRef]
    source_url: str | None
    events: list[TaskEventDetail]
    allowed_actions: list[TaskAction]
    is_editable: bool
    is_deletable: bool
