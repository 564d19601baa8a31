from tests.support.assignments import create_assignment, submit_work
from tests.support.classes import save_roll_call
from tests.support.exams import create_class_exam, start_attempt
from tests.support.gradebook import GradebookClient


def delete_class(member, school_class):
    return member.delete(f"/classes/{school_class['id']}")


async def test_class_with_only_set_work_is_deleted(teacher, school_class):
    await create_assignment(teacher, school_class)
    await create_class_exam(teacher, school_class)

    await delete_class(teacher, school_class)

    assert (await teacher.get("/classes")).json()["items"] == []


async def test_student_cannot_delete_a_class(student, school_class):
    assert (await delete_class(student, school_class)).status_code == 403


async def test_submission_keeps_the_class(teacher, student, school_class):
    await submit_work(student, await create_assignment(teacher, school_class))

    assert (await delete_class(teacher, school_class)).json()["code"] == "class_has_records"


async def test_exam_attempt_keeps_the_class(teacher, student, school_class):
    await start_attempt(student, await create_class_exam(teacher, school_class))

    assert (await delete_class(teacher, school_class)).json()["code"] == "class_has_records"


async def test_term_score_keeps_the_class(teacher, student, school_class):
    await GradebookClient(teacher, school_class).save_result(student, termScore=70)

    assert (await delete_class(teacher, school_class)).json()["code"] == "class_has_records"


async def test_roll_call_keeps_the_class(teacher, school_class):
    await save_roll_call(teacher, school_class)

    assert (await delete_class(teacher, school_class)).json()["code"] == "class_has_records"
