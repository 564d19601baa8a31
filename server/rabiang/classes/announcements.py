from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, func, select

from rabiang.accounts.models import User
from rabiang.classes.access import (
    ClassAccess,
    build_class_access,
    build_visible_class_filter,
    get_editable_class,
)
from rabiang.classes.errors import ClassErrorCode
from rabiang.classes.models import (
    Announcement,
    AnnouncementComment,
    ClassRole,
    SchoolClass,
)
from rabiang.classes.roster import list_member_ids
from rabiang.classes.schemas import (
    AnnouncementAction,
    AnnouncementCreate,
    AnnouncementDetail,
    AnnouncementUpdate,
)
from rabiang.core.errors import InvalidInputError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import load_file_refs, pick_file_refs, require_attachable_files
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import Notification, NotificationCategory
from rabiang.notifications.quotes import Quote
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import PERSON_COLUMNS, build_person

COMMENT_COUNT = select(func.count()).where(AnnouncementComment.announcement_id == Announcement.id)
SELECT_DETAILS = (
    select(Announcement, COMMENT_COUNT.label("comment_count"), *PERSON_COLUMNS)
    .join(User, User.id == Announcement.author_id)
    .where(Announcement.id == any_(bindparam("announcement_ids", type_=ARRAY(Uuid))))
)


async def get_visible_announcement(
    uow: UnitOfWork, caller: Caller, announcement_id: UUID
) -> tuple[Announcement, ClassAccess]:
    result = await uow.session.execute(
        select(Announcement, SchoolClass)
        .join(SchoolClass, SchoolClass.id == Announcement.class_id)
        .where(Announcement.id == announcement_id, build_visible_class_filter(caller))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"announcement_id={announcement_id} not found")
    return row.Announcement, build_class_access(caller, row.SchoolClass)


async def get_editable_announcement(
    uow: UnitOfWork, caller: Caller, announcement_id: UUID
) -> Announcement:
    announcement, access = await get_visible_announcement(uow, caller, announcement_id)
    access.require_teacher()
    access.require_unarchived()
    return announcement


def list_allowed_actions(access: ClassAccess) -> list[AnnouncementAction]:
    if access.school_class.archived_at:
        return []
    return list(AnnouncementAction) if access.is_teacher else [AnnouncementAction.COMMENT]


async def load_announcement_details(
    uow: UnitOfWork, caller: Caller, access: ClassAccess, announcement_ids: Collection[UUID]
) -> dict[UUID, AnnouncementDetail]:
    """Load announcements of `access.school_class`, in two statements."""
    if not announcement_ids:
        return {}
    result = await uow.session.execute(SELECT_DETAILS, {"announcement_ids": announcement_ids})
    rows = result.all()
    file_ids = [file_id for row in rows for file_id in row.Announcement.file_ids]
    file_refs = await load_file_refs(uow, caller, file_ids)
    return {
        row.Announcement.id: AnnouncementDetail(
            id=row.Announcement.id,
            class_id=row.Announcement.class_id,
            author=build_person(caller, row),
            text=row.Announcement.text,
            links=row.Announcement.links,
            files=pick_file_refs(file_refs, row.Announcement.file_ids),
            is_pinned=row.Announcement.is_pinned,
            is_edited=row.Announcement.edited_at is not None,
            created_at=row.Announcement.created_at,
            comment_count=row.comment_count,
            allowed_actions=list_allowed_actions(access),
        )
        for row in rows
    }


async def get_announcement_detail(
    uow: UnitOfWork, caller: Caller, announcement_id: UUID
) -> AnnouncementDetail:
    _, access = await get_visible_announcement(uow, caller, announcement_id)
    details = await load_announcement_details(uow, caller, access, [announcement_id])
    return details[announcement_id]


def require_content(request: AnnouncementUpdate) -> None:
    if not (request.text or request.links or request.file_ids):
        raise InvalidInputError(
            ClassErrorCode.ANNOUNCEMENT_EMPTY, "text, links and file_ids are empty", field="text"
        )


def get_announcement_path(announcement_id: UUID) -> str:
    return f"announcements/{announcement_id}"


async def post_announcement(
    uow: UnitOfWork,
    caller: Caller,
    school_class: SchoolClass,
    announcement_id: UUID,
    request: AnnouncementCreate,
) -> None:
    uow.session.add(
        Announcement(
            id=announcement_id,
            text=request.text,
            links=request.links,
            file_ids=request.file_ids,
            is_pinned=request.is_pinned,
            class_id=school_class.id,
            author_id=caller.user_id,
            created_at=uow.now,
        )
    )
    content = NotificationContent(
        category=NotificationCategory.CLASSES,
        title_th=f"ประกาศใหม่ใน {school_class.name}",
        title_en=f"New announcement in {school_class.name}",
        body=Quote(Announcement, announcement_id, request.text),
        path=get_announcement_path(announcement_id),
    )
    student_ids = await list_member_ids(uow, school_class, ClassRole.STUDENT)
    await notify_members(uow, caller.org_id, student_ids, content)


async def create_announcement(
    uow: UnitOfWork, caller: Caller, class_id: UUID, request: AnnouncementCreate
) -> AnnouncementDetail:
    """Post in `class_id`, and post an independent copy in each of `request.other_class_ids`."""
    school_class = await get_editable_class(uow, caller, class_id)
    if await uow.session.get(Announcement, request.id) is None:
        require_content(request)
        await require_attachable_files(uow, caller, request.file_ids)
        await post_announcement(uow, caller, school_class, request.id, request)
        for other_id in set(request.other_class_ids) - {class_id}:
            other_class = await get_editable_class(uow, caller, other_id)
            await post_announcement(uow, caller, other_class, uuid4(), request)
    return await get_announcement_detail(uow, caller, request.id)


async def update_announcement(
    uow: UnitOfWork, caller: Caller, announcement_id: UUID, request: AnnouncementUpdate
) -> None:
    announcement = await get_editable_announcement(uow, caller, announcement_id)
    require_content(request)
    await require_attachable_files(uow, caller, request.file_ids, announcement.file_ids)
    announcement.text = request.text
    announcement.links = request.links
    announcement.file_ids = request.file_ids
    announcement.edited_at = uow.now


async def set_announcement_pinned(
    uow: UnitOfWork, caller: Caller, announcement_id: UUID, *, is_pinned: bool
) -> None:
    (await get_editable_announcement(uow, caller, announcement_id)).is_pinned = is_pinned


async def delete_announcement(uow: UnitOfWork, caller: Caller, announcement_id: UUID) -> None:
    announcement = await get_editable_announcement(uow, caller, announcement_id)
    await uow.session.execute(
        delete(Notification).filter_by(actor_id=announcement.author_id, quoted_id=announcement.id)
    )
    await uow.session.delete(announcement)
