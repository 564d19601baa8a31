import pytest

from rabiang.organisations.models import Role
from tests.support.chat import (
    create_conversation,
    emit_message,
    list_messages,
    request_conversation,
    send_message,
)
from tests.support.discover import create_thread, list_feed_texts, upload_image


@pytest.fixture
async def editor(school):
    return await school.add_member(Role.EDITOR)


async def list_reports(admin, **parameters):
    return (await admin.get("/moderation/reports", params=parameters)).json()["items"]


async def report_content(reporter, url):
    (await reporter.post(f"{url}/reports", json={"reason": "bullying"})).raise_for_status()


@pytest.fixture
async def reported_message(teacher, editor, connect_socket):
    direct_id = await create_conversation(editor, [teacher])
    message = await send_message(await connect_socket(editor), direct_id, "Rude")
    await report_content(teacher, f"/messages/{message['id']}")
    return message


async def remove_reported_content(admin):
    (report,) = await list_reports(admin)
    await admin.post(f"/moderation/reports/{report['id']}/removal")


async def test_admin_reads_a_reported_message_of_a_private_chat(admin, reported_message):
    assert [report["text"] for report in await list_reports(admin)] == ["Rude"]


async def test_removal_deletes_the_reported_message(admin, teacher, reported_message):
    await remove_reported_content(admin)

    (message,) = await list_messages(teacher, reported_message["conversationId"])
    assert message["kind"] == "deleted"


async def test_removal_closes_the_report(admin, reported_message):
    await remove_reported_content(admin)

    assert [report["status"] for report in await list_reports(admin, isOpen=False)] == ["removed"]


async def test_dismissal_keeps_the_thread(admin, teacher, editor):
    await report_content(teacher, await create_thread(editor, "Fine"))
    (report,) = await list_reports(admin)

    await admin.post(f"/moderation/reports/{report['id']}/dismissal")

    assert (await list_reports(admin), await list_feed_texts(teacher)) == ([], {"Fine"})


async def test_repeated_report_counts_once(admin, teacher, editor):
    url = await create_thread(editor)

    await report_content(teacher, url)
    await report_content(teacher, url)

    assert len(await list_reports(admin)) == 1


async def test_thread_can_be_reported_again_after_a_dismissal(admin, teacher, editor):
    url = await create_thread(editor, "Fine")
    await report_content(teacher, url)
    (report,) = await list_reports(admin)
    await admin.post(f"/moderation/reports/{report['id']}/dismissal")
    await editor.put(url, json={"text": "Rude", "imageIds": []})

    await report_content(teacher, url)

    assert [report["text"] for report in await list_reports(admin)] == ["Rude"]


async def test_repeated_dismissal_leaves_a_newer_report_open(admin, teacher, editor):
    url = await create_thread(editor)
    await report_content(teacher, url)
    (report,) = await list_reports(admin)
    await admin.post(f"/moderation/reports/{report['id']}/dismissal")
    await report_content(teacher, url)

    await admin.post(f"/moderation/reports/{report['id']}/dismissal")

    assert len(await list_reports(admin)) == 1


async def test_report_keeps_its_content_after_the_author_deletes_it(admin, teacher, editor):
    url = await create_thread(editor, "Rude", imageIds=[(await upload_image(editor))["id"]])
    await report_content(teacher, url)

    await editor.delete(url)

    (report,) = await list_reports(admin)
    assert (report["text"], len(report["files"])) == ("Rude", 1)


async def test_report_of_another_organisation_gets_404(admin, teacher, editor, outsider):
    await report_content(teacher, await create_thread(editor))
    (report,) = await list_reports(admin)

    assert (await outsider.post(f"/moderation/reports/{report['id']}/removal")).status_code == 404


async def test_only_an_admin_lists_reports(teacher):
    assert (await teacher.get("/moderation/reports")).status_code == 403


async def test_block_stops_direct_messages(teacher, editor, connect_socket):
    direct_id = await create_conversation(editor, [teacher])

    await teacher.put(f"/moderation/blocks/{editor.user_id}")

    reply = await emit_message(await connect_socket(editor), direct_id)
    assert reply["error"]["code"] == "contact_blocked"


async def test_unblock_allows_direct_messages_again(teacher, editor, connect_socket):
    direct_id = await create_conversation(editor, [teacher])
    (await teacher.put(f"/moderation/blocks/{editor.user_id}")).raise_for_status()

    await teacher.delete(f"/moderation/blocks/{editor.user_id}")

    assert "data" in await emit_message(await connect_socket(editor), direct_id)


async def test_blocked_person_cannot_add_the_blocker_to_a_group(teacher, editor):
    await teacher.put(f"/moderation/blocks/{editor.user_id}")

    assert (await request_conversation(editor, [teacher], "Group")).status_code == 409


async def test_block_hides_threads_in_both_directions(teacher, editor):
    await create_thread(teacher, "Teacher's")
    await create_thread(editor, "Editor's")

    await teacher.put(f"/moderation/blocks/{editor.user_id}")

    assert await list_feed_texts(teacher) == {"Teacher's"}
    assert await list_feed_texts(editor) == {"Editor's"}


async def test_block_hides_nothing_from_an_admin(admin, editor):
    await create_thread(editor, "Editor's")

    await editor.put(f"/moderation/blocks/{admin.user_id}")

    assert await list_feed_texts(admin) == {"Editor's"}


async def test_teacher_cannot_block_a_student(teacher, student):
    response = await teacher.put(f"/moderation/blocks/{student.user_id}")

    assert response.json()["code"] == "cannot_block_student"
