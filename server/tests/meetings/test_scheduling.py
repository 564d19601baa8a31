from datetime import timedelta

from rabiang.sweeps import run_sweeps
from tests.support.meetings import TOMORROW, join_meeting, schedule_meeting

YESTERDAY = "2027-01-10T09:00:00+07:00"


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


async def test_edit_refreshes_an_invitees_list(teacher, student, meeting, connect_socket):
    socket = await connect_socket(student)

    await schedule_meeting(teacher, [], meeting_id=meeting["id"])

    assert (await socket.wait_for_event("meeting:listChanged"))["meetingId"] == meeting["id"]


async def test_cancelling_notifies_the_invitees(teacher, student, meeting, pushes):
    pushes.clear()

    await teacher.delete(f"/meetings/{meeting['id']}")

    assert [str(user_id) for user_id, _ in pushes] == [student.user_id]


async def test_invitee_sees_that_a_meeting_was_cancelled(teacher, student, meeting):
    await teacher.delete(f"/meetings/{meeting['id']}")

    assert (await student.get(f"/meetings/{meeting['id']}")).json()["isCancelled"]


async def test_meeting_that_took_place_is_not_cancelled(teacher, meeting, host_socket):
    (await teacher.post(f"/meetings/{meeting['id']}/end")).raise_for_status()

    assert not (await teacher.get(f"/meetings/{meeting['id']}")).json()["isCancelled"]


async def test_live_meeting_cannot_be_edited(teacher, meeting, host_socket):
    response = await schedule_meeting(teacher, [], meeting_id=meeting["id"])

    assert response.json()["code"] == "meeting_already_started"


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
