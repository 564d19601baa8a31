from fastapi import APIRouter, BackgroundTasks

from rabiang.accounts import password_reset, service, sessions
from rabiang.accounts.authentication import RequestUser
from rabiang.accounts.models import LoginSession, User
from rabiang.accounts.schemas import (
    Account,
    LoginRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SessionGrant,
    SignUpRequest,
)
from rabiang.core.unit_of_work import RequestUnitOfWork

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=201)
async def sign_up(uow: RequestUnitOfWork, body: SignUpRequest) -> SessionGrant:
    return await service.create_account(uow, body)


@router.post("/auth/login")
async def sign_in(uow: RequestUnitOfWork, body: LoginRequest) -> SessionGrant:
    return await sessions.sign_in_with_password(
        uow, User.email == body.email, body.email, body.password, body.device_id
    )


@router.post("/auth/reset-request", status_code=204)
async def request_password_reset(
    uow: RequestUnitOfWork, body: PasswordResetRequest, background_tasks: BackgroundTasks
) -> None:
    # Sent after the response, so that its duration does not reveal whether the account exists.
    if mail := await password_reset.create_reset_mail(uow, body.email):
        background_tasks.add_task(uow.runtime.adapters.mail_sender.send, mail)


@router.post("/auth/reset")
async def reset_password(uow: RequestUnitOfWork, body: PasswordResetConfirmation) -> SessionGrant:
    return await password_reset.apply_password_reset(uow, body)


@router.post("/auth/renew", status_code=204)
async def renew_session(uow: RequestUnitOfWork, user: RequestUser) -> None:
    await sessions.renew_session(uow, user.login_session_id)


@router.post("/auth/logout", status_code=204)
async def sign_out(uow: RequestUnitOfWork, user: RequestUser) -> None:
    await sessions.revoke_sessions(uow, LoginSession.id == user.login_session_id)


@router.get("/me")
async def get_account(uow: RequestUnitOfWork, user: RequestUser) -> Account:
    return Account.model_validate(await uow.session.get_one(User, user.user_id))
