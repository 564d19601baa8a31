import re
from datetime import timedelta

from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.exams.mastery import list_standard_mastery
from rabiang.exams.scores import list_exam_scores
from rabiang.sweeps import run_sweeps
from tests.support.exams import (
    build_answers,
    build_changes,
    build_questions,
    create_class_exam,
    get_result,
    get_score,
    request_start,
    sit_exam,
)

REVEALING_FIELD = re.compile(
    r'"(answerIndex|answerKey|explanation|correctCount|score|report)":(?!null)'
)


async def test_no_student_response_holds_a_key_or_score_before_release(
    student, teacher, school_class
):
    questions = build_questions(3, explanation="SECRET", standardCode="ค 1.1")
    exam_id = await create_class_exam(teacher, school_class, questions, releaseRule="manual")
    start = await request_start(student, exam_id)
    url = f"/exam-attempts/{start.json()['attemptId']}"

    responses = [
        start,
        await student.post(f"{url}/answers", json={"changes": build_changes([0, 1])}),
        await request_start(student, exam_id),
        await student.post(f"{url}/finish", json={}),
        await student.get(f"{url}/result"),
        await student.get(f"/class-exams/{exam_id}"),
        await student.get("/home"),
    ]

    for response in responses:
        assert response.status_code == 200
        assert "SECRET" not in response.text
        assert not REVEALING_FIELD.search(response.text)


async def test_student_cannot_use_the_teachers_routes(student, exam_id):
    paths = ["analysis", "export", "progress"]

    responses = [await student.get(f"/class-exams/{exam_id}/{path}") for path in paths]

    assert {response.status_code for response in responses} == {403}


async def test_open_attempt_has_no_result(student, exam_id):
    attempt_id = (await request_start(student, exam_id)).json()["attemptId"]

    response = await student.get(f"/exam-attempts/{attempt_id}/result")

    assert response.json()["code"] == "exam_attempt_open"


async def test_results_are_released_after_closing_and_the_grace_period(
    student, closing_exam_id, clock
):
    attempt_id = await sit_exam(student, closing_exam_id, build_answers(7, 10))
    clock.advance(timedelta(minutes=60, seconds=59))
    assert (await get_result(student, attempt_id))["report"] is None

    clock.advance(timedelta(seconds=1))

    assert await get_score(student, attempt_id) == 70


async def test_attempt_that_runs_into_the_closing_time_shares_its_deadline(
    student, closing_exam_id, clock
):
    clock.advance(timedelta(minutes=45))

    assert (await request_start(student, closing_exam_id)).json()["isDeadlineShared"]


async def test_extra_time_delays_the_release(student, teacher, closing_exam_id, clock):
    attempt_id = await sit_exam(student, closing_exam_id, [0])
    url = f"/class-exams/{closing_exam_id}/students/{student.user_id}/extra-time"
    await teacher.put(url, json={"extraMinutes": 15})

    clock.advance(timedelta(minutes=75))

    assert (await get_result(student, attempt_id))["report"] is None


async def test_teacher_releases_results_early(student, teacher, closing_exam_id):
    attempt_id = await sit_exam(student, closing_exam_id, [0])

    await teacher.post(f"/class-exams/{closing_exam_id}/release")

    assert await get_score(student, attempt_id) == 10


async def test_teacher_reads_an_unreleased_result(student, teacher, closing_exam_id):
    attempt_id = await sit_exam(student, closing_exam_id, [0])

    assert await get_score(teacher, attempt_id) == 10


async def test_students_are_notified_once_of_opening_and_once_of_release(
    closing_exam_id, clock, runtime, pushes
):
    pushes.clear()

    for _ in range(3):
        await run_sweeps(runtime)
        clock.advance(timedelta(hours=2))

    assert [payload.title for _, payload in pushes] == ["เปิดให้ทำข้อสอบแล้ว", "ประกาศผลสอบแล้ว"]


async def test_best_attempt_counts(student, teacher, school_class, runtime):
    exam_id = await create_class_exam(teacher, school_class, attemptLimit=3)
    for correct_count in (4, 9, 6):
        await sit_exam(student, exam_id, build_answers(correct_count, 10))

    async with open_unit_of_work(runtime) as uow:
        scores = await list_exam_scores(uow, [school_class["id"]])

    assert [score.correct_count for score in scores] == [9]


async def test_mastery_counts_only_released_exams(student, teacher, school_class, runtime):
    questions = build_questions(4, standardCode="ค๑.๑")
    for release_rule in ("onFinish", "manual"):
        exam_id = await create_class_exam(
            teacher, school_class, questions, releaseRule=release_rule
        )
        await sit_exam(student, exam_id, build_answers(1, 4))

    async with open_unit_of_work(runtime) as uow:
        [mastery] = await list_standard_mastery(uow, student.org_id, student.user_id)

    assert (mastery.standard_code, mastery.correct_count, mastery.question_count) == ("ค 1.1", 1, 4)
