import pytest

from rabiang.organisations.models import Role
from tests.support.assignments import create_assignment


@pytest.fixture
async def assignment(teacher, school_class):
    return await create_assignment(teacher, school_class, dueAt="2027-01-12T23:59:00+07:00")


@pytest.fixture
async def classmate(school, teacher, school_class):
    classmate = await school.add_member(Role.STUDENT, "Classmate")
    url = f"/classes/{school_class['id']}/students"
    await teacher.post(url, json={"userIds": [classmate.user_id]})
    return classmate
