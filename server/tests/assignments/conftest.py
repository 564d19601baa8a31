import pytest

from tests.support.assignments import create_assignment


@pytest.fixture
async def assignment(teacher, school_class):
    return await create_assignment(teacher, school_class, dueAt="2027-01-12T23:59:00+07:00")
