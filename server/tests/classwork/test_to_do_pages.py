import pytest

from tests.support.assignments import create_assignment, extend_due_time, submit_work
from tests.support.classes import create_class


@pytest.fixture
async def assignments(teacher, student, school_class):
    """Titled by their due day, in two classes. The first is extended past the others."""
    classes = [school_class, await create_class(teacher, [student])]
    assignments = [
        await create_assignment(
            teacher, classes[day % 2], title=str(day), dueAt=f"2027-01-{day}T12:00:00+07:00"
        )
        for day in range(10, 17)
    ]
    await extend_due_time(teacher, assignments[0], student, "2027-01-25T12:00:00+07:00")
    return assignments


async def list_due_days(student, **params):
    """Read the to-do list in pages of one."""
    days, params = [], {**params, "limit": 1}
    while params.get("cursor", True):
        page = (await student.get("/to-do", params=params)).raise_for_status().json()
        days += [int(item["title"]) for item in page["items"]]
        params["cursor"] = page["nextCursor"]
    return days


async def test_extended_work_is_sorted_by_its_new_due_time(student, assignments):
    assert await list_due_days(student) == [11, 12, 13, 14, 15, 16, 10]


async def test_open_work_is_listed_when_earlier_work_is_done(student, assignments):
    for assignment in assignments[:5]:
        await submit_work(student, assignment)

    assert await list_due_days(student) == [15, 16]


async def test_done_work_has_the_latest_first(student, assignments):
    for assignment in assignments[:4]:
        await submit_work(student, assignment)

    assert await list_due_days(student, sections="done") == [10, 13, 12, 11]


@pytest.mark.parametrize(
    ("section", "expected_days"),
    [("missing", []), ("today", [11]), ("thisWeek", [12, 13, 14, 15, 16]), ("later", [10])],
)
async def test_section_filter(student, assignments, section, expected_days):
    assert await list_due_days(student, sections=section) == expected_days


@pytest.mark.parametrize("section", ["later", "done"])
async def test_pages_keep_all_work_with_the_same_due_time(teacher, student, school_class, section):
    for day in range(3):
        assignment = await create_assignment(
            teacher, school_class, title=str(day), dueAt="2027-01-19T00:00:00+07:00"
        )
        if section == "done":
            await submit_work(student, assignment)

    assert sorted(await list_due_days(student, sections=section)) == [0, 1, 2]


async def test_sections_that_are_not_adjacent(student, assignments):
    assert await list_due_days(student, sections=["today", "later"]) == [11, 10]
