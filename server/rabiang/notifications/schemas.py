from datetime import datetime
from uuid import UUID

from pydantic import Field

from rabiang.core.schemas import ApiModel
from rabiang.notifications.models import NotificationCategory


class InboxItem(ApiModel):
    id: UUID
    category: NotificationCategory
    title_th: str
    title_en: str
    body: str
    path: str = Field(description="The app's deep-link path")
    created_at: datetime
    read_at: datetime | None


class InboxReadRequest(ApiModel):
    notification_id: UUID | None = Field(default=None, description="Null marks all as read")


class PushSetting(ApiModel):
    category: NotificationCategory
    is_enabled: bool


class PushTokenRegistration(ApiModel):
    token: str = Field(min_length=1, max_length=1_000)
