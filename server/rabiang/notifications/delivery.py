from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from typing import ClassVar
from uuid import UUID

from sqlalchemy import exists, insert, select

from rabiang.accounts.models import Language, User
from rabiang.adapters.push import PushPayload
from rabiang.core.events import ServerEvent, get_member_room
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.models import MutedCategory, Notification, NotificationCategory
from rabiang.notifications.quotes import EXCERPT_LENGTH, Quote
from rabiang.organisations.models import Membership, MembershipStatus


@dataclass(frozen=True)
class NotificationContent:
    """Shown on lock screens, so it holds no scores. `path` is the app's deep-link path.

    A `body` that repeats a comment, message or post is a `Quote`, so that it is deleted with it.
    """

    category: NotificationCategory
    title_th: str
    title_en: str
    body: str | Quote
    path: str


class NotificationCreated(ServerEvent):
    event_name: ClassVar[str] = "notification:new"

    org_id: UUID


async def push_to_members(
    uow: UnitOfWork,
    org_id: UUID,
    user_ids: Iterable[UUID],
    content: NotificationContent,
    *,
    remind_at: datetime | None = None,
) -> list[UUID]:
    """Push to the active members among `user_ids` after the commit, and return their ids.

    A member who muted the category gets no push, and is still in the result.
    """
    is_muted = exists().where(
        MutedCategory.user_id == User.id, MutedCategory.category == content.category
    )
    result = await uow.session.execute(
        select(User.id, User.language, is_muted.label("is_muted"))
        .join(Membership, Membership.user_id == User.id)
        .where(
            User.id.in_(set(user_ids)),
            Membership.org_id == org_id,
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    recipients = result.all()
    body = content.body.text[:EXCERPT_LENGTH] if isinstance(content.body, Quote) else content.body
    for recipient in recipients:
        if recipient.is_muted:
            continue
        title = content.title_th if recipient.language is Language.THAI else content.title_en
        payload = PushPayload(
            org_id=org_id, title=title, body=body, path=content.path, remind_at=remind_at
        )
        uow.run_after_commit(partial(uow.runtime.adapters.push_sender.send, recipient.id, payload))
    return [recipient.id for recipient in recipients]


def build_body_columns(body: str | Quote) -> dict[str, str | UUID]:
    if isinstance(body, Quote):
        return {"body": "", "quoted_table": body.model.__tablename__, "quoted_id": body.id}
    return {"body": body}


async def notify_members(
    uow: UnitOfWork,
    org_id: UUID,
    user_ids: Iterable[UUID],
    content: NotificationContent,
    *,
    remind_at: datetime | None = None,
) -> None:
    """Store `content` in each active member's inbox and push it, in two statements."""
    recipient_ids = await push_to_members(uow, org_id, user_ids, content, remind_at=remind_at)
    if not recipient_ids:
        return
    columns = {
        "org_id": org_id,
        "actor_id": uow.actor_id,
        "category": content.category,
        "title_th": content.title_th,
        "title_en": content.title_en,
        **build_body_columns(content.body),
        "path": content.path,
        "created_at": uow.now,
    }
    await uow.session.execute(
        insert(Notification), [{**columns, "user_id": user_id} for user_id in recipient_ids]
    )
    rooms = [get_member_room(org_id, user_id) for user_id in recipient_ids]
    uow.emit_event(NotificationCreated(org_id=org_id), rooms)
