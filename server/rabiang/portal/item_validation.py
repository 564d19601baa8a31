"""Turns an admin's input into column values, and refuses what does not fit the item's kind."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from rabiang.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.headers import INLINE_MIMES
from rabiang.files.models import StoredFile
from rabiang.files.service import require_attachable_files
from rabiang.organisations.caller import Caller
from rabiang.portal.addresses import normalise_app_link
from rabiang.portal.errors import PortalErrorCode
from rabiang.portal.models import PortalItem, PortalItemKind, PortalMediaType
from rabiang.portal.schemas import PortalAudience, PortalItemInput
from rabiang.portal.sections import require_live_section
from rabiang.schools.models import Homeroom

EMPTY_TARGET = {
    "url": None,
    "opens_externally": False,
    "app_url": None,
    "ios_store_url": None,
    "android_store_url": None,
    "media_type": None,
    "media_file_id": None,
}
COPIED_FIELDS = {
    "kind",
    "title",
    "section_id",
    "icon",
    "tone",
    "image_file_id",
    "show_from",
    "show_until",
    "is_featured",
}


def get_media_type(file: StoredFile) -> PortalMediaType:
    if file.mime not in INLINE_MIMES:
        raise InvalidInputError(
            PortalErrorCode.PORTAL_UNSUPPORTED_MEDIA, f"mime={file.mime}", field="mediaFileId"
        )
    top_level_type, _, subtype = file.mime.partition("/")
    return PortalMediaType(subtype if top_level_type == "application" else top_level_type)


async def build_media_target(uow: UnitOfWork, request: PortalItemInput) -> dict[str, Any]:
    if request.media_file_id:
        file = await uow.session.get_one(StoredFile, request.media_file_id)
        return {"media_file_id": file.id, "media_type": get_media_type(file)}
    if request.url is None or request.media_type is None:
        raise InvalidInputError(
            PortalErrorCode.PORTAL_MEDIA_REQUIRED,
            "media needs media_file_id, or url with media_type",
            field="mediaFileId",
        )
    return {"url": request.url, "media_type": request.media_type}


async def build_target(uow: UnitOfWork, request: PortalItemInput) -> dict[str, Any]:
    if request.kind is PortalItemKind.MEDIA:
        return await build_media_target(uow, request)
    is_app = request.kind is PortalItemKind.APP
    store_url = request.ios_store_url or request.android_store_url
    if request.url is None and not (is_app and store_url):
        raise InvalidInputError(
            CoreErrorCode.INVALID_LINK, f"kind={request.kind} needs url", field="url"
        )
    if not is_app:
        return {"url": request.url, "opens_externally": request.opens_externally}
    return {
        "url": request.url,
        "app_url": normalise_app_link(request.app_url or ""),
        "ios_store_url": request.ios_store_url,
        "android_store_url": request.android_store_url,
    }


async def build_audience_columns(
    uow: UnitOfWork, caller: Caller, audience: PortalAudience | None, kept_ids: Collection[UUID]
) -> dict[str, Any]:
    """A homeroom in `kept_ids` may have been deleted since. It then selects nobody."""
    audience = audience or PortalAudience(roles=[], levels=[], homeroom_ids=[])
    if new_ids := set(audience.homeroom_ids) - set(kept_ids):
        found_count = await uow.session.scalar(
            select(func.count()).where(Homeroom.id.in_(new_ids), Homeroom.org_id == caller.org_id)
        )
        if found_count != len(new_ids):
            raise ConflictError(
                PortalErrorCode.PORTAL_HOMEROOM_GONE,
                f"found {found_count} of {len(new_ids)} homeroom_ids",
                field="audience",
            )
    return {
        "audience_roles": audience.roles,
        "audience_levels": audience.levels,
        "audience_homeroom_ids": audience.homeroom_ids,
    }


async def require_usable_files(
    uow: UnitOfWork, caller: Caller, request: PortalItemInput, item: PortalItem | None
) -> None:
    file_ids = filter(None, (request.media_file_id, request.image_file_id))
    attached_ids = list(filter(None, (item.media_file_id, item.image_file_id))) if item else []
    await require_attachable_files(uow, caller, file_ids, attached_ids)
    if request.image_file_id is None:
        return
    image = await uow.session.get_one(StoredFile, request.image_file_id)
    if not image.is_image:
        raise InvalidInputError(
            PortalErrorCode.PORTAL_IMAGE_REQUIRED, f"mime={image.mime}", field="imageFileId"
        )


async def build_item_columns(
    uow: UnitOfWork, caller: Caller, request: PortalItemInput, item: PortalItem | None
) -> dict[str, Any]:
    """`item` is the record that is being edited, or None for a new one."""
    if request.show_from and request.show_until and request.show_until < request.show_from:
        raise InvalidInputError(
            PortalErrorCode.PORTAL_DATES_REVERSED,
            f"show_until={request.show_until} is before show_from={request.show_from}",
            field="showUntil",
        )
    await require_live_section(uow, caller, request.section_id)
    await require_usable_files(uow, caller, request, item)
    kept_homeroom_ids = item.audience_homeroom_ids if item else []
    return {
        **{name: getattr(request, name) for name in COPIED_FIELDS},
        **EMPTY_TARGET,
        **await build_target(uow, request),
        **await build_audience_columns(uow, caller, request.audience, kept_homeroom_ids),
    }
