from datetime import datetime, timedelta

from tests.support.exams import create_class_exam


async def get_agenda_entry(student):
    (item,) = (await student.get("/home")).json()["agenda"]
    return item["kind"], datetime.fromisoformat(item["at"])


async def test_open_exam_is_listed_at_its_closing_time(student, closing_exam_id, clock):
    assert await get_agenda_entry(student) == ("closingExam", clock.time + timedelta(hours=1))


async def test_scheduled_exam_is_listed_at_its_opening_time(teacher, student, school_class, clock):
    opens_at = clock.time + timedelta(hours=1)
    closes_at = opens_at + timedelta(hours=1)

    await create_class_exam(
        teacher, school_class, opensAt=opens_at.isoformat(), closesAt=closes_at.isoformat()
    )

    assert await get_agenda_entry(student) == ("exam", opens_at)
