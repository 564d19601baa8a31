import secrets
from datetime import timedelta

from limits import parse
from sqlalchemy import delete, select, update

from rabiang.accounts.errors import AccountErrorCode
from rabiang.accounts.models import Language, LoginSession, PasswordReset, User
from rabiang.accounts.passwords import hash_password
from rabiang.accounts.schemas import PasswordResetConfirmation, SessionGrant
from rabiang.accounts.sessions import revoke_sessions, start_session
from rabiang.accounts.tokens import hash_random_token
from rabiang.adapters.mail import Mail
from rabiang.core.errors import ConflictError
from rabiang.core.rate_limits import consume_rate_limit
from rabiang.core.unit_of_work import UnitOfWork

RESET_LINK_LIFETIME = timedelta(hours=1)
RESET_REQUEST_LIMIT = parse("5 per hour")

SUBJECTS = {
    Language.THAI: "ตั้งรหัสผ่านใหม่สำหรับระเบียง",
    Language.ENGLISH: "Reset your Rabiang password",
}
BODIES = {
    Language.THAI: (
        "เปิดลิงก์นี้บนโทรศัพท์ที่มีแอประเบียงเพื่อตั้งรหัสผ่านใหม่\n\n{link}\n\n"
        "ลิงก์ใช้ได้ครั้งเดียวภายใน 1 ชั่วโมง หากคุณไม่ได้ขอตั้งรหัสผ่านใหม่ ไม่ต้องทำอะไร\n"
    ),
    Language.ENGLISH: (
        "Open this link on the phone that has Rabiang to choose a new password.\n\n{link}\n\n"
        "It works once, within 1 hour. If you didn't ask for it, you can ignore this e-mail.\n"
    ),
}


async def create_reset_mail(uow: UnitOfWork, email: str) -> Mail | None:
    """Store a reset token and return the mail that carries it, or None for an unknown `email`."""
    await consume_rate_limit(uow.runtime, RESET_REQUEST_LIMIT, f"reset:{email}")
    user = await uow.session.scalar(select(User).where(User.email == email))
    if user is None:
        return None
    token = secrets.token_urlsafe(32)
    uow.session.add(
        PasswordReset(
            token_hash=hash_random_token(token),
            user_id=user.id,
            expires_at=uow.now + RESET_LINK_LIFETIME,
        )
    )
    link = f"{uow.runtime.settings.public_url}/open/reset-password?token={token}"
    return Mail(email, SUBJECTS[user.language], BODIES[user.language].format(link=link))


async def apply_password_reset(uow: UnitOfWork, request: PasswordResetConfirmation) -> SessionGrant:
    password_hash = await hash_password(uow, request.password)
    user_id = await uow.session.scalar(
        delete(PasswordReset)
        .where(
            PasswordReset.token_hash == hash_random_token(request.token),
            PasswordReset.expires_at > uow.now,
        )
        .returning(PasswordReset.user_id)
    )
    if user_id is None:
        raise ConflictError(
            AccountErrorCode.RESET_LINK_INVALID, "token is used, expired or unknown"
        )
    await uow.session.execute(delete(PasswordReset).where(PasswordReset.user_id == user_id))
    await uow.session.execute(
        update(User).where(User.id == user_id).values(password_hash=password_hash)
    )
    await revoke_sessions(uow, LoginSession.user_id == user_id)
    return start_session(uow, user_id, request.device_id)
