import pytest

from rabiang.organisations.models import Role
from tests.support.content import create_lesson


@pytest.fixture
async def editor(school):
    return await school.add_member(Role.EDITOR)


@pytest.fixture
async def lesson(editor):
    return await create_lesson(editor)
