from typing import ClassVar
from uuid import UUID

from rabiang.classes.models import ClassRole
from rabiang.classes.roster import select_member_ids
from rabiang.core.events import ServerEvent, get_member_room
from rabiang.core.unit_of_work import UnitOfWork


class ClassworkDeleted(ServerEvent):
    """Sent to a class's students, because a deletion sends them no notification."""

    event_name: ClassVar[str] = "classwork:deleted"

    class_id: UUID


async def emit_classwork_deletion(uow: UnitOfWork, org_id: UUID, class_id: UUID) -> None:
    student_ids = await uow.session.scalars(select_member_ids(org_id, class_id, ClassRole.STUDENT))
    rooms = [get_member_room(org_id, student_id) for student_id in student_ids]
    uow.emit_event(ClassworkDeleted(class_id=class_id), rooms)
