import re
from datetime import timedelta

import pytest

from rabiang.organisations.models import Role
from tests.support.schools import create_school_login, read_json


@pytest.fixture
def invite_teacher(admin, mails):
    async def send_invitation():
        body = {"emails": ["wipa@example.com"], "role": "teacher"}
        (await admin.post("/invitations", json=body)).raise_for_status()
        return re.search(r"token=(\S+)", mails[-1].body)[1]

    return send_invitation


async def accept_token(member, token):
    return (await member.root.post("/invitations/accept", json={"token": token})).json()


async def test_link_grants_the_role_without_approval(invite_teacher, outsider):
    organisation = await accept_token(outsider, await invite_teacher())

    assert (organisation["role"], organisation["status"]) == ("teacher", "active")


async def test_link_changes_the_role_of_a_member(invite_teacher, student):
    assert (await accept_token(student, await invite_teacher()))["role"] == "teacher"


async def test_link_does_not_demote_an_admin(invite_teacher, admin):
    assert (await accept_token(admin, await invite_teacher()))["role"] == "admin"


async def test_link_works_once(invite_teacher, outsider, student):
    token = await invite_teacher()
    await accept_token(outsider, token)

    assert (await accept_token(student, token))["code"] == "invitation_invalid"


async def test_link_expires_after_14_days(invite_teacher, outsider, clock):
    token = await invite_teacher()
    clock.advance(timedelta(days=14))

    assert (await accept_token(outsider, token))["code"] == "invitation_invalid"


async def test_link_ends_with_its_senders_role(invite_teacher, school, admin):
    token = await invite_teacher()
    await (await school.add_member(Role.ADMIN)).delete(f"/members/{admin.user_id}")

    assert (await accept_token(admin, token))["code"] == "invitation_invalid"


async def test_school_login_cannot_accept(app, invite_teacher, admin):
    student = await create_school_login(app, admin)

    error = await accept_token(student, await invite_teacher())

    assert error["code"] == "school_login_restricted"


async def test_member_gets_no_mail(admin, teacher, mails):
    body = {"emails": [(await read_json(teacher.root, "/me"))["email"]], "role": "teacher"}

    response = await admin.post("/invitations", json=body)

    assert (response.json(), mails) == ({"sentCount": 0, "existingMemberCount": 1}, [])


async def test_repeated_address_gets_one_mail(admin, mails):
    body = {"emails": ["A@example.com", "a@example.com"], "role": "teacher"}

    await admin.post("/invitations", json=body)

    assert [mail.recipient for mail in mails] == ["a@example.com"]


async def test_only_its_own_organisation_cancels_an_invitation(invite_teacher, admin, outsider):
    await invite_teacher()
    url = f"/invitations/{(await read_json(admin, '/invitations'))['items'][0]['id']}"

    assert [(await caller.delete(url)).status_code for caller in (outsider, admin)] == [404, 204]
