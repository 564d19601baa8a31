from uuid import UUID

from rabiang.classes.access import get_class_access
from rabiang.classes.models import SchoolClass
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller


async def get_taught_class(uow: UnitOfWork, caller: Caller, class_id: UUID) -> SchoolClass:
    """Return the class even if it is archived, because resits follow the end of term."""
    access = await get_class_access(uow, caller, class_id)
    access.require_teacher()
    return access.school_class
