from datetime import timedelta

from sqlalchemy import func, select, update

from rabiang.adapters.media import FeedKind
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.meetings.connection import find_connection
from rabiang.meetings.models import Participant
from rabiang.organisations.models import Role
from rabiang.sweeps import run_sweeps
from tests.support.meetings import (
    TOMORROW,
    get_status,
    join_meeting,
    publish_feed,
    schedule_meeting,
)


async def age_heartbeats(runtime, seconds):
    async with open_unit_of_work(runtime) as uow:
        await uow.session.execute(
            update(Participant)
            .where(Participant.last_seen_at.is_not(None))
            .values(last_seen_at=func.now() - timedelta(seconds=seconds))
        )


async def list_screen_feed_ids(runtime):
    async with open_unit_of_work(runtime) as uow:
        return list(filter(None, await uow.session.scalars(select(Participant.screen_feed_id))))


async def test_room_has_no_time_limit(runtime, clock, teacher, meeting, host_socket):
    clock.advance(timedelta(days=2))

    await run_sweeps(runtime)

    assert await get_status(teacher, meeting["id"]) == "live"


async def test_last_person_to_leave_ends_the_meeting(teacher, meeting, host_socket):
    await host_socket.call("meeting:leave", {"meetingId": meeting["id"]})

    assert await get_status(teacher, meeting["id"]) == "ended"


async def test_guest_who_leaves_before_the_host_arrives_does_not_end_it(
    teacher, meeting, guest_socket
):
    await guest_socket.call("meeting:leave", {"meetingId": meeting["id"]})

    assert await get_status(teacher, meeting["id"]) == "scheduled"


async def test_host_who_tries_the_room_a_day_early_leaves_it_scheduled(
    teacher, student, connect_socket
):
    meeting_id = (await schedule_meeting(teacher, [student], TOMORROW)).json()["id"]
    socket = await connect_socket(teacher)
    await join_meeting(socket, meeting_id)

    await socket.call("meeting:leave", {"meetingId": meeting_id})

    assert await get_status(teacher, meeting_id) == "scheduled"


async def test_meeting_that_is_held_a_day_early_ends(teacher, student, connect_socket):
    meeting_id = (await schedule_meeting(teacher, [student], TOMORROW)).json()["id"]
    sockets = [await connect_socket(member) for member in (teacher, student)]
    for socket in sockets:
        await join_meeting(socket, meeting_id)

    for socket in sockets:
        await socket.call("meeting:leave", {"meetingId": meeting_id})

    assert await get_status(teacher, meeting_id) == "ended"


async def test_dropped_participant_has_30_seconds_to_return(runtime, teacher, meeting, host_socket):
    await host_socket.disconnect()
    await age_heartbeats(runtime, 25)

    await run_sweeps(runtime)

    assert await get_status(teacher, meeting["id"]) == "live"


async def test_room_ends_once_its_heartbeats_stop(runtime, teacher, meeting, host_socket):
    await host_socket.disconnect()
    await age_heartbeats(runtime, 40)

    await run_sweeps(runtime)

    assert await get_status(teacher, meeting["id"]) == "ended"


async def test_rejoining_keeps_one_participant(teacher, meeting, host_socket, connect_socket):
    reply = await join_meeting(await connect_socket(teacher), meeting["id"])

    assert len(reply["data"]["state"]["participants"]) == 1


async def test_uninvited_member_cannot_join(school, meeting, connect_socket):
    socket = await connect_socket(await school.add_member(Role.ADMIN))

    assert (await join_meeting(socket, meeting["id"]))["status"] == 404


async def test_subscribing_needs_a_join(student, meeting, connect_socket):
    reply = await (await connect_socket(student)).call(
        "meeting:subscribe", {"tracks": [], "layer": 0}
    )

    assert reply["error"]["code"] == "meeting_not_joined"


async def test_join_names_an_unavailable_media_server(
    media_server, teacher, meeting, connect_socket
):
    media_server.is_available = False

    reply = await join_meeting(await connect_socket(teacher), meeting["id"])

    assert reply["error"]["code"] == "media_unavailable"


async def test_guest_cannot_share_a_screen(meeting, guest_socket):
    reply = await publish_feed(guest_socket, meeting["id"], "screen")

    assert reply["error"]["code"] == "presenter_required"


async def test_presenter_can_share_a_screen(teacher, student, meeting, guest_socket):
    await teacher.patch(
        f"/meetings/{meeting['id']}/participants/{student.user_id}", json={"isPresenter": True}
    )

    assert await publish_feed(guest_socket, meeting["id"], "screen") == {"data": {"sdp": "answer"}}


async def test_taking_back_presenter_ends_the_share(
    media_server, teacher, student, meeting, guest_socket
):
    url = f"/meetings/{meeting['id']}/participants/{student.user_id}"
    await teacher.patch(url, json={"isPresenter": True})
    await publish_feed(guest_socket, meeting["id"], "screen")

    await teacher.patch(url, json={"isPresenter": False})

    assert media_server.calls == ["remove_feed"]


async def test_share_ends_when_its_connection_closes(runtime, meeting, host_socket):
    await publish_feed(host_socket, meeting["id"], "screen")
    [feed_id] = await list_screen_feed_ids(runtime)
    connection = await find_connection(runtime, host_socket.get_sid())

    await connection.handle_screen_ended(feed_id)

    assert await list_screen_feed_ids(runtime) == []


async def test_two_shares_that_connect_at_once_leave_the_later(
    runtime, teacher, student, meeting, host_socket, guest_socket
):
    await teacher.patch(
        f"/meetings/{meeting['id']}/participants/{student.user_id}", json={"isPresenter": True}
    )
    await publish_feed(host_socket, meeting["id"], "screen")
    guest_connection = await find_connection(runtime, guest_socket.get_sid())

    await guest_connection.handle_published(FeedKind.SCREEN, "later")

    assert await list_screen_feed_ids(runtime) == ["later"]


async def test_mute_everyone_spares_the_host(
    runtime, teacher, student, meeting, host_socket, guest_socket
):
    await teacher.post(f"/meetings/{meeting['id']}/mute", json={})

    async with open_unit_of_work(runtime) as uow:
        muted_ids = await uow.session.scalars(
            select(Participant.user_id).where(Participant.is_muted)
        )
    assert [str(user_id) for user_id in muted_ids] == [student.user_id]


async def test_muting_a_guest_mutes_their_feed_on_the_media_server(
    media_server, teacher, student, meeting, host_socket, guest_socket
):
    await teacher.post(f"/meetings/{meeting['id']}/mute", json={"userId": student.user_id})

    assert media_server.calls == ["mute_feed"]


async def test_full_room_refuses_a_join(monkeypatch, student, meeting, host_socket, connect_socket):
    monkeypatch.setattr("rabiang.meetings.socket_handlers.MAX_PRESENT_COUNT", 1)

    reply = await join_meeting(await connect_socket(student), meeting["id"])

    assert reply["error"]["code"] == "meeting_full"


async def test_removal_destroys_the_media_session(
    media_server, teacher, student, meeting, host_socket, guest_socket
):
    await teacher.delete(f"/meetings/{meeting['id']}/participants/{student.user_id}")

    assert media_server.calls == ["destroy_session"]


async def test_removed_guest_cannot_join_again(
    teacher, student, meeting, host_socket, guest_socket
):
    await teacher.delete(f"/meetings/{meeting['id']}/participants/{student.user_id}")

    assert (await join_meeting(guest_socket, meeting["id"]))["status"] == 404


async def test_guest_cannot_end_the_meeting(student, meeting, guest_socket):
    assert (await student.post(f"/meetings/{meeting['id']}/end")).json()[
        "code"
    ] == "meeting_host_only"
