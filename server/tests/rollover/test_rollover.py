from datetime import datetime
from uuid import uuid4

import pytest

from rabiang.sweeps import run_sweeps
from tests.support.assignments import create_assignment, get_own_submission, grade_work
from tests.support.classes import create_class
from tests.support.schools import (
    build_student,
    create_school_login,
    find_entry,
    import_students,
    place_student,
    read_json,
    save_homeroom,
)


async def start_next_term(admin, outcomes=None):
    term_id = (await read_json(admin, "/rollover"))["currentTerm"]["id"]
    return await admin.post(
        "/rollover", json={"currentTermId": term_id, "outcomes": outcomes or {}}
    )


async def get_placement(admin, student_code):
    entry = await find_entry(admin, student_code)
    return entry["homeroom"]["level"], entry["homeroom"]["roomNumber"], entry["rollNumber"]


@pytest.mark.parametrize(
    ("levels", "expected"),
    [
        (["M2", "M3"], ["promote", "graduate"]),
        (["M3", "M4", "M6"], ["promote", "promote", "graduate"]),
        (["P6"], ["graduate"]),
        (["P6", "M1"], ["promote", "promote"]),
    ],
)
async def test_top_level_of_the_school_graduates_by_default(admin, levels, expected):
    students = [build_student(f"10{index}", level=level) for index, level in enumerate(levels)]
    await import_students(admin, *students)

    preview = await read_json(admin, "/rollover")

    assert [homeroom["defaultOutcome"] for homeroom in preview["homerooms"]] == expected


async def test_promoted_student_keeps_room_and_roll_number(admin):
    await import_students(admin, build_student(roomNumber=3, rollNumber=7))

    term = (await start_next_term(admin)).json()

    assert (term["label"], await get_placement(admin, "04201")) == ("1/2570", ("M3", 3, 7))


async def test_repeating_student_is_numbered_after_the_promoted_ones(admin):
    await import_students(admin, build_student(), build_student("04301", level="M1", rollNumber=9))
    repeater = await find_entry(admin, "04201")

    await start_next_term(admin, {repeater["id"]: "repeat"})

    assert await get_placement(admin, "04201") == ("M2", 1, 10)


async def test_graduate_is_signed_out(app, admin):
    graduate = await create_school_login(app, admin, level="M6")

    await start_next_term(admin)

    assert (await graduate.get("/homerooms")).status_code == 401


async def test_graduate_leaves_the_directory(admin):
    await import_students(admin, build_student(level="M6"))

    await start_next_term(admin)

    assert (await read_json(admin, "/directory", role="student"))["items"] == []


async def test_graduate_can_be_restored_to_a_homeroom(admin):
    await import_students(admin, build_student(level="M6"))
    await start_next_term(admin)
    [graduate] = (await read_json(admin, "/directory", isFormer=True))["items"]
    [homeroom] = await read_json(admin, "/homerooms")

    await place_student(admin, graduate["id"], homeroom["id"], isReturning=True)

    assert await get_placement(admin, "04201") == ("M6", 1, 1)


async def test_m6_cannot_be_promoted(admin):
    await import_students(admin, build_student(level="M6"))

    response = await start_next_term(admin, {(await find_entry(admin, "04201"))["id"]: "promote"})

    assert response.json()["code"] == "no_next_level"


async def test_homeroom_keeps_its_teacher(admin, teacher):
    await save_homeroom(admin, teacher=teacher)

    await start_next_term(admin)

    [homeroom] = await read_json(admin, "/homerooms")
    assert homeroom["teacher"]["id"] == teacher.user_id


async def test_class_of_the_ended_term_is_archived(admin, student, school_class):
    await start_next_term(admin)

    assert (await read_json(student, f"/classes/{school_class['id']}"))["isArchived"] is True


async def test_another_school_is_untouched(admin, outsider, teacher, student, school_class):
    await start_next_term(outsider, {student.user_id: "graduate"})

    assert (await read_json(admin, "/rollover"))["classCount"] == 1
    assert (await student.get("/terms")).status_code == 200


async def test_second_term_keeps_the_homerooms(admin):
    await start_next_term(admin)
    await import_students(admin, build_student())

    term = (await start_next_term(admin)).json()

    assert (term["label"], await get_placement(admin, "04201")) == ("2/2570", ("M2", 1, 1))


async def test_repeated_request_does_not_close_a_second_term(admin):
    body = {"currentTermId": (await read_json(admin, "/terms"))[0]["id"]}
    await admin.post("/rollover", json=body)

    assert (await admin.post("/rollover", json=body)).json()["code"] == "term_already_closed"


async def test_teacher_cannot_start_a_term(teacher):
    response = await teacher.post("/rollover", json={"currentTermId": str(uuid4())})

    assert response.status_code == 403


async def test_moved_student_keeps_their_scores(admin, teacher, student):
    homeroom_id = await save_homeroom(admin)
    await place_student(admin, student.user_id, homeroom_id)
    school_class = await create_class(teacher, homeroomIds=[homeroom_id])
    assignment = await create_assignment(teacher, school_class)
    await grade_work(teacher, assignment, student, 8)

    move = await place_student(admin, student.user_id, await save_homeroom(admin, room_number=2))

    move.raise_for_status()
    assert (await get_own_submission(student, assignment))["score"] == 8


@pytest.mark.parametrize(("joins_classes", "expected_status_code"), [(True, 200), (False, 404)])
async def test_moved_student_joins_the_new_classes_on_request(
    admin, teacher, student, joins_classes, expected_status_code
):
    await place_student(admin, student.user_id, await save_homeroom(admin))
    new_homeroom_id = await save_homeroom(admin, room_number=2)
    new_class = await create_class(teacher, homeroomIds=[new_homeroom_id])

    await place_student(admin, student.user_id, new_homeroom_id, joinsClasses=joins_classes)

    assert (await student.get(f"/classes/{new_class['id']}")).status_code == expected_status_code


async def test_admin_is_not_reminded_on_the_last_day_of_term(runtime, admin, clock, pushes):
    await admin.get("/terms")
    clock.time = datetime.fromisoformat("2027-03-31T23:59:00+07:00")

    await run_sweeps(runtime)

    assert pushes == []


async def test_admin_is_reminded_once_after_the_last_day_of_term(runtime, admin, clock, pushes):
    await admin.get("/terms")
    clock.time = datetime.fromisoformat("2027-04-01T00:00:00+07:00")

    await run_sweeps(runtime)
    await run_sweeps(runtime)

    assert [payload.path for _, payload in pushes] == ["rollover"]
