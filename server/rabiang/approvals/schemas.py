from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel
from rabiang.organisations.schemas import Person


class ApprovalKind(StrEnum):
    TASK = "task"
    FORM = "form"
    CORRECTION = "correction"


class ApprovalQuery(PageQuery):
    kind: ApprovalKind | None = None


class PendingApproval(ApiModel):
    id: UUID = Field(description="The id of the task, form response or check-in session")
    kind: ApprovalKind
    title: str
    person: Person
    requested_at: datetime
