import hmac
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from rabiang.accounts.models import LoginSession, User
from rabiang.accounts.sessions import revoke_sessions
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission
from rabiang.organisations.service import generate_code, lock_organisation, normalise_code
from rabiang.schools.access import (
    get_supervised_homeroom,
    get_supervised_member,
    select_member_records,
)
from rabiang.schools.errors import SchoolErrorCode
from rabiang.schools.homerooms import get_homeroom_sort_key
from rabiang.schools.models import ActivationCode, Enrolment, SchoolCode
from rabiang.schools.schemas import ActivationSlip, ActivationSlipBatch

SCHOOL_CODE_LENGTH = 6
ACTIVATION_CODE_LENGTH = 8
ACTIVATION_CODE_LIFETIME = timedelta(days=30)


def hash_activation_code(secret_key: str, student_id: UUID, code: str) -> str:
    """Keyed, because a plain digest of so short a code can be reversed by enumeration."""
    message = b"activation:" + student_id.bytes + normalise_code(code).encode()
    return hmac.digest(secret_key.encode(), message, "sha256").hex()


async def get_school_code(uow: UnitOfWork, org_id: UUID) -> str:
    """Return the school's permanent code, which is created on first use."""
    statement = select(SchoolCode.code).where(SchoolCode.org_id == org_id)
    if code := await uow.session.scalar(statement):
        return code
    await uow.session.execute(
        insert(SchoolCode)
        .values(org_id=org_id, code=generate_code(SCHOOL_CODE_LENGTH))
        .on_conflict_do_nothing(index_elements=[SchoolCode.org_id])
    )
    return (await uow.session.scalars(statement)).one()


async def cancel_activation_codes(uow: UnitOfWork, student_ids: Sequence[UUID]) -> None:
    # One array, because `IN` would take a parameter for each student.
    is_listed = ActivationCode.student_id == any_(literal(list(student_ids), ARRAY(Uuid)))
    await uow.session.execute(
        update(ActivationCode)
        .where(is_listed, ActivationCode.code_hash.is_not(None))
        .values(code_hash=None)
        .execution_options(synchronize_session=False)
    )


async def issue_slips(uow: UnitOfWork, caller: Caller, rows: Sequence[Any]) -> ActivationSlipBatch:
    """Give each of the `select_member_records` rows a new code, which replaces any earlier one."""
    await lock_organisation(uow, caller.org_id)
    expires_at = uow.now + ACTIVATION_CODE_LIFETIME
    codes = {row.person_id: generate_code(ACTIVATION_CODE_LENGTH) for row in rows}
    if codes:
        await cancel_activation_codes(uow, list(codes))
        records = [
            {
                "org_id": caller.org_id,
                "student_id": student_id,
                "code_hash": hash_activation_code(caller.secret_key, student_id, code),
                "issuer_id": caller.user_id,
                "issued_at": uow.now,
                "expires_at": expires_at,
            }
            for student_id, code in codes.items()
        ]
        await uow.session.execute(insert(ActivationCode), records)
    slips = [
        ActivationSlip(
            display_name=row.display_name,
            student_code=row.student_code,
            homeroom=row.Homeroom,
            roll_number=row.roll_number,
            activation_code=codes[row.person_id],
        )
        for row in rows
    ]
    school_code = await get_school_code(uow, caller.org_id)
    return ActivationSlipBatch(school_code=school_code, expires_at=expires_at, slips=slips)


async def issue_homeroom_slips(
    uow: UnitOfWork, caller: Caller, homeroom_id: UUID | None
) -> ActivationSlipBatch:
    """Cover the students without a password, in one homeroom or in all of them."""
    statement = (
        select_member_records(caller.org_id)
        .where(User.email.is_(None), User.password_hash.is_(None))
        .order_by(Enrolment.roll_number, User.sort_name)
    )
    if homeroom_id:
        await get_supervised_homeroom(uow, caller, homeroom_id)
        statement = statement.where(Enrolment.homeroom_id == homeroom_id)
    else:
        caller.require_permission(Permission.MANAGE_ALL_CLASSES)
        statement = statement.where(Enrolment.homeroom_id.is_not(None))
    rows = await uow.session.execute(statement)
    return await issue_slips(
        uow, caller, sorted(rows, key=lambda row: get_homeroom_sort_key(row.Homeroom))
    )


async def reset_school_login(
    uow: UnitOfWork, caller: Caller, student_id: UUID
) -> ActivationSlipBatch:
    """Issue a new code. The old password and sessions stop working."""
    student = await get_supervised_member(uow, caller, student_id)
    if student.email is not None:
        raise ConflictError(
            SchoolErrorCode.SCHOOL_LOGIN_REQUIRED, f"user_id={student_id} has an e-mail account"
        )
    batch = await issue_slips(uow, caller, [student])
    await uow.session.execute(update(User).where(User.id == student_id).values(password_hash=None))
    await revoke_sessions(uow, LoginSession.user_id == student_id)
    return batch
