from io import BytesIO

from openpyxl import load_workbook

from rabiang.organisations.models import MembershipStatus, Role
from tests.support.work import check_in, work_shift

URL = "/check-in/attendance"
MORNING_SHIFT = ("2027-01-11T09:00:00+07:00", "2027-01-11T12:30:00+07:00")


async def list_rows_by_id(supervisor, **query):
    people = (await supervisor.get(URL, params=query)).json()["people"]
    return {row["person"]["id"]: row for row in people}


async def test_month_has_each_persons_hours_by_day(manager, member, clock):
    await work_shift(member, clock, *MORNING_SHIFT)

    rows = await list_rows_by_id(manager, period="month")

    assert rows[member.user_id]["secondsByDay"] == [0] * 10 + [12_600] + [0] * 20


async def test_report_shows_who_is_checked_in(manager, member):
    await check_in(member)

    rows = await list_rows_by_id(manager)

    assert [user_id for user_id, row in rows.items() if row["checkedInAt"]] == [member.user_id]


async def test_removed_member_stays_in_the_week_they_worked(company, manager, member, clock):
    await work_shift(member, clock, *MORNING_SHIFT)
    await company.update_membership(member, status=MembershipStatus.REMOVED)

    assert member.user_id in await list_rows_by_id(manager)
    assert member.user_id not in await list_rows_by_id(manager, day="2027-01-18")


async def test_teacher_sees_only_their_own_students(school, teacher, student, school_class):
    await school.add_member(Role.STUDENT)

    assert list(await list_rows_by_id(teacher)) == [student.user_id]


async def test_member_cannot_read_attendance(member):
    assert (await member.get(URL)).status_code == 403


async def test_week_of_another_person_is_empty_for_a_colleague(member, colleague):
    await check_in(member)

    week = (await colleague.get("/check-in/week", params={"userId": member.user_id})).json()

    assert week["sessions"] == []


async def test_statement_count_is_independent_of_the_people(company, manager, record_statements):
    for _ in range(5):
        await check_in(await company.add_member(Role.MEMBER))

    with record_statements() as statements:
        await manager.get(URL, params={"period": "month"})

    assert len(statements) == 4


async def test_export_keeps_a_formula_in_a_name_as_text(company, manager, clock):
    await work_shift(await company.add_member(Role.MEMBER, "=1+1"), clock, *MORNING_SHIFT)

    sheet = load_workbook(BytesIO((await manager.get(f"{URL}/export")).content)).active

    assert (sheet["A2"].value, sheet["A2"].data_type, sheet["B2"].value) == ("=1+1", "s", 3.5)
