from datetime import datetime, timedelta

from tests.support.exams import create_class_exam, sit_exam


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


async def test_admins_agenda_omits_the_exams_of_other_teachers(admin, exam_id):
    assert exam_id not in (await admin.get("/home")).raise_for_status().text


async def test_todays_exam_leaves_the_agenda_when_finished(student, exam_id):
    assert exam_id in (await student.get("/home")).text

    await sit_exam(student, exam_id, [0])

    assert exam_id not in (await student.get("/home")).text
