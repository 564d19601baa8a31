from datetime import datetime
from uuid import UUID

from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel
from rabiang.files.schemas import FileRef
from rabiang.moderation.models import ModerationReason, ModerationStatus, ModerationTargetKind
from rabiang.organisations.schemas import Person


class StudentSocialSettings(ApiModel):
    """Whether students may chat with each other, and post or comment on Discover."""

    can_primary_chat: bool
    can_secondary_chat: bool
    can_primary_post: bool
    can_secondary_post: bool


class ModerationReportCreate(ApiModel):
    reason: ModerationReason


class ModerationReportQuery(PageQuery):
    is_open: bool = True


class ModerationReportSummary(ApiModel):
    id: UUID
    target_kind: ModerationTargetKind
    target_id: UUID
    author: Person
    text: str
    files: list[FileRef]
    reporter: Person
    reason: ModerationReason
    status: ModerationStatus
    created_at: datetime
