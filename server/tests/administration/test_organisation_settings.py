from uuid import UUID

from sqlalchemy import select

from rabiang.accounts.models import LoginSession
from rabiang.administration.checklist import get_setup_checklist
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.organisations.caller import load_caller
from tests.support.schools import build_student, create_activation, import_students, save_homeroom


async def load_checklist(runtime, member):
    async with open_unit_of_work(runtime) as uow:
        statement = select(LoginSession.id).filter_by(user_id=member.user_id)
        caller = await load_caller(uow, await uow.session.scalar(statement), UUID(member.org_id))
        return await get_setup_checklist(uow, caller)


async def test_name_and_time_zone_are_saved(admin):
    body = {"name": "ริมน้ำ", "timeZone": "Asia/Tokyo"}

    await admin.root.put(f"/orgs/{admin.org_id}", json=body)

    [organisation] = (await admin.root.get("/orgs")).json()
    assert (organisation["name"], organisation["timeZone"]) == ("ริมน้ำ", "Asia/Tokyo")


async def test_unknown_time_zone_is_refused_at_its_field(admin):
    response = await admin.root.put(f"/orgs/{admin.org_id}", json={"name": "A", "timeZone": "Mars"})

    assert (response.status_code, response.json()["field"]) == (422, "timeZone")


async def test_rotation_ends_the_old_invite_code(school, admin, outsider):
    new_code = (await admin.post("/invite-code")).json()["inviteCode"]

    responses = [
        await outsider.root.post("/orgs/join", json={"inviteCode": code})
        for code in (school.invite_code, new_code)
    ]

    assert [response.status_code for response in responses] == [409, 200]


async def test_teacher_cannot_rotate_the_invite_code(teacher):
    assert (await teacher.post("/invite-code")).status_code == 403


async def test_checklist_follows_the_setup(runtime, admin):
    await import_students(admin, build_student())

    checklist = await load_checklist(runtime, admin)

    assert [step.kind for step in checklist.steps if step.is_done] == ["importRoster"]


async def test_complete_checklist_is_hidden(runtime, admin, teacher):
    await save_homeroom(admin, teacher=teacher)
    await create_activation(admin)

    assert await load_checklist(runtime, admin) is None


async def test_dismissed_checklist_is_hidden(runtime, admin):
    await admin.delete("/setup-checklist")

    assert await load_checklist(runtime, admin) is None
