from functools import partial

from sqlalchemy import ColumnElement, delete, or_

from rabiang.accounts.authentication import AuthenticatedUser
from rabiang.adapters.push import PushToken
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.models import PushRegistration


async def unregister_push_tokens(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> None:
    rows = await uow.session.execute(
        delete(PushRegistration)
        .where(*conditions)
        .returning(PushRegistration.user_id, PushRegistration.token)
    )
    unregister_token = uow.runtime.adapters.push_sender.unregister_token
    for user_id, token in rows:
        uow.run_after_commit(partial(unregister_token, PushToken(user_id, token)))


async def register_push_token(uow: UnitOfWork, user: AuthenticatedUser, token: str) -> None:
    """A token belongs to one session. On a shared phone, the earlier user loses it."""
    await unregister_push_tokens(
        uow,
        or_(
            PushRegistration.token == token,
            PushRegistration.login_session_id == user.login_session_id,
        ),
    )
    uow.session.add(
        PushRegistration(token=token, user_id=user.user_id, login_session_id=user.login_session_id)
    )
    register = uow.runtime.adapters.push_sender.register
    uow.run_after_commit(partial(register, PushToken(user.user_id, token)))
