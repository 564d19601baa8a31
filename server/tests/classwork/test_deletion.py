from uuid import uuid4

from sqlalchemy import delete

from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.gradebook.models import TermResult
from tests.support.assignments import create_assignment, submit_work
from tests.support.chat import send_message
from tests.support.classes import create_announcement, save_roll_call
from tests.support.exams import create_class_exam, start_attempt
from tests.support.gradebook import GradebookClient, publish_scores
from tests.support.meetings import join_meeting, start_lesson


def delete_class(member, school_class):
    return member.delete(f"/classes/{school_class['id']}")


async def test_class_with_only_set_work_is_deleted(teacher, school_class):
    await create_assignment(teacher, school_class)
    await create_class_exam(teacher, school_class)

    await delete_class(teacher, school_class)

    assert (await teacher.get("/classes")).json()["items"] == []


async def list_allowed_actions(member, school_class):
    return (await member.get(f"/classes/{school_class['id']}")).json()["allowedActions"]


async def test_class_without_records_offers_deletion(teacher, school_class):
    assert await list_allowed_actions(teacher, school_class) == ["manage", "delete"]


async def test_class_with_a_record_does_not_offer_deletion(teacher, school_class):
    await save_roll_call(teacher, school_class)

    assert await list_allowed_actions(teacher, school_class) == ["manage"]


async def test_student_is_not_offered_deletion(student, school_class):
    assert await list_allowed_actions(student, school_class) == []


async def test_student_cannot_delete_a_class(student, school_class):
    assert (await delete_class(student, school_class)).status_code == 403


async def test_submission_blocks_deletion(teacher, student, school_class):
    await submit_work(student, await create_assignment(teacher, school_class))

    assert (await delete_class(teacher, school_class)).json()["code"] == "class_has_records"


async def test_exam_attempt_blocks_deletion(teacher, student, school_class):
    await start_attempt(student, await create_class_exam(teacher, school_class))

    assert (await delete_class(teacher, school_class)).json()["code"] == "class_has_records"


async def test_term_score_blocks_deletion(teacher, student, school_class):
    await GradebookClient(teacher, school_class).save_result(student, termScore=70)

    assert (await delete_class(teacher, school_class)).json()["code"] == "class_has_records"


async def test_roll_call_blocks_deletion(teacher, school_class):
    await save_roll_call(teacher, school_class)

    assert (await delete_class(teacher, school_class)).json()["code"] == "class_has_records"


async def test_comment_blocks_deletion(teacher, student, school_class):
    announcement = await create_announcement(teacher, school_class)
    comment = {"id": str(uuid4()), "text": "รับทราบครับ"}
    await student.post(f"/announcements/{announcement['id']}/comments", json=comment)

    assert (await delete_class(teacher, school_class)).json()["code"] == "class_has_records"


async def test_chat_message_blocks_deletion(teacher, school_class, connect_socket):
    conversation = (await teacher.put(f"/classes/{school_class['id']}/conversation")).json()
    await send_message(await connect_socket(teacher), conversation["id"])

    assert (await delete_class(teacher, school_class)).json()["code"] == "class_has_records"


async def test_class_with_an_empty_chat_is_deleted(teacher, school_class):
    (await teacher.put(f"/classes/{school_class['id']}/conversation")).raise_for_status()

    assert (await delete_class(teacher, school_class)).status_code == 204


async def test_column_score_blocks_deletion(teacher, student, school_class):
    gradebook = GradebookClient(teacher, school_class)
    await gradebook.save_scores(await gradebook.add_column(), {student: 7})

    assert (await delete_class(teacher, school_class)).json()["code"] == "class_has_records"


async def test_published_entry_blocks_deletion(teacher, student, runtime):
    gradebook = await publish_scores(teacher, {student: 70})
    # The term score would block the deletion by itself.
    async with open_unit_of_work(runtime) as uow:
        await uow.session.execute(delete(TermResult))

    response = await delete_class(teacher, gradebook.school_class)

    assert response.json()["code"] == "class_has_records"


async def test_lesson_that_nobody_joined_does_not_block_deletion(teacher, school_class):
    await start_lesson(teacher, school_class)

    assert (await delete_class(teacher, school_class)).status_code == 204


async def test_joined_lesson_blocks_deletion(teacher, school_class, connect_socket):
    await join_meeting(await connect_socket(teacher), await start_lesson(teacher, school_class))

    assert (await delete_class(teacher, school_class)).json()["code"] == "class_has_records"
