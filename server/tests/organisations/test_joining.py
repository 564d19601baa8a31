from uuid import uuid4

from rabiang.organisations.models import MembershipStatus, Role


async def join_organisation(person, invite_code):
    return await person.root.post("/orgs/join", json={"inviteCode": invite_code})


async def test_creator_becomes_admin(student):
    response = await student.root.post("/orgs", json={"name": "ริมน้ำ", "type": "school"})

    assert response.json()["role"] == "admin"


async def test_repeated_create_returns_the_first_organisation(admin):
    body = {"id": str(uuid4()), "name": "ริมน้ำ", "type": "work"}

    first, second = [await admin.root.post("/orgs", json=body) for _ in range(2)]

    assert first.json() == second.json()


async def test_code_of_a_company_grants_active_membership(outsider, company):
    joined = (await join_organisation(outsider, company.invite_code)).json()

    assert (joined["role"], joined["status"]) == ("member", "active")


async def test_code_is_read_in_any_case_with_spaces(outsider, company):
    typed_code = f" {company.invite_code[:4].lower()} {company.invite_code[4:]}"

    assert (await join_organisation(outsider, typed_code)).status_code == 200


async def test_school_joiner_sees_nobody_until_approved(outsider, school):
    await join_organisation(outsider, school.invite_code)

    assert (await outsider.root.get(f"/orgs/{school.id}/members")).status_code == 403


async def test_approved_joiner_becomes_active(teacher, school):
    joiner = await school.add_member(Role.STUDENT, status=MembershipStatus.INVITED)

    await teacher.post("/joiners/decisions", json={"userIds": [joiner.user_id], "isApproved": True})

    assert (await joiner.get("/home")).status_code == 200


async def test_student_cannot_approve_joiners(student):
    body = {"userIds": [student.user_id], "isApproved": True}

    assert (await student.post("/joiners/decisions", json=body)).status_code == 403


async def test_removed_manager_returns_only_as_a_waiting_member(company):
    manager = await company.add_member(Role.MANAGER, status=MembershipStatus.REMOVED)

    joined = (await join_organisation(manager, company.invite_code)).json()

    assert (joined["role"], joined["status"]) == ("member", "invited")


async def test_student_does_not_see_the_invite_code(student):
    assert (await student.root.get("/orgs")).json()[0]["inviteCode"] is None


async def test_code_guesses_are_rate_limited(outsider, company):
    for _ in range(10):
        await join_organisation(outsider, "WRONG123")

    assert (await join_organisation(outsider, company.invite_code)).status_code == 429


async def test_cancelled_join_request_leaves_the_list(teacher, school):
    joiner = await school.add_member(Role.STUDENT, status=MembershipStatus.INVITED)

    await joiner.root.delete(f"/me/join-requests/{school.id}")

    assert (await teacher.get("/joiners")).json()["items"] == []


async def test_active_member_has_no_join_request_to_cancel(admin):
    assert (await admin.root.delete(f"/me/join-requests/{admin.org_id}")).status_code == 404
