import pytest

from rabiang.organisations.models import Role
from tests.support.chat import create_conversation, list_messages, list_texts, send_message


async def get_unread_summary(member):
    return (await member.get("/unread-chats")).json()


async def test_history_pages_from_newest_to_oldest(mali, mali_socket, group_id):
    for text in "ABC":
        await send_message(mali_socket, group_id, text)
    url = f"/conversations/{group_id}/messages"

    cursor = (await mali.get(url, params={"limit": 2})).json()["nextCursor"]

    assert await list_texts(mali, group_id, limit=2) == ["B", "C"]
    assert await list_texts(mali, group_id, cursor=cursor) == ["A"]


@pytest.mark.parametrize(
    ("search", "expected"), [("ลาป่วย", ["ขอลาป่วยวันนี้"]), ("%", ["ลด 10%"]), ("๑๐", ["ลด 10%"])]
)
async def test_search_finds_a_literal_substring(search, expected, mali, mali_socket, group_id):
    await send_message(mali_socket, group_id, "ขอลาป่วยวันนี้")
    await send_message(mali_socket, group_id, "ลด 10%")

    assert await list_texts(mali, group_id, search=search) == expected


async def test_unread_summary_counts_messages_of_others(mali, anan, mali_socket, group_id):
    await send_message(mali_socket, group_id)
    await send_message(mali_socket, await create_conversation(mali, [anan]))

    summary = await get_unread_summary(anan)

    assert (summary["count"], set(summary["conversationNames"])) == (2, {"Launch team", "Mali"})


async def test_own_message_is_not_unread(mali, mali_socket, group_id):
    await send_message(mali_socket, group_id)

    assert (await get_unread_summary(mali))["count"] == 0


async def test_muted_conversation_is_left_out_of_the_unread_summary(anan, mali_socket, group_id):
    await anan.put(f"/conversations/{group_id}/mute", json={"isMuted": True})
    await send_message(mali_socket, group_id)

    assert (await get_unread_summary(anan))["count"] == 0


async def test_read_position_never_moves_back(anan, mali_socket, group_id):
    for text in "ABC":
        await send_message(mali_socket, group_id, text)

    for sequence in (2, 1):
        await anan.put(f"/conversations/{group_id}/read", json={"sequence": sequence})

    assert (await get_unread_summary(anan))["count"] == 1


async def test_read_position_cannot_pass_the_last_message(anan, mali_socket, group_id):
    await anan.put(f"/conversations/{group_id}/read", json={"sequence": 50})
    await send_message(mali_socket, group_id)

    assert (await get_unread_summary(anan))["count"] == 1


@pytest.fixture
async def deleted_message(mali, anan, mali_socket, group_id):
    """A message with a file, as `anan` read it before its sender deleted it."""
    file = await mali.upload_file()
    await send_message(mali_socket, group_id, "Draft", fileId=file["id"])
    (message,) = await list_messages(anan, group_id)
    await mali.delete(f"/messages/{message['id']}")
    return message


async def test_deleted_message_leaves_a_marker(deleted_message, anan, group_id):
    (marker,) = await list_messages(anan, group_id)

    assert (marker["kind"], marker["text"], marker["file"]) == ("deleted", "", None)


async def test_file_of_a_deleted_message_is_deleted(deleted_message, anan):
    assert (await anan.root.get(deleted_message["file"]["url"])).status_code == 404


async def test_member_cannot_delete_the_message_of_another(anan, mali_socket, group_id):
    message = await send_message(mali_socket, group_id)

    assert (await anan.delete(f"/messages/{message['id']}")).status_code == 409


async def test_admin_in_the_conversation_deletes_any_message(company, mali, mali_socket):
    admin = await company.add_member(Role.ADMIN)
    message = await send_message(mali_socket, await create_conversation(mali, [admin]))

    assert (await admin.delete(f"/messages/{message['id']}")).status_code == 204


@pytest.mark.parametrize("is_same_organisation", [True, False])
async def test_admin_outside_the_conversation_gets_404(
    is_same_organisation, company, outsider, mali_socket, group_id
):
    admin = await company.add_member(Role.ADMIN) if is_same_organisation else outsider
    message = await send_message(mali_socket, group_id)
    url = f"/conversations/{group_id}"

    responses = [
        await admin.get(url),
        await admin.get(f"{url}/messages"),
        await admin.put(f"{url}/name", json={"name": "Mine"}),
        await admin.post(f"{url}/members", json={"userIds": [admin.user_id]}),
        await admin.delete(f"/messages/{message['id']}"),
        await admin.post(f"/messages/{message['id']}/reports", json={"reason": "spam"}),
    ]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize(
    ("path", "statement_count"),
    [("/conversations", 3), ("/unread-chats", 2), ("/conversations/{}/messages", 4)],
)
async def test_statement_count(
    path, statement_count, mali, anan, mali_socket, group_id, record_statements
):
    await send_message(mali_socket, await create_conversation(mali, [anan]))
    await send_message(mali_socket, group_id, fileId=(await mali.upload_file())["id"])
    await send_message(mali_socket, group_id, replyToSequence=1)

    with record_statements() as statements:
        (await anan.get(path.format(group_id))).raise_for_status()

    assert len(statements) == statement_count
