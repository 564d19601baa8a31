import pytest

from rabiang.organisations.models import Role
from tests.support.assignments import create_assignment, update_assignment
from tests.support.classes import create_class


@pytest.fixture
async def other_class(teacher):
    return await create_class(teacher, name="Other")


@pytest.fixture
async def original(teacher, school_class, other_class):
    return await create_assignment(teacher, school_class, otherClassIds=[other_class["id"]])


async def get_copy(teacher, other_class):
    [copy] = (await teacher.get(f"/classes/{other_class['id']}/classwork")).json()["items"]
    return copy


async def test_assignment_names_the_classes_of_its_copies(original):
    assert [copy["className"] for copy in original["copies"]] == ["Other"]


async def test_edit_reaches_the_chosen_copies(teacher, original, other_class):
    await update_assignment(teacher, original, title="New", otherClassIds=[other_class["id"]])

    assert (await get_copy(teacher, other_class))["title"] == "New"


async def test_edit_leaves_a_copy_that_is_not_chosen(teacher, original, other_class):
    await update_assignment(teacher, original, title="New")

    assert (await get_copy(teacher, other_class))["title"] == original["title"]


async def test_copy_keeps_its_own_due_time(teacher, original, other_class):
    copy = await get_copy(teacher, other_class)
    await update_assignment(teacher, copy, dueAt="2027-02-01T00:00:00Z")

    await update_assignment(teacher, original, title="New", otherClassIds=[other_class["id"]])

    assert (await get_copy(teacher, other_class))["dueAt"] == "2027-02-01T00:00:00Z"


async def test_co_teacher_of_one_class_sees_no_copy(school, teacher, school_class, original):
    co_teacher = await school.add_member(Role.TEACHER)
    url = f"/classes/{school_class['id']}/teachers"
    await teacher.post(url, json={"userIds": [co_teacher.user_id]})

    assert (await co_teacher.get(f"/assignments/{original['id']}")).json()["copies"] == []
