import pytest

from rabiang.organisations.models import Role
from tests.support.classes import create_class
from tests.support.gradebook import GradebookClient, insert_homeroom


@pytest.fixture
def gradebook(teacher, school_class):
    return GradebookClient(teacher, school_class)


@pytest.fixture
async def room_students(runtime, school, teacher):
    names = ["ด.ญ.ณิชา แสงทอง", "ด.ช.กมล ใจดี", "ด.ญ.น้ำฝน แก้วใส"]
    students = [await school.add_member(Role.STUDENT, name) for name in names]
    await insert_homeroom(runtime, teacher, students)
    return students


@pytest.fixture
async def room_gradebook(teacher, room_students):
    return GradebookClient(teacher, await create_class(teacher, room_students))
