from datetime import timedelta

import pytest

from rabiang.organisations.models import Role
from tests.support.exams import create_class_exam


@pytest.fixture
async def exam_id(teacher, school_class):
    """10 questions, 30 minutes, released on finishing."""
    return await create_class_exam(teacher, school_class)


@pytest.fixture
async def closing_exam_id(teacher, school_class, clock):
    """10 questions, 30 minutes, released after it closes in one hour."""
    closes_at = clock.time + timedelta(hours=1)
    return await create_class_exam(teacher, school_class, closesAt=closes_at.isoformat())


@pytest.fixture
async def editor(school):
    return await school.add_member(Role.EDITOR)
