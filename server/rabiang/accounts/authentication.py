from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from rabiang.accounts.models import LoginSession
from rabiang.accounts.tokens import decode_access_token
from rabiang.core.errors import CoreErrorCode, UnauthenticatedError
from rabiang.core.unit_of_work import RequestUnitOfWork, UnitOfWork

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]

# Binds `login_session_id` and `now`.
SELECT_LIVE_SESSION = select(LoginSession.user_id).where(
    LoginSession.id == bindparam("login_session_id"),
    LoginSession.expires_at > bindparam("now"),
    LoginSession.revoked_at.is_(None),
)


@dataclass(frozen=True, slots=True)
class AuthenticatedUser:
    user_id: UUID
    login_session_id: UUID


def build_session_ended_error() -> UnauthenticatedError:
    return UnauthenticatedError(CoreErrorCode.UNAUTHENTICATED, "the login session has ended")


def get_bearer_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    return credentials.credentials if credentials else ""


async def authenticate_user(uow: UnitOfWork, token: str) -> AuthenticatedUser:
    login_session_id = decode_access_token(uow.runtime.secret_key, token)
    user_id = await uow.session.scalar(
        SELECT_LIVE_SESSION, {"login_session_id": login_session_id, "now": uow.now}
    )
    if user_id is None:
        raise build_session_ended_error()
    return AuthenticatedUser(user_id, login_session_id)


async def provide_user(uow: RequestUnitOfWork, credentials: BearerCredentials) -> AuthenticatedUser:
    return await authenticate_user(uow, get_bearer_token(credentials))


# For routes outside an organisation. Routes under /orgs/{orgId} use `RequestCaller`.
RequestUser = Annotated[AuthenticatedUser, Depends(provide_user)]
