from tests.support.schools import (
    build_student,
    create_activation,
    import_students,
    read_json,
    save_homeroom,
)


async def load_checklist(member):
    return (await read_json(member, "/home"))["setupChecklist"]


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


async def test_checklist_follows_the_setup(admin):
    await import_students(admin, build_student())

    checklist = await load_checklist(admin)

    assert [step["kind"] for step in checklist["steps"] if step["isDone"]] == ["importRoster"]


async def test_complete_checklist_is_hidden(admin, teacher):
    await save_homeroom(admin, teacher=teacher)
    await create_activation(admin)

    assert await load_checklist(admin) is None


async def test_dismissed_checklist_is_hidden(admin):
    await admin.delete("/setup-checklist")

    assert await load_checklist(admin) is None
