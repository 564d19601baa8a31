import pytest

from rabiang.organisations.models import MembershipStatus, Role
from tests.support.assignments import create_assignment
from tests.support.classes import create_class
from tests.support.gradebook import insert_homeroom


@pytest.fixture
async def students(runtime, school, teacher):
    """By name, in roll order: room 1, room 2, and then those with no homeroom."""
    students = {name: await school.add_member(Role.STUDENT, name) for name in "FEDCAB"}
    await insert_homeroom(runtime, teacher, [students["F"], students["E"]], room_number=1)
    await insert_homeroom(runtime, teacher, [students["D"], students["C"]], room_number=2)
    return students


@pytest.fixture(params=["roster", "tracking", "filtered tracking"])
async def list_names(request, teacher, students):
    """Read the list in pages of one."""
    school_class = await create_class(teacher, students.values())
    tracking_url = (
        f"/assignments/{(await create_assignment(teacher, school_class))['id']}/submissions"
    )
    url, filter_params = {
        "roster": (f"/classes/{school_class['id']}/members", {}),
        "tracking": (tracking_url, {}),
        "filtered tracking": (tracking_url, {"filter": "unsubmitted"}),
    }[request.param]

    async def read_pages():
        names, params = [], {**filter_params, "limit": 1}
        while params.get("cursor", True):
            page = (await teacher.get(url, params=params)).raise_for_status().json()
            names += [item.get("student", item)["displayName"] for item in page["items"]]
            params["cursor"] = page["nextCursor"]
        return "".join(names)

    return read_pages


async def test_students_are_ordered_by_room_number_and_name(list_names):
    assert await list_names() == "FEDCAB"


async def test_students_who_left_the_school_are_skipped(school, students, list_names):
    for name in "EDC":
        await school.update_membership(students[name], status=MembershipStatus.REMOVED)

    assert await list_names() == "FAB"
