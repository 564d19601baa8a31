from datetime import datetime
from uuid import UUID

from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel
from rabiang.files.schemas import FileRef
from rabiang.moderation.models import ReportReason, ReportStatus, ReportTargetKind
from rabiang.organisations.schemas import Person


class StudentSocialSettings(ApiModel):
    """Whether students may chat with each other, and post or comment on Discover."""

    can_primary_chat: bool
    can_secondary_chat: bool
    can_primary_post: bool
    can_secondary_post: bool


class ContentReportCreate(ApiModel):
    reason: ReportReason


class ContentReportQuery(PageQuery):
    is_open: bool = True


class ContentReportSummary(ApiModel):
    id: UUID
    target_kind: ReportTargetKind
    target_id: UUID
    author: Person
    text: str
    files: list[FileRef]
    reporter: Person
    reason: ReportReason
    status: ReportStatus
    created_at: datetime
