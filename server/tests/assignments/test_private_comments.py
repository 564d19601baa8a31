from uuid import uuid4

from sqlalchemy import delete

from rabiang.assignments.models import Assignment
from tests.support.assignments import get_own_submission
from tests.support.locks import run_during_transaction


def build_thread_url(assignment, student):
    return f"/assignments/{assignment['id']}/comments/{student.user_id}"


async def send_comment(author, assignment, student, **overrides):
    body = {"id": str(uuid4()), "text": "ข้อ 3 ต้องวาดรูปไหมคะ", **overrides}
    (await author.post(build_thread_url(assignment, student), json=body)).raise_for_status()


async def test_classmate_cannot_read_the_thread(student, classmate, assignment):
    await send_comment(student, assignment, student)

    assert (await classmate.get(build_thread_url(assignment, student))).status_code == 404


async def test_question_sent_during_the_deletion_is_refused(runtime, student, assignment):
    body = {"id": str(uuid4()), "text": "ส่งวันไหนคะ"}

    response = await run_during_transaction(
        runtime, delete(Assignment), student.post(build_thread_url(assignment, student), json=body)
    )

    assert response.status_code == 404


async def test_question_stays_open_until_a_teacher_replies(student, teacher, assignment):
    open_states = []

    for author in (student, teacher):
        await send_comment(author, assignment, student)
        open_states.append((await get_own_submission(student, assignment))["hasOpenQuestion"])

    assert open_states == [True, False]


async def test_retried_comment_is_stored_once(student, teacher, assignment):
    comment_id = str(uuid4())

    for _ in range(2):
        await send_comment(student, assignment, student, id=comment_id)

    assert len((await teacher.get(build_thread_url(assignment, student))).json()["items"]) == 1


async def test_deleted_question_is_no_longer_open(student, assignment):
    comment_id = str(uuid4())
    await send_comment(student, assignment, student, id=comment_id)

    await student.delete(f"{build_thread_url(assignment, student)}/{comment_id}")

    assert not (await get_own_submission(student, assignment))["hasOpenQuestion"]


async def test_student_cannot_delete_the_teachers_comment(student, teacher, assignment):
    comment_id = str(uuid4())
    await send_comment(teacher, assignment, student, id=comment_id)

    response = await student.delete(f"{build_thread_url(assignment, student)}/{comment_id}")

    assert response.status_code == 404
