from typing import Annotated
from uuid import UUID

from fastapi import Path
from sqlalchemy import select

from rabiang.assignments.models import Assignment
from rabiang.classes.access import ClassAccess, build_class_access, build_visible_class_filter
from rabiang.classes.models import SchoolClass
from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller

AssignmentId = Annotated[UUID, Path(alias="assignmentId")]


async def get_visible_assignment(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID
) -> tuple[Assignment, ClassAccess]:
    result = await uow.session.execute(
        select(Assignment, SchoolClass)
        .join(SchoolClass, SchoolClass.id == Assignment.class_id)
        .where(Assignment.id == assignment_id, build_visible_class_filter(caller))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"assignment_id={assignment_id} not found")
    return row.Assignment, build_class_access(caller, row.SchoolClass)
