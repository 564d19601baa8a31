"""Sign-in with a school code and a student ID, for logins that have no e-mail address."""

from limits import parse
from sqlalchemy import ColumnElement, and_, select, update

from rabiang.accounts.models import User
from rabiang.accounts.passwords import hash_password
from rabiang.accounts.schemas import SessionGrant
from rabiang.accounts.sessions import sign_in_with_password, start_session
from rabiang.core.errors import ConflictError
from rabiang.core.rate_limits import consume_rate_limit
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.models import Membership, MembershipStatus
from rabiang.organisations.service import normalise_code
from rabiang.schools.activation_codes import hash_activation_code
from rabiang.schools.errors import SchoolErrorCode
from rabiang.schools.models import ActivationCode, SchoolCode, StudentRecord
from rabiang.schools.schemas import SchoolActivationRequest, SchoolLoginName, SchoolLoginRequest
from rabiang.schools.student_codes import build_student_code_filter, get_student_key

ACTIVATION_LIMIT = parse("10 per 15 minutes")


def build_login_filter(name: SchoolLoginName) -> ColumnElement[bool]:
    student_ids = select(StudentRecord.student_id).where(
        SchoolCode.code == normalise_code(name.school_code),
        StudentRecord.org_id == SchoolCode.org_id,
        build_student_code_filter(normalise_code(name.student_code)),
        Membership.org_id == StudentRecord.org_id,
        Membership.user_id == StudentRecord.student_id,
        Membership.status == MembershipStatus.ACTIVE,
    )
    return and_(User.id.in_(student_ids), User.email.is_(None))


def get_account_key(name: SchoolLoginName) -> str:
    student_key = get_student_key(normalise_code(name.student_code))
    return f"{normalise_code(name.school_code)}:{student_key}"


async def sign_in_student(uow: UnitOfWork, request: SchoolLoginRequest) -> SessionGrant:
    return await sign_in_with_password(
        uow,
        build_login_filter(request),
        get_account_key(request),
        request.password,
        request.device_id,
    )


def build_invalid_code_error() -> ConflictError:
    return ConflictError(
        SchoolErrorCode.ACTIVATION_CODE_INVALID,
        "no live activation_code matches this school_code and student_code",
        field="activationCode",
    )


async def activate_login(uow: UnitOfWork, request: SchoolActivationRequest) -> SessionGrant:
    await consume_rate_limit(uow.runtime, ACTIVATION_LIMIT, f"activate:{get_account_key(request)}")
    user_id = await uow.session.scalar(select(User.id).where(build_login_filter(request)))
    if user_id is None:
        raise build_invalid_code_error()
    code_hash = hash_activation_code(uow.runtime.secret_key, user_id, request.activation_code)
    is_live_code = and_(
        ActivationCode.student_id == user_id,
        ActivationCode.code_hash == code_hash,
        ActivationCode.expires_at > uow.now,
    )
    # Checked before the slow hash, and claimed after it, because hashing ends the transaction.
    if not await uow.session.scalar(select(ActivationCode.id).where(is_live_code)):
        raise build_invalid_code_error()
    password_hash = await hash_password(uow, request.password)
    claim = update(ActivationCode).where(is_live_code).values(code_hash=None)
    if not await uow.session.scalar(claim.returning(ActivationCode.id)):
        raise build_invalid_code_error()
    await uow.session.execute(
        update(User).where(User.id == user_id).values(password_hash=password_hash)
    )
    return start_session(uow, user_id, request.device_id)
