from datetime import date
from uuid import UUID

from sqlalchemy import Label, and_, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.accounts.models import User
from rabiang.classes.access import get_class_access, get_editable_class, lock_class
from rabiang.classes.errors import ClassErrorCode
from rabiang.classes.models import ClassRole, RollCall, RollCallMark, RollCallStatus
from rabiang.classes.parameters import CLASS_ID
from rabiang.classes.roster import build_class_student, list_member_ids, select_students
from rabiang.classes.schemas import RollCallDetail, RollCallEntry, RollCallSave, RollCallSummary
from rabiang.core.clock import get_local_date
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.pagination import Page, PagedStatement, PageQuery
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller


def select_mark_count(status: RollCallStatus) -> Label[int]:
    return (
        select(func.count())
        .where(RollCallMark.roll_call_id == RollCall.id, RollCallMark.status == status)
        .label(f"{status}_count")
    )


ROLL_CALL_PAGES = PagedStatement(
    select(RollCall.id, RollCall.held_on, *map(select_mark_count, RollCallStatus)).where(
        RollCall.class_id == CLASS_ID
    ),
    [RollCall.held_on, RollCall.created_at, RollCall.id],
    descending=True,
)


async def list_roll_calls(
    uow: UnitOfWork, caller: Caller, class_id: UUID, query: PageQuery
) -> Page[RollCallSummary]:
    (await get_class_access(uow, caller, class_id)).require_teacher()
    rows, next_cursor = await ROLL_CALL_PAGES.fetch_page(uow.session, query, class_id=class_id)
    return Page(items=list(map(RollCallSummary.model_validate, rows)), next_cursor=next_cursor)


async def get_roll_call_detail(
    uow: UnitOfWork, caller: Caller, class_id: UUID, roll_call_id: UUID
) -> RollCallDetail:
    access = await get_class_access(uow, caller, class_id)
    access.require_teacher()
    roll_call = await uow.session.get(RollCall, roll_call_id)
    if roll_call is None or roll_call.class_id != class_id:
        raise NotFoundError(f"roll_call_id={roll_call_id} not found")
    is_own_mark = and_(
        RollCallMark.roll_call_id == roll_call_id, RollCallMark.student_id == User.id
    )
    rows = await uow.session.execute(
        select_students(access.school_class)
        .add_columns(RollCallMark.status)
        .outerjoin(RollCallMark, is_own_mark)
    )
    entries = [
        RollCallEntry(student=build_class_student(caller, row), status=row.status) for row in rows
    ]
    return RollCallDetail(id=roll_call.id, held_on=roll_call.held_on, entries=entries)


async def require_free_date(uow: UnitOfWork, class_id: UUID, held_on: date) -> None:
    is_taken = exists().where(RollCall.class_id == class_id, RollCall.held_on == held_on)
    if await uow.session.scalar(select(is_taken)):
        raise ConflictError(
            ClassErrorCode.ROLL_CALL_DATE_TAKEN,
            f"held_on={held_on} has a roll call, and is_extra_period is false",
        )


async def save_roll_call(
    uow: UnitOfWork, caller: Caller, class_id: UUID, roll_call_id: UUID, request: RollCallSave
) -> None:
    """Create the roll call with everyone present, or change only the marks in `request`."""
    school_class = await get_editable_class(uow, caller, class_id)
    if request.held_on > get_local_date(uow.now, caller.time_zone):
        raise ConflictError(
            ClassErrorCode.ROLL_CALL_IN_FUTURE,
            f"held_on={request.held_on} is after today",
            field="heldOn",
        )
    student_ids = set(await list_member_ids(uow, school_class, ClassRole.STUDENT))
    statuses: dict[UUID, RollCallStatus] = {}
    await lock_class(uow, class_id)
    roll_call = await uow.session.get(RollCall, roll_call_id)
    if not request.is_extra_period and (roll_call is None or roll_call.held_on != request.held_on):
        await require_free_date(uow, class_id, request.held_on)
    if roll_call is None:
        roll_call = RollCall(id=roll_call_id, class_id=class_id, created_at=uow.now)
        uow.session.add(roll_call)
        statuses = dict.fromkeys(student_ids, RollCallStatus.PRESENT)
    elif roll_call.class_id != class_id:
        raise NotFoundError(f"roll_call_id={roll_call_id} not found")
    roll_call.held_on = request.held_on
    await uow.session.flush()
    statuses |= {
        mark.student_id: mark.status for mark in request.marks if mark.student_id in student_ids
    }
    if not statuses:
        return
    statement = insert(RollCallMark)
    await uow.session.execute(
        statement.on_conflict_do_update(
            index_elements=[RollCallMark.roll_call_id, RollCallMark.student_id],
            set_={"status": statement.excluded.status},
        ),
        [
            {"roll_call_id": roll_call_id, "student_id": student_id, "status": status}
            for student_id, status in statuses.items()
        ],
    )


async def delete_roll_call(
    uow: UnitOfWork, caller: Caller, class_id: UUID, roll_call_id: UUID
) -> None:
    await get_editable_class(uow, caller, class_id)
    await uow.session.execute(
        delete(RollCall).where(RollCall.id == roll_call_id, RollCall.class_id == class_id)
    )
