"""A class's students in pages. Their numbers are sorted, and only a page's users are read."""

from uuid import UUID

from sqlalchemy import literal_column, select, true, tuple_

from rabiang.accounts.models import User
from rabiang.classes.access import get_class_access
from rabiang.classes.attendance import PeriodCounts, count_attended_periods
from rabiang.classes.models import ClassMember, ClassRole
from rabiang.classes.paging import bind_first_boundary, build_boundary
from rabiang.classes.parameters import CLASS_ID, ORG_ID, TERM_ID, get_class_parameters
from rabiang.classes.roster import (
    NUMBER_ORDER,
    ROOM_ORDER,
    SELECT_TEACHERS,
    build_class_student,
    join_enrolments,
)
from rabiang.classes.schemas import ClassRoster, ClassRosterStudent
from rabiang.core.pagination import PagedStatement, PageQuery
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.schools.models import Enrolment

NUMBER_KEY = (ROOM_ORDER.label("room_order"), NUMBER_ORDER.label("number_order"))
MEMBERS = (
    select(ClassMember.user_id, Enrolment.roll_number, *NUMBER_KEY)
    .select_from(ClassMember)
    .where(ClassMember.class_id == CLASS_ID, ClassMember.role == ClassRole.STUDENT)
)
SORTED_MEMBERS = (
    join_enrolments(MEMBERS, ClassMember.user_id, ORG_ID, TERM_ID)
    .where(tuple_(*NUMBER_KEY) >= build_boundary(*NUMBER_KEY))
    .order_by(*NUMBER_KEY)
    .subquery("sorted_members")
)
# LIMIT keeps this a lookup for each member, which stops once the page is full.
ACTIVE_USER = (
    select(*PERSON_COLUMNS, User.sort_name)
    .join(Membership, Membership.user_id == User.id)
    .where(
        User.id == SORTED_MEMBERS.c.user_id,
        Membership.org_id == ORG_ID,
        Membership.status == MembershipStatus.ACTIVE,
    )
    .limit(literal_column("1"))
    .lateral("active_user")
)
# The rows of `select_roll`. It is bound by `get_class_parameters` and `FIRST_ROLL_BOUNDARY`.
SELECT_PAGED_ROLL = select(
    *(ACTIVE_USER.c[column.key] for column in PERSON_COLUMNS), SORTED_MEMBERS.c.roll_number
).join_from(SORTED_MEMBERS, ACTIVE_USER, true())
PAGED_ROLL_ORDER = (
    SORTED_MEMBERS.c.room_order,
    SORTED_MEMBERS.c.number_order,
    ACTIVE_USER.c.sort_name,
    ACTIVE_USER.c.person_id,
)
FIRST_ROLL_BOUNDARY = bind_first_boundary(0, 0)
ROLL_PAGES = PagedStatement(SELECT_PAGED_ROLL, PAGED_ROLL_ORDER)


async def get_roster(
    uow: UnitOfWork, caller: Caller, class_id: UUID, query: PageQuery
) -> ClassRoster:
    access = await get_class_access(uow, caller, class_id)
    parameters = get_class_parameters(access.school_class)
    teacher_rows = await uow.session.execute(SELECT_TEACHERS, parameters)
    rows, next_cursor = await ROLL_PAGES.fetch_page(
        uow.session, query, **parameters, **FIRST_ROLL_BOUNDARY
    )
    shown_ids = [row.person_id for row in rows] if access.is_teacher else [caller.user_id]
    period_counts = await count_attended_periods(uow, [class_id], shown_ids)
    attendance = {key: period_counts.get((class_id, key), PeriodCounts()) for key in shown_ids}
    return ClassRoster(
        teachers=[build_person(caller, row) for row in teacher_rows],
        items=[
            ClassRosterStudent(
                **vars(build_class_student(caller, row)), attendance=attendance.get(row.person_id)
            )
            for row in rows
        ],
        next_cursor=next_cursor,
    )
