from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.core.clock import get_local_date
from rabiang.core.errors import InvalidInputError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import OrganisationType
from rabiang.organisations.permissions import Permission
from rabiang.schools.errors import SchoolErrorCode
from rabiang.schools.models import Term
from rabiang.schools.schemas import TermDates, TermListItem, TermSummary

BUDDHIST_YEAR_OFFSET = 543


def get_calendar_term(day: date) -> tuple[int, int]:
    """Return the (academic_year, number) of `day`. From April on, term 1 is being prepared."""
    buddhist_year = day.year + BUDDHIST_YEAR_OFFSET
    if day.month <= 3:
        return buddhist_year - 1, 2
    return buddhist_year, 1 if day.month <= 10 else 2


def get_default_term_dates(academic_year: int, number: int) -> tuple[date, date]:
    year = academic_year - BUDDHIST_YEAR_OFFSET
    if number == 1:
        return date(year, 5, 16), date(year, 10, 10)
    return date(year, 11, 1), date(year + 1, 3, 31)


def select_current_academic_year(org_id: UUID | ColumnElement[UUID]) -> ScalarSelect[int]:
    """Subquery for the year of the school's current term."""
    statement = select(Term.academic_year).where(Term.org_id == org_id)
    return statement.order_by(Term.academic_year.desc()).limit(1).correlate(None).scalar_subquery()


async def get_current_term(uow: UnitOfWork, caller: Caller) -> Term:
    """Return the school's latest term. A school with none gets the calendar's."""
    statement = (
        select(Term)
        .where(Term.org_id == caller.org_id)
        .order_by(Term.academic_year.desc(), Term.number.desc())
        .limit(1)
    )
    if term := await uow.session.scalar(statement):
        return term
    academic_year, number = get_calendar_term(get_local_date(uow.now, caller.time_zone))
    starts_on, ends_on = get_default_term_dates(academic_year, number)
    await uow.session.execute(
        insert(Term)
        .values(
            org_id=caller.org_id,
            academic_year=academic_year,
            number=number,
            starts_on=starts_on,
            ends_on=ends_on,
        )
        .on_conflict_do_nothing()
    )
    return (await uow.session.scalars(statement)).one()


async def list_terms(uow: UnitOfWork, caller: Caller) -> list[TermListItem]:
    """Return the school's terms, newest first. A workplace has none."""
    if caller.org_type is not OrganisationType.SCHOOL:
        return []
    statement = (
        select(Term)
        .where(Term.org_id == caller.org_id)
        .order_by(Term.academic_year.desc(), Term.number.desc())
    )
    terms = (await uow.session.scalars(statement)).all() or [await get_current_term(uow, caller)]
    return [
        TermListItem(**dict(TermSummary.model_validate(term)), is_current=term is terms[0])
        for term in terms
    ]


async def update_term_dates(
    uow: UnitOfWork, caller: Caller, term_id: UUID, dates: TermDates
) -> None:
    caller.require_permission(Permission.MANAGE_ALL_CLASSES)
    term = await uow.session.get(Term, term_id)
    if term is None or term.org_id != caller.org_id:
        raise NotFoundError(f"term_id={term_id} not found")
    year = term.academic_year - BUDDHIST_YEAR_OFFSET
    if not date(year, 1, 1) <= dates.starts_on < dates.ends_on <= date(year + 1, 12, 31):
        raise InvalidInputError(
            SchoolErrorCode.TERM_DATES_INVALID,
            f"starts_on={dates.starts_on} must precede ends_on={dates.ends_on}, "
            f"both in {year}..{year + 1}",
            field="endsOn",
        )
    if dates.ends_on != term.ends_on:
        term.end_reminded_at = None
    term.starts_on, term.ends_on = dates.starts_on, dates.ends_on
