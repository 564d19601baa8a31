import pytest

from tests.support.gradebook import GradebookClient, load_card, publish_scores


@pytest.fixture
async def published(teacher, room_students):
    return await publish_scores(teacher, dict.fromkeys(room_students, 75))


async def count_terms(students):
    return [len((await load_card(student, student))["terms"]) for student in students]


async def test_withdrawn_class_leaves_every_card(published, room_students):
    await published.withdraw()

    assert await count_terms(room_students) == [0, 0, 0]


async def test_one_student_is_withdrawn_alone(published, room_students):
    await published.withdraw(room_students[1])

    assert await count_terms(room_students) == [1, 0, 1]


async def test_withdrawal_is_recorded_with_the_old_score(teacher, published, room_students):
    await published.withdraw(room_students[0])

    [correction] = (await teacher.get(f"{published.url}/corrections")).json()["items"]

    assert (correction["oldMark"]["score"], correction["newMark"]) == (75, None)


async def test_withdrawn_results_can_be_published_again(published, room_students):
    await published.withdraw()

    await published.publish()

    assert await count_terms(room_students) == [1, 1, 1]


async def test_removed_student_with_an_entry_is_listed(teacher, published, room_students):
    user_id = room_students[0].user_id

    await teacher.delete(f"/classes/{published.school_class['id']}/members/{user_id}")

    assert [person["id"] for person in (await published.load())["formerStudents"]] == [user_id]


async def test_student_cannot_withdraw(published, room_students):
    response = await GradebookClient(room_students[0], published.school_class).withdraw()

    assert response.status_code == 403
