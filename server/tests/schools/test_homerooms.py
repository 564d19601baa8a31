from uuid import uuid4

from tests.support.schools import find_entry, place_student, read_json, save_homeroom

HOMEROOM = {"level": "M2", "roomNumber": 1, "teacherId": None}


async def test_new_school_has_the_current_term(student):
    [term] = await read_json(student, "/terms")

    assert (term["label"], term["isCurrent"]) == ("2/2569", True)


async def test_term_cannot_end_before_it_starts(admin):
    [term] = await read_json(admin, "/terms")

    dates = {"startsOn": "2027-03-01", "endsOn": "2026-11-01"}
    response = await admin.put(f"/terms/{term['id']}", json=dates)

    assert (response.status_code, response.json()["field"]) == (422, "endsOn")


async def test_homerooms_are_in_school_order(admin):
    for level, room_number in [("M1", 10), ("M1", 2), ("P6", 1)]:
        await save_homeroom(admin, level, room_number)

    homerooms = await read_json(admin, "/homerooms")

    rooms = [(homeroom["level"], homeroom["roomNumber"]) for homeroom in homerooms]
    assert rooms == [("P6", 1), ("M1", 2), ("M1", 10)]


async def test_homeroom_list_uses_two_statements(admin, teacher, record_statements):
    for room_number in (1, 2):
        await save_homeroom(admin, room_number=room_number, teacher=teacher)

    with record_statements() as statements:
        await read_json(admin, "/homerooms")

    assert len(statements) == 2


async def test_room_number_is_unique_in_its_level(admin):
    await save_homeroom(admin)

    response = await admin.put(f"/homerooms/{uuid4()}", json=HOMEROOM)

    assert response.json()["code"] == "homeroom_exists"


async def test_student_cannot_be_a_homeroom_teacher(admin, student):
    body = HOMEROOM | {"teacherId": student.user_id}

    response = await admin.put(f"/homerooms/{uuid4()}", json=body)

    assert response.json()["code"] == "member_unavailable"


async def test_homeroom_lists_its_students_in_roll_order(admin, teacher):
    homeroom_id = await save_homeroom(admin, teacher=teacher)
    for student_code, roll_number in [("101", 10), ("102", 9)]:
        await place_student(
            admin, uuid4(), homeroom_id, studentCode=student_code, rollNumber=roll_number
        )

    homeroom = await read_json(teacher, f"/homerooms/{homeroom_id}")

    assert [student["studentCode"] for student in homeroom["students"]] == ["102", "101"]


async def test_homeroom_teacher_is_offered_only_slips(admin, teacher):
    homeroom_id = await save_homeroom(admin, teacher=teacher)
    await place_student(admin, uuid4(), homeroom_id)

    homeroom = await read_json(teacher, f"/homerooms/{homeroom_id}")

    assert homeroom["allowedActions"] == ["printSlips"]


async def test_empty_homeroom_offers_deletion(admin):
    homeroom = await read_json(admin, f"/homerooms/{await save_homeroom(admin)}")

    assert "delete" in homeroom["allowedActions"]


async def test_homeroom_with_students_does_not_offer_deletion(admin):
    homeroom_id = await save_homeroom(admin)
    await place_student(admin, uuid4(), homeroom_id)

    homeroom = await read_json(admin, f"/homerooms/{homeroom_id}")

    assert "delete" not in homeroom["allowedActions"]


async def test_homeroom_with_students_cannot_be_deleted(admin):
    homeroom_id = await save_homeroom(admin)
    await place_student(admin, uuid4(), homeroom_id)

    assert (await admin.delete(f"/homerooms/{homeroom_id}")).json()["code"] == "homeroom_not_empty"


async def test_homeroom_whose_students_left_can_be_deleted(admin, student):
    homeroom_id = await save_homeroom(admin)
    await place_student(admin, student.user_id, homeroom_id)
    await admin.delete(f"/members/{student.user_id}")

    await admin.delete(f"/homerooms/{homeroom_id}")

    assert await read_json(admin, "/homerooms") == []


async def test_student_id_in_use_is_refused(admin):
    homeroom_id = await save_homeroom(admin)
    await place_student(admin, uuid4(), homeroom_id)

    response = await place_student(admin, uuid4(), homeroom_id, studentCode="4201")

    assert response.json()["code"] == "student_code_taken"


async def test_student_id_of_a_removed_login_has_its_own_error(admin):
    homeroom_id, user_id = await save_homeroom(admin), uuid4()
    await place_student(admin, user_id, homeroom_id)
    await admin.delete(f"/members/{user_id}")

    response = await place_student(admin, uuid4(), homeroom_id)

    assert response.json()["code"] == "student_code_of_removed_login"


async def test_school_cannot_rename_an_email_account(admin, student):
    await place_student(admin, student.user_id, await save_homeroom(admin), displayName="Other")

    assert (await find_entry(admin, "04201"))["displayName"] == "Student"


async def test_another_school_cannot_reach_the_records(admin, student, outsider):
    homeroom_id = await save_homeroom(admin)
    [term] = await read_json(admin, "/terms")

    responses = [
        await outsider.get(f"/homerooms/{homeroom_id}"),
        await outsider.put(f"/homerooms/{homeroom_id}", json=HOMEROOM),
        await outsider.delete(f"/homerooms/{homeroom_id}"),
        await outsider.put(f"/terms/{term['id']}", json=term),
        await place_student(outsider, uuid4(), homeroom_id),
        await place_student(outsider, student.user_id, await save_homeroom(outsider)),
    ]

    assert {response.status_code for response in responses} == {404}
