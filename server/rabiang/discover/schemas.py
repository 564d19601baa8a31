from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel, ShortText
from rabiang.files.schemas import FileRef
from rabiang.organisations.schemas import Member

MAX_THREAD_IMAGE_COUNT = 4


class DiscoverPostAction(StrEnum):
    EDIT = "edit"
    DELETE = "delete"
    REPORT = "report"
    BLOCK = "block"


class DiscoverPost(ApiModel):
    """What a thread and a comment have in common."""

    id: UUID
    author: Member
    text: str
    created_at: datetime
    allowed_actions: list[DiscoverPostAction]


class DiscoverThread(DiscoverPost):
    images: list[FileRef]
    like_count: int
    comment_count: int
    is_liked: bool


class DiscoverThreadQuery(PageQuery):
    is_following_only: bool = False
    author_id: UUID | None = None


class DiscoverThreadSave(ApiModel):
    text: ShortText
    image_ids: list[UUID] = Field(max_length=MAX_THREAD_IMAGE_COUNT)


class DiscoverThreadCreate(DiscoverThreadSave):
    id: UUID


class DiscoverCommentCreate(ApiModel):
    id: UUID
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2_000)]


class DiscoverAccess(ApiModel):
    can_post: bool


class DiscoverProfileAction(StrEnum):
    FOLLOW = "follow"
    UNFOLLOW = "unfollow"
    MESSAGE = "message"
    BLOCK = "block"
    UNBLOCK = "unblock"


class DiscoverProfile(Member):
    thread_count: int
    follower_count: int
    following_count: int
    allowed_actions: list[DiscoverProfileAction]
