from uuid import uuid4

from dev.server.seed.demo import Demo

# Host, title, days from today, hour, invitees.
MEETINGS = [
    ("manager", "ประชุมทีมประจำสัปดาห์", 0, 15, ["owner", "member", "member2", "member3"]),
    ("owner", "ทบทวนแบบโบรชัวร์กับลูกค้า", 1, 10, ["manager", "member"]),
    ("manager", "วางแผนงานเดือนหน้า", 3, 13, ["owner", "member2"]),
    ("admin", "ประชุมครูระดับชั้น ม.2", 1, 16, ["teacher", "teacher2"]),
]


async def seed_domain(demo: Demo) -> None:
    for host, title, days_from_today, hour, invitees in MEETINGS:
        body = {
            "title": title,
            "startAt": demo.get_local_time(days_from_today, hour).isoformat(),
            "inviteeIds": [demo.people[login].user_id for login in invitees],
        }
        with demo.shift_clock(demo.get_local_time(-1, 9)):
            await demo.people[host].call_api("PUT", f"/meetings/{uuid4()}", body)
