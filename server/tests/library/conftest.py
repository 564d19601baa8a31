import pytest

from rabiang.organisations.models import Role
from tests.support.library import create_category


@pytest.fixture
async def editor(school):
    return await school.add_member(Role.EDITOR)


@pytest.fixture
async def category_id(editor):
    return await create_category(editor)
