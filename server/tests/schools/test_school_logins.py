from datetime import timedelta

import pytest

from rabiang.organisations.models import Role
from tests.support.schools import (
    activate_login,
    build_activation,
    create_activation,
    create_school_login,
    place_student,
    read_json,
    save_homeroom,
)

ACTIVATION_URL = "/auth/school-activation"


@pytest.fixture
async def activation(admin):
    return await create_activation(admin)


async def test_slip_sets_a_password_that_signs_in(anonymous, activation):
    await anonymous.post(ACTIVATION_URL, json=activation)

    assert (await anonymous.post("/auth/school-login", json=activation)).status_code == 200


async def test_codes_accept_thai_digits_lower_case_and_hyphens(anonymous, activation):
    code = activation["activationCode"].lower()
    typed = {"studentCode": "๐๔๒๐๑ ", "activationCode": f"{code[:4]}-{code[4:]}"}

    assert (await anonymous.post(ACTIVATION_URL, json=activation | typed)).status_code == 200


async def test_login_that_is_not_activated_cannot_sign_in(anonymous, activation):
    assert (await anonymous.post("/auth/school-login", json=activation)).status_code == 401


async def test_code_works_once(anonymous, activation):
    await anonymous.post(ACTIVATION_URL, json=activation)

    response = await anonymous.post(ACTIVATION_URL, json=activation)

    assert response.json()["code"] == "activation_code_invalid"


async def test_code_expires_after_30_days(anonymous, activation, clock):
    clock.advance(timedelta(days=30))

    assert (await anonymous.post(ACTIVATION_URL, json=activation)).status_code == 409


async def test_reprinting_replaces_the_earlier_code(anonymous, admin, activation):
    await admin.post("/activation-slips", json={"homeroomId": None})

    assert (await anonymous.post(ACTIVATION_URL, json=activation)).status_code == 409


async def test_guessing_is_rate_limited(anonymous, activation):
    for _ in range(10):
        await anonymous.post(ACTIVATION_URL, json=activation | {"activationCode": "AAAAAAAA"})

    assert (await anonymous.post(ACTIVATION_URL, json=activation)).status_code == 429


async def test_slips_leave_out_activated_students(app, admin):
    await create_school_login(app, admin)

    response = await admin.post("/activation-slips", json={"homeroomId": None})

    assert response.json()["slips"] == []


async def test_new_code_ends_the_students_sessions(app, admin):
    student = await create_school_login(app, admin)

    await admin.post(f"/school-logins/{student.user_id}/reset")

    assert (await student.get("/homerooms")).status_code == 401


async def test_new_code_clears_the_password(app, anonymous, admin, activation):
    student = await activate_login(app, admin, activation)

    await admin.post(f"/school-logins/{student.user_id}/reset")

    assert (await anonymous.post("/auth/school-login", json=activation)).status_code == 401


async def test_new_code_from_the_homeroom_teacher_activates(app, anonymous, admin, teacher):
    await save_homeroom(admin, teacher=teacher)
    student = await create_school_login(app, admin)

    batch = (await teacher.post(f"/school-logins/{student.user_id}/reset")).json()

    assert (await anonymous.post(ACTIVATION_URL, json=build_activation(batch))).status_code == 200


async def test_new_code_is_recorded(app, admin, teacher, clock):
    await save_homeroom(admin, teacher=teacher)
    student = await create_school_login(app, admin)
    clock.advance(timedelta(minutes=1))

    await teacher.post(f"/school-logins/{student.user_id}/reset")

    detail = await read_json(admin, f"/directory/{student.user_id}")
    assert detail["lastActivationCode"]["issuerName"] == "Teacher"


async def test_only_the_homeroom_teacher_or_an_admin_issues_codes(app, school, admin, outsider):
    homeroom_id = await save_homeroom(admin)
    student = await create_school_login(app, admin)

    for caller in (await school.add_member(Role.TEACHER), student, outsider):
        reset = await caller.post(f"/school-logins/{student.user_id}/reset")
        slips = await caller.post("/activation-slips", json={"homeroomId": homeroom_id})
        assert (reset.status_code, slips.status_code) == (404, 404)


async def test_email_account_cannot_be_taken_over_with_a_code(admin, student):
    await place_student(admin, student.user_id, await save_homeroom(admin))

    response = await admin.post(f"/school-logins/{student.user_id}/reset")

    assert response.json()["code"] == "school_login_required"


async def test_removed_student_is_signed_out(app, admin):
    student = await create_school_login(app, admin)

    await admin.delete(f"/members/{student.user_id}")

    assert (await student.root.get("/me")).status_code == 401


async def test_removed_student_cannot_sign_in(app, anonymous, admin, activation):
    student = await activate_login(app, admin, activation)

    await admin.delete(f"/members/{student.user_id}")

    assert (await anonymous.post("/auth/school-login", json=activation)).status_code == 401
