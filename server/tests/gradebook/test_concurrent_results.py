import asyncio

import pytest

from tests.support.gradebook import BLANK_RESULT, GradebookClient


@pytest.fixture
def colleague_gradebook(admin, school_class):
    return GradebookClient(admin, school_class)


@pytest.mark.parametrize(
    ("field", "stored_value", "submitted_value"),
    [
        ("termScore", 40.5, 30),
        ("flag", "incomplete", "lowAttendance"),
        ("aptitudeNote", "คิดเป็นขั้นตอน", "วาดรูปเก่ง"),
    ],
)
async def test_field_that_a_colleague_changed_is_refused_with_its_value(
    student, gradebook, colleague_gradebook, field, stored_value, submitted_value
):
    await colleague_gradebook.save_result(student, **{field: stored_value})

    response = await gradebook.save_result(student, seen=BLANK_RESULT, **{field: submitted_value})

    assert response.json()["code"] == "gradebook_result_changed"
    assert response.json()["params"] == {field: str(stored_value)}


async def test_resit_that_a_colleague_changed_is_not_cleared(
    student, gradebook, colleague_gradebook
):
    seen = {**BLANK_RESULT, "termScore": 40, "resitScore": 45}
    await colleague_gradebook.save_result(student, termScore=40, resitScore=60)

    await gradebook.save_result(student, seen=seen, termScore=40)

    assert (await gradebook.load_row(student))["mark"]["resitScore"] == 60


async def test_unedited_field_keeps_a_colleagues_value(student, gradebook, colleague_gradebook):
    await colleague_gradebook.save_scores(None, {student: 70})

    await gradebook.save_result(student, seen=BLANK_RESULT, aptitudeNote="วาดรูปเก่ง")

    row = await gradebook.load_row(student)
    assert (row["termScore"], row["aptitudeNote"]) == (70, "วาดรูปเก่ง")


async def test_confirmed_save_replaces_only_the_edited_fields(
    student, gradebook, colleague_gradebook
):
    await colleague_gradebook.save_result(student, termScore=70, aptitudeNote="วาดรูปเก่ง")

    await gradebook.save_result(student, seen=BLANK_RESULT, replacesConflicts=True, termScore=80)

    row = await gradebook.load_row(student)
    assert (row["termScore"], row["aptitudeNote"]) == (80, "วาดรูปเก่ง")


async def test_repeated_save_is_not_a_conflict(student, gradebook):
    await gradebook.save_result(student, seen=BLANK_RESULT, termScore=79.555)

    response = await gradebook.save_result(student, seen=BLANK_RESULT, termScore=79.555)

    assert response.status_code == 204


async def test_one_of_two_simultaneous_saves_is_refused(student, gradebook, colleague_gradebook):
    responses = await asyncio.gather(
        gradebook.save_result(student, seen=BLANK_RESULT, termScore=70),
        colleague_gradebook.save_result(student, seen=BLANK_RESULT, termScore=80),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
