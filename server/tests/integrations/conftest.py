from uuid import uuid4

import pytest

from tests.support.company import colleague, manager, member, owner
from tests.support.members import create_client

__all__ = ["colleague", "manager", "member", "owner"]


@pytest.fixture
async def secret(owner):
    response = await owner.post("/api-keys", json={"id": str(uuid4()), "name": "ERP"})
    return response.json()["secret"]


@pytest.fixture
def system(app, secret):
    """The organisation's own system."""
    return create_client(app, secret)
