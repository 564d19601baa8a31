from typing import Annotated
from uuid import UUID

from fastapi import Path
from sqlalchemy import ColumnElement, and_, or_, select

from rabiang.content.models import ContentItem, ContentPublisher, ContentStatus
from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.bound_caller import AnyCaller
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission

ItemId = Annotated[UUID, Path(alias="itemId")]


def build_audience_filter(caller: AnyCaller) -> ColumnElement[bool]:
    is_shared = ContentItem.org_id.in_(select(ContentPublisher.org_id))
    return or_(ContentItem.org_id == caller.org_id, is_shared)


def build_catalogue_filter(caller: AnyCaller) -> ColumnElement[bool]:
    """Condition on `ContentItem`: published by the caller's school or an approved publisher."""
    return and_(ContentItem.status == ContentStatus.PUBLISHED, build_audience_filter(caller))


def build_listed_filter(caller: Caller) -> ColumnElement[bool]:
    """The catalogue and its unpublished items, of which only the summary stays visible."""
    return and_(ContentItem.status != ContentStatus.DRAFT, build_audience_filter(caller))


def build_readable_filter(caller: Caller) -> ColumnElement[bool]:
    """The catalogue, and for an editor the organisation's drafts and unpublished items too."""
    if caller.has_permission(Permission.PUBLISH_CONTENT):
        return or_(ContentItem.org_id == caller.org_id, build_catalogue_filter(caller))
    return build_catalogue_filter(caller)


def can_edit_item(caller: Caller, item: ContentItem) -> bool:
    return item.org_id == caller.org_id and caller.has_permission(Permission.PUBLISH_CONTENT)


async def get_readable_item(uow: UnitOfWork, caller: Caller, item_id: UUID) -> ContentItem:
    item = await uow.session.scalar(
        select(ContentItem).where(ContentItem.id == item_id, build_readable_filter(caller))
    )
    if item is None:
        raise NotFoundError(f"item_id={item_id} not found")
    return item


async def get_editable_item(
    uow: UnitOfWork, caller: Caller, item_id: UUID, *, lock: bool = False
) -> ContentItem:
    caller.require_permission(Permission.PUBLISH_CONTENT)
    statement = select(ContentItem).where(
        ContentItem.id == item_id, ContentItem.org_id == caller.org_id
    )
    item = await uow.session.scalar(
        statement.with_for_update(key_share=True) if lock else statement
    )
    if item is None:
        raise NotFoundError(f"item_id={item_id} not found")
    return item
