from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from rabiang.core.schemas import ApiModel

FileIds = Annotated[list[UUID], Field(max_length=30)]


class FileRef(ApiModel):
    id: UUID
    org_id: UUID
    owner_id: UUID
    name: str
    mime: str
    size_bytes: int
    width: int | None
    height: int | None
    uploaded_at: datetime
    url: str = Field(description="Relative to the API. Needs the bearer token")
    thumbnail_url: str | None


class FileAccessQuery(ApiModel):
    membership_id: UUID | None = None
    signature: str = Field(default="", pattern=r"^[0-9a-f]{0,64}$")
    thumbnail: bool = False
