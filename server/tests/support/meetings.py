from uuid import uuid4

TOMORROW = "2027-01-12T09:00:00+07:00"


async def schedule_meeting(host, invitees, start_at="2027-01-11T09:05:00+07:00", meeting_id=None):
    body = {
        "title": "Review",
        "startAt": start_at,
        "inviteeIds": [each.user_id for each in invitees],
    }
    return await host.put(f"/meetings/{meeting_id or uuid4()}", json=body)


async def join_meeting(socket, meeting_id):
    return await socket.call(
        "meeting:join", {"meetingId": meeting_id, "isMuted": False, "isCameraOn": True}
    )


async def publish_feed(socket, meeting_id, kind):
    return await socket.call(
        "meeting:publish", {"meetingId": meeting_id, "kind": kind, "sdp": "offer"}
    )


async def enter_meeting(socket, meeting_id):
    await join_meeting(socket, meeting_id)
    await publish_feed(socket, meeting_id, "camera")


async def get_status(member, meeting_id):
    return (await member.get(f"/meetings/{meeting_id}")).json()["status"]


async def start_lesson(teacher, school_class):
    return (await teacher.post(f"/classes/{school_class['id']}/live-lesson")).json()["meetingId"]
