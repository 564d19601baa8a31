import pytest

from rabiang.accounts.models import User
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.organisations.models import Role
from tests.support.schools import (
    PASSWORD,
    build_student,
    create_school_login,
    import_students,
    read_json,
    sign_up_member,
)


@pytest.fixture
async def member(app, company):
    return await sign_up_member(app, company)


async def delete_account(member, password=PASSWORD):
    return await member.root.post("/me/deletion", json={"currentPassword": password})


async def test_deletion_erases_credentials_and_name(runtime, member):
    await delete_account(member)

    async with open_unit_of_work(runtime) as uow:
        user = await uow.session.get(User, member.user_id)
    assert (user.email, user.password_hash, user.display_name) == (None, None, "บัญชีที่ถูกลบ")


async def test_deletion_ends_the_session(member):
    await delete_account(member)

    assert (await member.root.get("/me")).status_code == 401


async def test_deletion_needs_the_password(member):
    assert (await delete_account(member, "wrong")).json()["code"] == "current_password_wrong"


async def test_last_admin_of_a_team_must_appoint_another(company, member):
    await company.update_membership(member, role=Role.ADMIN)
    await company.add_member(Role.MEMBER)

    assert (await delete_account(member)).json()["code"] == "last_admin"


async def list_blocking_names(member):
    return (await read_json(member.root, "/me/deletion"))["blockingOrganisationNames"]


async def test_preview_names_every_organisation_that_needs_another_admin(member, outsider):
    for name in ("Beta", "Alpha"):
        response = await member.root.post("/orgs", json={"name": name, "type": "work"})
        invite_code = response.raise_for_status().json()["inviteCode"]
        await outsider.root.post("/orgs/join", json={"inviteCode": invite_code})

    assert await list_blocking_names(member) == ["Alpha", "Beta"]


async def test_preview_omits_an_organisation_without_other_members(company, member):
    await company.update_membership(member, role=Role.ADMIN)

    assert await list_blocking_names(member) == []


async def test_preview_omits_an_organisation_with_another_admin(company, member):
    await company.update_membership(member, role=Role.ADMIN)
    await company.add_member(Role.ADMIN)

    assert await list_blocking_names(member) == []


async def test_deleting_the_only_member_invalidates_the_invite_code(company, member, outsider):
    await company.update_membership(member, role=Role.ADMIN)

    await delete_account(member)

    response = await outsider.root.post("/orgs/join", json={"inviteCode": company.invite_code})
    assert response.json()["code"] == "invite_code_invalid"


async def test_school_login_cannot_delete_itself(app, admin):
    student = await create_school_login(app, admin)

    assert (await delete_account(student)).json()["code"] == "school_login_restricted"


async def test_school_deletes_a_login_and_its_student_id(app, admin):
    student = await create_school_login(app, admin)

    await admin.delete(f"/school-logins/{student.user_id}")

    assert (await import_students(admin, build_student()))["createdCount"] == 1


async def test_school_cannot_delete_an_email_account(admin, student):
    response = await admin.delete(f"/school-logins/{student.user_id}")

    assert response.json()["code"] == "school_login_required"


async def test_another_school_cannot_delete_a_login(app, admin, outsider):
    student = await create_school_login(app, admin)

    assert (await outsider.delete(f"/school-logins/{student.user_id}")).status_code == 404
