from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from rabiang.classes.models import ClassMember, ClassRole, SchoolClass
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.members import emit_membership_change
from rabiang.schools.enrolments import Placement


async def join_homeroom_classes(
    uow: UnitOfWork, org_id: UUID, arrivals: Sequence[Placement]
) -> None:
    """Add students to their new homeroom's open classes.

    They also stay in their earlier classes, which hold their scores.
    """
    if not arrivals:
        return
    classes = await uow.session.execute(
        select(SchoolClass.id, SchoolClass.homeroom_id).filter_by(org_id=org_id, archived_at=None)
    )
    class_ids_by_homeroom = defaultdict(list)
    for class_id, homeroom_id in classes:
        class_ids_by_homeroom[homeroom_id].append(class_id)
    members = [
        {"class_id": class_id, "user_id": arrival.student_id, "role": ClassRole.STUDENT}
        for arrival in arrivals
        for class_id in class_ids_by_homeroom[arrival.homeroom_id]
    ]
    if members:
        await uow.session.execute(insert(ClassMember).on_conflict_do_nothing(), members)
        emit_membership_change(uow, org_id, (arrival.student_id for arrival in arrivals))
