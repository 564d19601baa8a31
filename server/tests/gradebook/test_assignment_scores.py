"""The gradebook and the grading queue read and write the same submission."""

import pytest

from tests.support.assignments import create_assignment, get_own_submission, grade_work, submit_work

MISSING_CELL = {"state": "missing", "score": None}


@pytest.fixture
async def assignment(teacher, school_class):
    return await create_assignment(teacher, school_class, dueAt="2027-01-08T23:59:00+07:00")


async def test_typed_score_grades_the_submission(student, gradebook, assignment):
    await gradebook.save_scores(assignment["id"], {student: 7})

    submission = await get_own_submission(student, assignment)

    assert (submission["status"], submission["score"]) == ("graded", 7)


@pytest.mark.parametrize(("score", "is_excused"), [(7, False), (None, True)])
async def test_settled_work_leaves_the_to_do_list(
    student, gradebook, assignment, score, is_excused
):
    await gradebook.save_scores(assignment["id"], {student: score}, is_excused)

    assert (await student.get("/to-do")).json()["items"] == []


async def test_excused_student_counts_as_marked(teacher, student, gradebook, assignment):
    await gradebook.save_scores(assignment["id"], {student: None}, is_excused=True)

    progress = (await teacher.get(f"/assignments/{assignment['id']}")).json()["progress"]

    assert (progress["gradedCount"], progress["unsubmittedCount"]) == (1, 0)


async def test_typed_score_notifies_once(student, gradebook, assignment, pushes):
    pushes.clear()

    for _ in range(2):
        await gradebook.save_scores(assignment["id"], {student: 7}, seen_cell=MISSING_CELL)

    assert len(pushes) == 1


async def test_typing_over_a_grade_keeps_its_comment(teacher, student, gradebook, assignment):
    await grade_work(teacher, assignment, student, 6, comment="ดีมาก")

    await gradebook.save_scores(assignment["id"], {student: 9})

    submission = await get_own_submission(student, assignment)
    assert (submission["score"], submission["comment"]) == (9, "ดีมาก")


async def test_cleared_cell_puts_the_work_back_in_the_queue(student, gradebook, assignment):
    await submit_work(student, assignment)
    await gradebook.save_scores(assignment["id"], {student: 7})

    await gradebook.save_scores(assignment["id"], {student: None})

    assert (await get_own_submission(student, assignment))["status"] == "submitted"


async def test_half_mark_is_refused_as_in_the_queue(student, gradebook, assignment):
    response = await gradebook.save_scores(assignment["id"], {student: 7.5})

    assert response.json()["code"] == "gradebook_score_not_whole"


async def test_import_names_a_half_mark(teacher, gradebook, assignment):
    body = {"itemId": assignment["id"], "text": "7.5"}

    preview = (await teacher.post(f"{gradebook.url}/import-previews/text", json=body)).json()

    assert [problem["kind"] for problem in preview["problems"]] == ["scoreNotWhole"]


async def test_score_over_an_unseen_grade_is_refused(admin, student, gradebook, assignment):
    await grade_work(admin, assignment, student, 6)

    response = await gradebook.save_scores(assignment["id"], {student: 9}, seen_cell=MISSING_CELL)

    assert response.json()["code"] == "gradebook_score_changed"


async def test_zero_over_unseen_work_is_refused(student, gradebook, assignment):
    await submit_work(student, assignment)

    response = await gradebook.save_scores(assignment["id"], {student: 0}, seen_cell=MISSING_CELL)

    assert response.json()["code"] == "gradebook_score_changed"


async def test_late_work_reopens_a_filled_zero(student, gradebook, assignment):
    await gradebook.save_scores(assignment["id"], {student: 0})

    await submit_work(student, assignment)

    assert (await gradebook.load_row(student))["cells"][0]["state"] == "unmarked"


async def test_zero_for_submitted_work_is_final(student, gradebook, assignment):
    await submit_work(student, assignment)
    await gradebook.save_scores(assignment["id"], {student: 0})

    assert (await submit_work(student, assignment)).json()["code"] == "already_submitted"
