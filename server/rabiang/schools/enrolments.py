from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.schools.models import Enrolment


@dataclass(frozen=True, slots=True)
class Placement:
    student_id: UUID
    homeroom_id: UUID
    roll_number: int | None


async def save_placements(
    uow: UnitOfWork, org_id: UUID, academic_year: int, placements: Sequence[Placement]
) -> None:
    """Enrol or move students in two statements. A null roll number becomes the room's next."""
    if not placements:
        return
    result = await uow.session.execute(
        select(Enrolment.homeroom_id, func.max(Enrolment.roll_number))
        .filter_by(org_id=org_id, academic_year=academic_year)
        .group_by(Enrolment.homeroom_id)
    )
    last_numbers: dict[UUID, int] = defaultdict(int, {row[0]: row[1] or 0 for row in result})
    for placement in placements:
        last_number = last_numbers[placement.homeroom_id]
        last_numbers[placement.homeroom_id] = max(last_number, placement.roll_number or 0)
    rows = []
    for placement in placements:
        if placement.roll_number is None:
            last_numbers[placement.homeroom_id] += 1
        rows.append(
            {
                "org_id": org_id,
                "academic_year": academic_year,
                "student_id": placement.student_id,
                "homeroom_id": placement.homeroom_id,
                "roll_number": placement.roll_number or last_numbers[placement.homeroom_id],
            }
        )
    statement = insert(Enrolment)
    upsert = statement.on_conflict_do_update(
        index_elements=[Enrolment.org_id, Enrolment.student_id, Enrolment.academic_year],
        set_={
            "homeroom_id": statement.excluded.homeroom_id,
            "roll_number": statement.excluded.roll_number,
        },
    )
    await uow.session.execute(upsert, rows)
