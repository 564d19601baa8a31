from sqlalchemy import ColumnElement, and_, func, select, update

from rabiang.classes.models import SchoolClass
from rabiang.classes.roster import emit_class_list_change
from rabiang.core.clock import get_local_date
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.meetings.lessons import end_lessons
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission
from rabiang.organisations.service import lock_organisation
from rabiang.rollover.errors import RolloverErrorCode
from rabiang.rollover.promotion import load_homerooms, plan_homerooms, promote_students
from rabiang.rollover.schemas import RolloverPreview, RolloverRequest
from rabiang.schools.models import Term
from rabiang.schools.schemas import TermSummary
from rabiang.schools.terms import get_current_term, get_default_term_dates


def build_next_term(term: Term) -> Term:
    academic_year, number = (
        (term.academic_year, 2) if term.number == 1 else (term.academic_year + 1, 1)
    )
    starts_on, ends_on = get_default_term_dates(academic_year, number)
    return Term(
        org_id=term.org_id,
        academic_year=academic_year,
        number=number,
        starts_on=starts_on,
        ends_on=ends_on,
    )


def build_open_class_filter(caller: Caller) -> ColumnElement[bool]:
    return and_(SchoolClass.org_id == caller.org_id, SchoolClass.archived_at.is_(None))


async def preview_rollover(uow: UnitOfWork, caller: Caller) -> RolloverPreview:
    caller.require_permission(Permission.MANAGE_ALL_CLASSES)
    term = await get_current_term(uow, caller)
    next_term = build_next_term(term)
    is_new_year = next_term.academic_year != term.academic_year
    class_count = await uow.session.scalar(
        select(func.count()).where(build_open_class_filter(caller))
    )
    homerooms = await load_homerooms(uow, caller.org_id, term.academic_year) if is_new_year else []
    return RolloverPreview(
        current_term=TermSummary.model_validate(term),
        next_term_label=next_term.label,
        is_new_year=is_new_year,
        has_term_ended=term.ends_on < get_local_date(uow.now, caller.time_zone),
        class_count=class_count or 0,
        homerooms=await plan_homerooms(uow, homerooms),
    )


async def start_next_term(uow: UnitOfWork, caller: Caller, request: RolloverRequest) -> TermSummary:
    caller.require_permission(Permission.MANAGE_ALL_CLASSES)
    await lock_organisation(uow, caller.org_id)
    term = await get_current_term(uow, caller)
    if term.id != request.current_term_id:
        raise ConflictError(
            RolloverErrorCode.TERM_ALREADY_CLOSED,
            f"current_term_id={request.current_term_id} is not the current term",
            params={"label": term.label},
        )
    next_term = build_next_term(term)
    if next_term.academic_year != term.academic_year:
        await promote_students(uow, caller.org_id, term.academic_year, request.outcomes)
    await emit_class_list_change(uow, caller.org_id, build_open_class_filter(caller))
    await uow.session.execute(
        update(SchoolClass).where(build_open_class_filter(caller)).values(archived_at=uow.now)
    )
    await end_lessons(uow, SchoolClass.org_id == caller.org_id)
    uow.session.add(next_term)
    await uow.session.flush()
    return TermSummary.model_validate(next_term)
