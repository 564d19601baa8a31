from uuid import UUID

from sqlalchemy import delete

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.models import MutedCategory, Notification, PushRegistration
from rabiang.notifications.push_tokens import unregister_push_tokens


async def erase_user_data(uow: UnitOfWork, user_id: UUID) -> None:
    """Delete the user's inbox, and the entries that their actions put in other inboxes."""
    is_involved = (Notification.user_id == user_id) | (Notification.actor_id == user_id)
    await uow.session.execute(delete(Notification).where(is_involved))
    await uow.session.execute(delete(MutedCategory).where(MutedCategory.user_id == user_id))
    await unregister_push_tokens(uow, PushRegistration.user_id == user_id)
