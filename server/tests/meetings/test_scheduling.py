import hmac
from base64 import b64encode
from datetime import timedelta
from uuid import uuid4

from pydantic import SecretStr

from rabiang.meetings.turn import issue_ice_servers
from rabiang.organisations.models import Role
from rabiang.sweeps import run_sweeps
from tests.support.meetings import join_meeting, schedule_meeting

YESTERDAY = "2027-01-10T09:00:00+07:00"
TOMORROW = "2027-01-12T09:00:00+07:00"


async def test_student_who_joins_the_class_during_a_lesson_finds_it_listed(
    school, teacher, school_class
):
    await teacher.post(f"/classes/{school_class['id']}/live-lesson")
    newcomer = await school.add_member("student")

    await teacher.post(
        f"/classes/{school_class['id']}/students", json={"userIds": [newcomer.user_id]}
    )

    assert [each["kind"] for each in (await newcomer.get("/meetings")).json()["items"]] == [
        "lesson"
    ]


async def test_repeated_save_makes_one_meeting(teacher, student, meeting):
    await schedule_meeting(teacher, [student], meeting_id=meeting["id"])

    assert len((await student.get("/meetings")).json()["items"]) == 1


async def test_admin_of_another_school_cannot_overwrite_a_meeting(outsider, meeting):
    assert (await schedule_meeting(outsider, [], meeting_id=meeting["id"])).status_code == 404


async def test_start_in_the_past_is_refused(teacher):
    refusal = (await schedule_meeting(teacher, [], YESTERDAY)).json()

    assert (refusal["code"], refusal["field"]) == ("meeting_start_passed", "startAt")


async def test_meeting_cannot_be_moved_into_the_past(teacher, meeting):
    response = await schedule_meeting(teacher, [], YESTERDAY, meeting["id"])

    assert response.json()["code"] == "meeting_start_passed"


async def test_overdue_meeting_can_be_edited_with_its_start_unchanged(teacher, meeting, clock):
    clock.advance(timedelta(hours=2))

    assert (await schedule_meeting(teacher, [], meeting_id=meeting["id"])).status_code == 200


async def test_invitation_names_the_local_start_time(teacher, student):
    await schedule_meeting(teacher, [student], "2027-01-12T02:00:00Z")

    [notification] = (await student.get("/notifications")).json()["items"]

    assert notification["body"] == "Review · 12/1 09:00"


async def test_uninviting_hides_the_meeting(teacher, student, meeting):
    await schedule_meeting(teacher, [], meeting_id=meeting["id"])

    assert (await student.get(f"/meetings/{meeting['id']}")).status_code == 404


async def test_guest_cannot_open_the_room_a_day_early(teacher, student, connect_socket):
    meeting = (await schedule_meeting(teacher, [student], TOMORROW)).json()

    reply = await join_meeting(await connect_socket(student), meeting["id"])

    assert reply["error"]["code"] == "meeting_not_started"


async def test_each_participant_gets_one_reminder(runtime, meeting, pushes):
    pushes.clear()

    await run_sweeps(runtime)
    await run_sweeps(runtime)

    assert len(pushes) == 2


async def test_list_uses_two_statements(teacher, student, meeting, record_statements):
    await schedule_meeting(teacher, [student], TOMORROW)

    with record_statements() as statements:
        await student.get("/meetings")

    assert len(statements) == 2


async def test_starting_a_lesson_twice_opens_one_room(teacher, school_class):
    url = f"/classes/{school_class['id']}/live-lesson"

    first, second = [(await teacher.post(url)).json() for _ in range(2)]

    assert first == second


async def test_student_of_another_class_cannot_see_the_lesson(school, teacher, school_class):
    lesson = (await teacher.post(f"/classes/{school_class['id']}/live-lesson")).json()
    other_student = await school.add_member(Role.STUDENT)

    assert (await other_student.get(f"/meetings/{lesson['meetingId']}")).status_code == 404


async def test_lesson_attendance_lists_who_joined(teacher, student, school_class, connect_socket):
    url = f"/classes/{school_class['id']}/live-lesson"
    await join_meeting(await connect_socket(student), (await teacher.post(url)).json()["meetingId"])

    attendance = await teacher.get(f"{url}-attendance", params={"day": "2027-01-11"})

    assert attendance.json() == {"studentIds": [student.user_id]}


async def test_turn_credential_is_the_hmac_of_the_username(runtime, clock):
    overrides = {"turn_urls": ["turn:turn.example.com"], "turn_secret": SecretStr("shared")}

    [server] = issue_ice_servers(runtime.settings.model_copy(update=overrides), uuid4(), clock.time)

    assert (
        server.credential
        == b64encode(hmac.digest(b"shared", server.username.encode(), "sha1")).decode()
    )
