from dataclasses import dataclass
from functools import cache
from typing import Annotated
from uuid import UUID

from fastapi import Path
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, exists, select

from rabiang.classes.errors import ClassErrorCode
from rabiang.classes.models import ClassMember, ClassRole, SchoolClass
from rabiang.classes.parameters import CLASS_ID
from rabiang.core.errors import ConflictError, ForbiddenError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.bound_caller import AnyCaller, BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission

ClassId = Annotated[UUID, Path(alias="classId")]


@dataclass(frozen=True, slots=True)
class ClassAccess:
    """A class that the caller may see, either as its teacher (or an admin) or as its student."""

    school_class: SchoolClass
    is_teacher: bool

    def require_teacher(self) -> None:
        if not self.is_teacher:
            raise ForbiddenError(f"the caller does not teach class_id={self.school_class.id}")

    def require_student(self) -> None:
        if self.is_teacher:
            raise ForbiddenError(f"the caller is not a student of class_id={self.school_class.id}")

    def require_unarchived(self) -> None:
        if self.school_class.archived_at:
            raise ConflictError(
                ClassErrorCode.CLASS_ARCHIVED, f"class_id={self.school_class.id} is read-only"
            )


def get_required_role(caller: AnyCaller) -> ClassRole | None:
    """Return the role that `caller` needs in a class to see it, or None if they see every class.

    It must match the organisation role, so that a role change applies at once.
    """
    if caller.has_permission(Permission.MANAGE_ALL_CLASSES):
        return None
    return ClassRole.TEACHER if caller.has_permission(Permission.TEACH) else ClassRole.STUDENT


def build_role_filter(
    role: ClassRole | None,
    org_id: UUID | SQLColumnExpression[UUID] = BoundCaller.org_id,
    user_id: UUID | SQLColumnExpression[UUID] = BoundCaller.user_id,
) -> ColumnElement[bool]:
    """Condition on `SchoolClass`. By default it is bound by `get_caller_parameters`."""
    is_in_organisation = SchoolClass.org_id == org_id
    if role is None:
        return is_in_organisation
    is_member = exists().where(
        ClassMember.class_id == SchoolClass.id,
        ClassMember.user_id == user_id,
        ClassMember.role == role,
    )
    return and_(is_in_organisation, is_member.correlate(SchoolClass))


def build_visible_class_filter(caller: AnyCaller) -> ColumnElement[bool]:
    """Condition on `SchoolClass` for the classes that `caller` may see."""
    return build_role_filter(get_required_role(caller), caller.org_id, caller.user_id)


@cache
def select_visible_class(role: ClassRole | None) -> Select[SchoolClass]:
    return select(SchoolClass).where(SchoolClass.id == CLASS_ID, build_role_filter(role))


def build_class_access(caller: Caller, visible_class: SchoolClass) -> ClassAccess:
    """`visible_class` must have been selected with `build_visible_class_filter`."""
    return ClassAccess(visible_class, is_teacher=caller.has_permission(Permission.TEACH))


async def get_class_access(uow: UnitOfWork, caller: Caller, class_id: UUID) -> ClassAccess:
    school_class = await uow.session.scalar(
        select_visible_class(get_required_role(caller)),
        {**get_caller_parameters(caller), "class_id": class_id},
    )
    if school_class is None:
        raise NotFoundError(f"class_id={class_id} not found")
    return build_class_access(caller, school_class)


async def get_editable_class(uow: UnitOfWork, caller: Caller, class_id: UUID) -> SchoolClass:
    """Return a class that the caller teaches and that is not archived."""
    access = await get_class_access(uow, caller, class_id)
    access.require_teacher()
    access.require_unarchived()
    return access.school_class


async def lock_class(uow: UnitOfWork, class_id: UUID) -> None:
    """Serialise the writes that validate against the class's roster, roll calls or gradebook."""
    await uow.session.execute(
        select(SchoolClass.id).where(SchoolClass.id == class_id).with_for_update(key_share=True)
    )
