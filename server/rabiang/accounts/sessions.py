from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from limits import parse
from sqlalchemy import ColumnElement, exists, select, update

from rabiang.accounts.errors import AccountErrorCode
from rabiang.accounts.models import LoginSession, SocketConnection, User
from rabiang.accounts.passwords import hashing_queue, verify_password
from rabiang.accounts.schemas import SessionGrant
from rabiang.accounts.tokens import encode_access_token
from rabiang.core.errors import UnauthenticatedError
from rabiang.core.rate_limits import consume_rate_limit, reset_rate_limit
from rabiang.core.unit_of_work import UnitOfWork

SESSION_LIFETIME = timedelta(days=90)
SIGN_IN_LIMIT = parse("10 per 15 minutes")


def start_session(uow: UnitOfWork, user_id: UUID, device_id: UUID | None) -> SessionGrant:
    login_session = LoginSession(
        id=uuid4(), user_id=user_id, device_id=device_id, expires_at=uow.now + SESSION_LIFETIME
    )
    uow.session.add(login_session)
    access_token = encode_access_token(uow.runtime.secret_key, login_session.id)
    return SessionGrant(access_token=access_token, user_id=user_id)


async def sign_in_with_password(
    uow: UnitOfWork,
    user_filter: ColumnElement[bool],
    account_key: str,
    password: str,
    device_id: UUID | None,
) -> SessionGrant:
    """Start a session for the user that `user_filter` selects.

    Attempts count against `account_key`. A device that has signed in to the account before has its
    own count, so that someone else's guesses do not lock it out.
    """
    is_known_device = exists().where(
        LoginSession.user_id == User.id,
        LoginSession.device_id.is_not(None),
        LoginSession.device_id == device_id,
    )
    statement = select(User.id, User.password_hash, is_known_device.label("is_known_device"))
    user = (await uow.session.execute(statement.where(user_filter))).one_or_none()
    limit_key = f"sign-in:{account_key}:{device_id if user and user.is_known_device else 'new'}"
    # First, so that a sign-in that is refused in a burst does not count against the account.
    hashing_queue.require_capacity()
    await consume_rate_limit(uow.runtime, SIGN_IN_LIMIT, limit_key)
    is_correct = await verify_password(uow, password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise UnauthenticatedError(
            AccountErrorCode.WRONG_CREDENTIALS, "no account has these credentials", field="password"
        )
    await reset_rate_limit(uow.runtime, SIGN_IN_LIMIT, limit_key)
    return start_session(uow, user.id, device_id)


async def renew_session(uow: UnitOfWork, login_session_id: UUID) -> None:
    await uow.session.execute(
        update(LoginSession)
        .where(LoginSession.id == login_session_id)
        .values(expires_at=uow.now + SESSION_LIFETIME)
    )


async def disconnect_sockets(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> None:
    """Disconnect the matching `SocketConnection` rows after the commit, in any API process."""
    socket_ids = await uow.session.scalars(select(SocketConnection.socket_id).where(*conditions))
    for socket_id in socket_ids:
        uow.run_after_commit(partial(uow.runtime.socket_server.disconnect, socket_id))


async def revoke_sessions(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> None:
    """End the matching `LoginSession` rows and disconnect their sockets."""
    login_session_ids = await uow.session.scalars(
        update(LoginSession)
        .where(LoginSession.revoked_at.is_(None), *conditions)
        .values(revoked_at=uow.now)
        .returning(LoginSession.id)
    )
    await disconnect_sockets(uow, SocketConnection.login_session_id.in_(login_session_ids.all()))
