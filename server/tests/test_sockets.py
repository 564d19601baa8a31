import pytest
import socketio

from rabiang.organisations.models import MembershipStatus, Role


async def test_handshake_with_an_invalid_token_is_refused(student, connect_socket):
    student.token = "invalid"

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(student)


async def test_sign_out_disconnects_the_socket(student, connect_socket):
    socket = await connect_socket(student)

    await student.root.post("/auth/logout")

    assert await socket.wait_for_event("disconnect") == socket.reason.SERVER_DISCONNECT


async def test_waiting_joiner_hears_of_the_approval(teacher, school, connect_socket):
    joiner = await school.add_member(Role.STUDENT, status=MembershipStatus.INVITED)
    socket = await connect_socket(joiner)

    await teacher.post("/joiners/decisions", json={"userIds": [joiner.user_id], "isApproved": True})

    assert await socket.wait_for_event("membership:changed") == {"orgId": str(school.id)}
