from sqlalchemy import or_

from rabiang.accounts.models import LoginSession
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.models import PushRegistration
from rabiang.notifications.push_tokens import unregister_push_tokens


async def unregister_tokens_of_ended_sessions(uow: UnitOfWork) -> None:
    await unregister_push_tokens(
        uow,
        PushRegistration.login_session_id == LoginSession.id,
        or_(LoginSession.revoked_at.is_not(None), LoginSession.expires_at <= uow.now),
    )


SWEEPS = [unregister_tokens_of_ended_sessions]
