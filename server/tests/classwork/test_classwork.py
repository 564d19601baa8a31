from datetime import timedelta

import pytest

from rabiang.organisations.models import MembershipStatus, Role
from tests.support.assignments import create_assignment, grade_work, submit_work
from tests.support.classes import create_announcement, create_class
from tests.support.gradebook import insert_homeroom


async def list_items(member, path, **params):
    return (await member.get(path, params=params)).raise_for_status().json()["items"]


async def test_work_is_grouped_by_unit_across_pages(teacher, school_class, clock):
    for title, unit in [("1a", "One"), ("2a", "Two"), ("1b", "One")]:
        clock.time += timedelta(minutes=1)
        await create_assignment(teacher, school_class, title=title, unit=unit)
    url = f"/classes/{school_class['id']}/classwork"

    first_page = (await teacher.get(url, params={"limit": 2})).json()
    rest = await list_items(teacher, url, cursor=first_page["nextCursor"])

    assert [item["title"] for item in first_page["items"] + rest] == ["2a", "1b", "1a"]


@pytest.mark.parametrize("path", ["/classes/{id}/classwork", "/classes/{id}/stream", "/to-do"])
async def test_pages_of_one_equal_the_whole_list(teacher, student, school_class, clock, path):
    for unit in ["One", "Two", "One", "", "Three", "Two"]:
        clock.time += timedelta(minutes=1)
        await create_assignment(teacher, school_class, unit=unit)
        await create_announcement(teacher, school_class, isPinned=unit == "Two")
    url, paged_items, params = path.format(**school_class), [], {"limit": 1}

    while params.get("cursor", True):
        page = (await student.get(url, params=params)).json()
        paged_items += page["items"]
        params["cursor"] = page["nextCursor"]

    assert paged_items == await list_items(student, url)


@pytest.mark.parametrize("path", ["/classes/{id}/classwork", "/classes/{id}/stream", "/to-do"])
async def test_student_sees_no_draft(teacher, student, school_class, path):
    await create_assignment(teacher, school_class, isDraft=True)

    assert await list_items(student, path.format(**school_class)) == []


async def test_progress_leaves_out_removed_students(school, teacher):
    graded, waiting, removed, idle = [await school.add_member(Role.STUDENT) for _ in range(4)]
    school_class = await create_class(teacher, [graded, waiting, removed, idle])
    assignment = await create_assignment(teacher, school_class)
    await grade_work(teacher, assignment, graded, 8)
    await submit_work(waiting, assignment)
    await submit_work(removed, assignment)
    await school.update_membership(removed, status=MembershipStatus.REMOVED)

    [item] = await list_items(teacher, f"/classes/{school_class['id']}/classwork")

    assert item["progress"] == {
        "studentCount": 3,
        "doneCount": 1,
        "waitingCount": 1,
        "returnedCount": 0,
        "unsubmittedCount": 1,
        "averageScore": 8,
    }


async def test_student_sees_only_their_own_standing(school, teacher, student):
    classmate = await school.add_member(Role.STUDENT)
    school_class = await create_class(teacher, [student, classmate])
    await grade_work(teacher, await create_assignment(teacher, school_class), classmate, 8)
    url = f"/classes/{school_class['id']}/classwork"

    items = await list_items(classmate, url) + await list_items(student, url)

    assert [(item["standing"]["score"], item["progress"]) for item in items] == [
        (8, None),
        (None, None),
    ]


async def test_stream_has_pinned_entries_first(teacher, student, school_class, clock):
    pinned = await create_announcement(teacher, school_class, isPinned=True)
    older = await create_announcement(teacher, school_class)
    clock.time += timedelta(minutes=1)
    assignment = await create_assignment(teacher, school_class)
    url = f"/classes/{school_class['id']}/stream"

    first_page = (await student.get(url, params={"limit": 1})).json()
    entries = first_page["items"] + await list_items(student, url, cursor=first_page["nextCursor"])

    assert [entry["id"] for entry in entries] == [pinned["id"], assignment["id"], older["id"]]


@pytest.mark.parametrize(
    ("due_at", "expected_section"),
    [
        ("2027-01-11T08:59:00+07:00", "missing"),
        ("2027-01-11T09:00:00+07:00", "today"),
        ("2027-01-11T23:59:00+07:00", "today"),
        ("2027-01-12T00:00:00+07:00", "thisWeek"),
        ("2027-01-19T00:00:00+07:00", "later"),
    ],
)
async def test_to_do_section(teacher, student, school_class, due_at, expected_section):
    await create_assignment(teacher, school_class, dueAt=due_at)

    assert [item["section"] for item in await list_items(student, "/to-do")] == [expected_section]


async def test_submitted_work_moves_to_done(teacher, student, school_class):
    await submit_work(student, await create_assignment(teacher, school_class))

    assert await list_items(student, "/to-do") == []
    assert len(await list_items(student, "/to-do", sections="done")) == 1


async def test_to_do_names_the_room_of_the_class(runtime, teacher, student):
    homeroom_id = await insert_homeroom(runtime, teacher, [student], room_number=3)
    await create_assignment(teacher, await create_class(teacher, homeroomIds=[homeroom_id]))

    [item] = await list_items(student, "/to-do")

    assert (item["level"], item["roomNumber"]) == ("M2", 3)


async def test_to_do_leaves_out_other_classes(teacher, student, school_class):
    await create_assignment(teacher, await create_class(teacher))

    assert await list_items(student, "/to-do") == []


@pytest.mark.parametrize("path", ["classwork", "stream", "units", "resources", "roll-calls"])
async def test_admin_of_another_school_finds_nothing(outsider, school_class, path):
    assert (await outsider.get(f"/classes/{school_class['id']}/{path}")).status_code == 404


@pytest.mark.parametrize("role", [Role.TEACHER, Role.STUDENT, Role.EDITOR])
async def test_work_is_hidden_from_a_member_outside_the_class(school, teacher, school_class, role):
    await create_assignment(teacher, school_class)
    member = await school.add_member(role)

    assert (await member.get(f"/classes/{school_class['id']}/classwork")).status_code == 404


async def test_work_is_hidden_from_an_admin_of_another_school(outsider, teacher, school_class):
    await create_assignment(teacher, school_class)

    assert (await outsider.get(f"/classes/{school_class['id']}/classwork")).status_code == 404


async def test_class_without_work_has_an_empty_list(student, school_class):
    assert await list_items(student, f"/classes/{school_class['id']}/classwork") == []


@pytest.mark.parametrize(
    "path",
    ["/classes/{id}/classwork", "/classes/{id}/stream", "/classes/{id}/members", "/to-do"],
)
async def test_list_uses_at_most_five_statements(
    teacher, student, school_class, record_statements, path
):
    for _ in range(3):
        await submit_work(student, await create_assignment(teacher, school_class))
        file = await teacher.upload_file()
        await create_announcement(teacher, school_class, fileIds=[file["id"]])

    for member in (teacher, student):
        with record_statements() as statements:
            (await member.get(path.format(**school_class))).raise_for_status()

        assert len(statements) <= 5
