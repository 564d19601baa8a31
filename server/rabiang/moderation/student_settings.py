from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.classes.models import ClassMember, SchoolClass
from rabiang.core.curriculum import Level
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.moderation.models import StudentPolicy
from rabiang.moderation.schemas import StudentSocialSettings
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, Role
from rabiang.organisations.permissions import Permission
from rabiang.schools.models import Enrolment, Homeroom

DEFAULT_STUDENT_SETTINGS = StudentSocialSettings(
    can_primary_chat=False, can_secondary_chat=True, can_primary_post=False, can_secondary_post=True
)

HOMEROOM_LEVEL = (
    select(Homeroom.level)
    .join(Enrolment, Enrolment.homeroom_id == Homeroom.id)
    .where(Enrolment.org_id == Membership.org_id, Enrolment.student_id == Membership.user_id)
    .order_by(Enrolment.academic_year.desc())
    .limit(1)
    .scalar_subquery()
)
NEWEST_CLASS_LEVEL = (
    select(SchoolClass.level)
    .join(ClassMember, ClassMember.class_id == SchoolClass.id)
    .where(SchoolClass.org_id == Membership.org_id, ClassMember.user_id == Membership.user_id)
    .order_by(SchoolClass.created_at.desc())
    .limit(1)
    .scalar_subquery()
)
SELECT_STUDENT_LEVELS = select(func.coalesce(HOMEROOM_LEVEL, NEWEST_CLASS_LEVEL)).where(
    Membership.org_id == bindparam("org_id"),
    Membership.user_id.in_(bindparam("user_ids", expanding=True)),
    Membership.role == Role.STUDENT,
)


async def load_student_settings(uow: UnitOfWork, org_id: UUID) -> StudentSocialSettings:
    policy = await uow.session.get(StudentPolicy, org_id)
    return StudentSocialSettings.model_validate(policy) if policy else DEFAULT_STUDENT_SETTINGS


async def save_student_settings(
    uow: UnitOfWork, caller: Caller, settings: StudentSocialSettings
) -> None:
    caller.require_permission(Permission.MODERATE)
    await uow.session.execute(
        insert(StudentPolicy)
        .values(org_id=caller.org_id, **dict(settings))
        .on_conflict_do_update(index_elements=[StudentPolicy.org_id], set_=dict(settings))
    )


async def load_student_levels(
    uow: UnitOfWork, org_id: UUID, user_ids: Collection[UUID]
) -> set[Level]:
    """Return the levels of the students in `user_ids`. An unknown level counts as the youngest."""
    parameters = {"org_id": org_id, "user_ids": list(user_ids)}
    levels = await uow.session.scalars(SELECT_STUDENT_LEVELS, parameters)
    return {level or Level.P1 for level in levels}


async def can_students_chat(uow: UnitOfWork, org_id: UUID, user_ids: Collection[UUID]) -> bool:
    """Whether every student in `user_ids` may chat with other students."""
    settings = await load_student_settings(uow, org_id)
    return all(
        settings.can_primary_chat if level.is_primary else settings.can_secondary_chat
        for level in await load_student_levels(uow, org_id, user_ids)
    )


async def can_caller_post(uow: UnitOfWork, caller: Caller) -> bool:
    if caller.role is not Role.STUDENT:
        return True
    settings = await load_student_settings(uow, caller.org_id)
    (level,) = await load_student_levels(uow, caller.org_id, [caller.user_id])
    return settings.can_primary_post if level.is_primary else settings.can_secondary_post
