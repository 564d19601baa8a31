from datetime import timedelta

import pytest
from sqlalchemy import update

from rabiang.content.models import ContentItem
from rabiang.core.unit_of_work import open_unit_of_work
from tests.support.exams import (
    build_answers,
    build_exam_body,
    build_questions,
    finish_attempt,
    get_result,
    get_score,
    sit_exam,
    start_attempt,
)


@pytest.fixture
def add_item(runtime, school):
    async def insert_item(**columns):
        async with open_unit_of_work(runtime) as uow:
            defaults = {"level": "M2", "learning_area": "mathematics", "subject": "Maths"}
            item = ContentItem(org_id=school.id, updated_at=uow.now, **defaults, **columns)
            uow.session.add(item)
        return str(item.id)

    return insert_item


@pytest.fixture
async def item_id(add_item, editor, runtime):
    """A published past exam with 10 questions of one standard."""
    item_id = await add_item(kind="pastExam", title="Practice", duration_min=20)
    body = {"questions": build_questions(10, standardCode="ค 2.2")}
    (await editor.put(f"/past-exams/{item_id}/questions", json=body)).raise_for_status()
    async with open_unit_of_work(runtime) as uow:
        await uow.session.execute(update(ContentItem).values(status="published"))
    return item_id


async def test_history_lists_every_attempt_newest_first(student, item_id):
    for correct_count in (3, 8):
        await sit_exam(student, item_id, build_answers(correct_count, 10), "past-exams")

    detail = (await student.get(f"/past-exams/{item_id}")).json()

    assert [attempt["score"] for attempt in detail["ownAttempts"]] == [80, 30]


async def test_late_practice_answers_count(student, item_id, clock):
    attempt_id = await start_attempt(student, item_id, "past-exams")
    clock.advance(timedelta(hours=5))
    assert await get_score(student, attempt_id) == 0

    await finish_attempt(student, attempt_id, [0] * 7, isTimeout=True)

    assert await get_score(student, attempt_id) == 70


async def test_open_attempt_keeps_its_version_after_an_edit(student, editor, item_id):
    attempt_id = await start_attempt(student, item_id, "past-exams")
    edit = {"questions": build_questions(2, answerIndex=3), "revision": 1}
    (await editor.put(f"/past-exams/{item_id}/questions", json=edit)).raise_for_status()

    await finish_attempt(student, attempt_id, build_answers(7, 10))

    assert await get_score(student, attempt_id) == 70


async def test_published_exam_cannot_become_incomplete(editor, item_id):
    edit = {"questions": build_questions(2, answerIndex=None), "revision": 1}

    response = await editor.put(f"/past-exams/{item_id}/questions", json=edit)

    assert response.json()["code"] == "exam_published_incomplete"


async def test_incomplete_draft_has_no_publishable_questions(editor, add_item):
    item_id = await add_item(kind="pastExam", title="Draft")
    body = {"questions": build_questions(2, answerIndex=None)}

    (await editor.put(f"/past-exams/{item_id}/questions", json=body)).raise_for_status()

    assert (await editor.get(f"/lessons/{item_id}")).json()["questionCount"] == 0


async def test_weak_standard_suggests_its_lesson(student, item_id, add_item):
    lesson_id = await add_item(
        kind="article", title="Pythagoras", status="published", standard_codes=["ค 2.2"]
    )

    attempt_id = await sit_exam(student, item_id, build_answers(4, 10), "past-exams")

    lessons = (await get_result(student, attempt_id))["report"]["lessons"]
    assert [lesson["id"] for lesson in lessons] == [lesson_id]


async def test_teacher_sets_catalogue_questions(student, teacher, school_class, item_id):
    body = build_exam_body([school_class["id"]], item_id, sourceKind="pastExam")

    [exam] = (await teacher.post("/class-exams", json=body)).json()

    assert (await student.get(f"/class-exams/{exam['id']}")).json()["questionCount"] == 10


@pytest.mark.parametrize("path", ["", "/questions"])
async def test_another_schools_admin_cannot_read_an_unshared_exam(outsider, item_id, path):
    assert (await outsider.get(f"/past-exams/{item_id}{path}")).status_code == 404


async def test_student_cannot_read_the_source_questions(student, item_id):
    assert (await student.get(f"/past-exams/{item_id}/questions")).status_code == 403
