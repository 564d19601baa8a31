import asyncio

import pytest
from sqlalchemy import delete

from rabiang.classes.models import ClassMember
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.organisations.models import MembershipStatus, Role
from tests.support.chat import (
    create_conversation,
    emit_message,
    list_messages,
    list_texts,
    request_conversation,
    send_message,
)


async def open_class_chat(member, school_class):
    return await member.put(f"/classes/{school_class['id']}/conversation")


async def test_pair_has_one_direct_conversation(mali, anan):
    ids = await asyncio.gather(create_conversation(mali, [anan]), create_conversation(anan, [mali]))

    assert ids[0] == ids[1]


async def test_group_needs_a_name(mali, anan, dao):
    response = await request_conversation(mali, [anan, dao])

    assert (response.status_code, response.json()["field"]) == (422, "name")


async def test_person_of_another_organisation_cannot_be_a_member(mali, outsider):
    response = await request_conversation(mali, [outsider])

    assert response.json()["code"] == "member_unavailable"


async def test_create_with_the_id_of_another_group_grants_nothing(company, anan, group_id):
    non_member = await company.add_member(Role.MEMBER)
    body = {"id": group_id, "memberIds": [anan.user_id], "name": "Mine"}

    assert (await non_member.post("/conversations", json=body)).status_code == 404


async def test_renamed_group_is_found_by_its_new_name(mali, anan, group_id):
    await anan.put(f"/conversations/{group_id}/name", json={"name": "ทีมขาย"})

    page = (await mali.get("/conversations", params={"search": "ขาย"})).json()

    assert [item["name"] for item in page["items"]] == ["ทีมขาย"]


@pytest.fixture
async def added_member(company, mali, mali_socket, group_id):
    """Added to the group after its first message."""
    await send_message(mali_socket, group_id, "Earlier")
    member = await company.add_member(Role.MEMBER)
    await mali.post(f"/conversations/{group_id}/members", json={"userIds": [member.user_id]})
    return member


async def test_added_member_reads_the_earlier_messages(added_member, group_id):
    assert "Earlier" in await list_texts(added_member, group_id)


async def test_earlier_messages_are_not_unread_for_an_added_member(added_member):
    assert (await added_member.get("/unread-chats")).json()["count"] == 0


async def test_removed_member_receives_nothing_more(
    mali, anan, mali_socket, group_id, connect_socket
):
    anan_socket = await connect_socket(anan)
    await mali.delete(f"/conversations/{group_id}/members/{anan.user_id}")

    await send_message(mali_socket, group_id, "Group")
    await send_message(mali_socket, await create_conversation(mali, [anan]), "Direct")

    assert (await anan_socket.wait_for_event("message:new"))["message"]["text"] == "Direct"


async def test_rename_leaves_an_entry(anan, group_id):
    await anan.put(f"/conversations/{group_id}/name", json={"name": "Sales"})

    (entry,) = await list_messages(anan, group_id)

    assert (entry["kind"], entry["senderName"], entry["text"]) == ("renamed", "Anan", "Sales")


async def test_adding_several_members_leaves_one_entry(company, mali, mali_socket, group_id):
    user_ids = [(await company.add_member(Role.MEMBER, "New")).user_id for _ in range(3)]

    await mali.post(f"/conversations/{group_id}/members", json={"userIds": user_ids})

    entry = (await mali_socket.wait_for_event("message:new"))["message"]
    assert (entry["kind"], entry["subjectName"], entry["subjectCount"]) == ("added", "New", 3)


async def test_removing_and_leaving_leave_entries(mali, anan, dao, group_id):
    await mali.delete(f"/conversations/{group_id}/members/{anan.user_id}")
    await dao.delete(f"/conversations/{group_id}/members/{dao.user_id}")

    entries = await list_messages(mali, group_id)

    assert [(each["kind"], each["subjectName"]) for each in entries] == [
        ("left", "Dao"),
        ("removed", "Anan"),
    ]


async def test_repeated_removal_leaves_one_entry(mali, anan, group_id):
    for _ in range(2):
        await mali.delete(f"/conversations/{group_id}/members/{anan.user_id}")

    assert len(await list_messages(mali, group_id)) == 1


async def test_group_change_is_not_unread(mali, anan, group_id):
    await anan.put(f"/conversations/{group_id}/name", json={"name": "Sales"})

    assert (await mali.get("/unread-chats")).json()["count"] == 0


async def test_group_change_cannot_be_deleted(anan, group_id):
    await anan.put(f"/conversations/{group_id}/name", json={"name": "Sales"})
    (entry,) = await list_messages(anan, group_id)

    assert (await anan.delete(f"/messages/{entry['id']}")).status_code == 409


async def test_ordinary_member_cannot_remove_another(anan, dao, group_id):
    response = await anan.delete(f"/conversations/{group_id}/members/{dao.user_id}")

    assert response.status_code == 409


async def test_ownership_passes_on_when_the_owner_leaves(mali, anan, dao, group_id):
    await mali.delete(f"/conversations/{group_id}/members/{mali.user_id}")

    detail = (await anan.get(f"/conversations/{group_id}")).json()

    assert detail["ownerId"] in (anan.user_id, dao.user_id)


async def test_partner_who_left_the_organisation_cannot_be_messaged(
    company, mali, anan, mali_socket
):
    direct_id = await create_conversation(mali, [anan])
    await company.update_membership(anan, status=MembershipStatus.REMOVED)

    reply = await emit_message(mali_socket, direct_id)

    assert reply["error"]["code"] == "chat_partner_left"


async def test_class_has_one_group(teacher, student, school_class):
    responses = [await open_class_chat(member, school_class) for member in (student, teacher)]

    assert len({response.json()["id"] for response in responses}) == 1


async def test_search_finds_a_renamed_class_by_its_new_name(teacher, school_class):
    conversation_id = (await open_class_chat(teacher, school_class)).json()["id"]
    body = {**school_class, "name": "Geometry"}
    (await teacher.put(f"/classes/{school_class['id']}", json=body)).raise_for_status()

    response = await teacher.get("/conversations", params={"search": "geometry"})

    assert [item["id"] for item in response.json()["items"]] == [conversation_id]


async def test_student_added_to_the_class_joins_its_group(school, teacher, school_class):
    await open_class_chat(teacher, school_class)
    new_student = await school.add_member(Role.STUDENT)

    url = f"/classes/{school_class['id']}/students"
    await teacher.post(url, json={"userIds": [new_student.user_id]})

    (summary,) = (await new_student.get("/conversations")).json()["items"]
    assert summary["name"] == school_class["name"]


async def test_student_removed_from_the_class_loses_its_group(student, school_class, runtime):
    conversation_id = (await open_class_chat(student, school_class)).json()["id"]

    async with open_unit_of_work(runtime) as uow:
        await uow.session.execute(delete(ClassMember).filter_by(user_id=student.user_id))

    assert (await student.get(f"/conversations/{conversation_id}")).status_code == 404


async def test_admin_outside_the_class_cannot_open_its_group(admin, school_class):
    response = await open_class_chat(admin, school_class)

    assert response.json()["code"] == "class_chat_members_only"
