import pytest

from rabiang.organisations.models import Role
from tests.support.chat import create_conversation


@pytest.fixture
async def mali(company):
    return await company.add_member(Role.MEMBER, "Mali")


@pytest.fixture
async def anan(company):
    return await company.add_member(Role.MEMBER, "Anan")


@pytest.fixture
async def dao(company):
    return await company.add_member(Role.MEMBER, "Dao")


@pytest.fixture
async def group_id(mali, anan, dao):
    return await create_conversation(mali, [anan, dao], "Launch team")


@pytest.fixture
async def mali_socket(mali, connect_socket):
    return await connect_socket(mali)
