"""Fixtures for the people of `company`. A conftest.py imports them."""

import pytest

from rabiang.organisations.models import Role


@pytest.fixture
async def owner(company):
    return await company.add_member(Role.ADMIN)


@pytest.fixture
async def manager(company):
    return await company.add_member(Role.MANAGER)


@pytest.fixture
async def member(company):
    return await company.add_member(Role.MEMBER)


@pytest.fixture
async def colleague(company):
    return await company.add_member(Role.MEMBER, "Colleague")
