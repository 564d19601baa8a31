from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from dev.server.seed.demo import Demo, DemoPerson
from rabiang.check_in.models import CheckInKind, CheckInSession, CheckInStatus
from rabiang.core.unit_of_work import open_unit_of_work

OFFICE = {"lat": 13.7563, "lng": 100.5018}
HISTORY_DAY_COUNT = 21
FORGOTTEN_DAY_OFFSET = -2


def build_session(
    person: DemoPerson,
    kind: CheckInKind,
    start_at: datetime,
    duration: timedelta,
    is_forgotten: bool,
) -> CheckInSession:
    end_at = start_at + (duration / 2 if is_forgotten else duration)
    return CheckInSession(
        id=uuid4(),
        org_id=UUID(person.org_id),
        user_id=UUID(person.user_id),
        kind=kind,
        status=CheckInStatus.AUTO_CLOSED if is_forgotten else CheckInStatus.CLOSED,
        start_at=start_at,
        last_seen_at=end_at,
        end_at=end_at,
    )


def build_history(
    demo: Demo, person: DemoPerson, kind: CheckInKind, random: Random
) -> list[CheckInSession]:
    is_forgetful = person in (demo.people["member"], demo.people["member2"])
    sessions = []
    for day_offset in range(-HISTORY_DAY_COUNT, 0):
        start_at = demo.get_local_time(day_offset, 8, random.randrange(50))
        is_forgotten = is_forgetful and day_offset == FORGOTTEN_DAY_OFFSET
        if is_forgotten or (start_at.isoweekday() <= 5 and random.random() > 0.06):
            duration = timedelta(minutes=random.randrange(420, 530))
            sessions.append(build_session(person, kind, start_at, duration, is_forgotten))
    return sessions


async def seed_domain(demo: Demo) -> None:
    people = demo.people
    random = Random(0)
    kinds = {
        **{
            people[login]: CheckInKind.WORK
            for login in ("owner", "manager", "member", "member2", "member3")
        },
        **{people[login]: CheckInKind.TEACH for login in ("teacher", "teacher2")},
        **dict.fromkeys(demo.students, CheckInKind.LEARN),
    }
    histories = {
        person: build_history(demo, person, kind, random) for person, kind in kinds.items()
    }
    async with open_unit_of_work(demo.app.state.runtime) as uow:
        uow.session.add_all(session for history in histories.values() for session in history)

    await people["owner"].call_api("PUT", "/check-in/zone", {**OFFICE, "radiusM": 200})
    forgotten = next(
        session
        for session in histories[people["member2"]]
        if session.status is CheckInStatus.AUTO_CLOSED
    )
    correction = {
        "endAt": demo.get_local_time(FORGOTTEN_DAY_OFFSET, 17, 30).isoformat(),
        "reason": "แบตโทรศัพท์หมดระหว่างประชุมกับลูกค้า",
    }
    await people["member2"].call_api(
        "PUT", f"/check-in/sessions/{forgotten.id}/correction", correction
    )
    with demo.shift_clock(demo.clock.get_time() - timedelta(hours=2)):
        for login in ("member2", "member3", "student2", "student3"):
            fix = {**OFFICE, "id": str(uuid4()), "accuracyM": 12}
            await people[login].call_api("POST", "/check-in/sessions", fix)
