import asyncio
from uuid import uuid4

import pytest

from tests.support.work import apply_action, create_task


@pytest.fixture
async def task(manager, member):
    return await create_task(manager, member, priority="high")


async def test_history_records_each_step(task, manager, member):
    await apply_action(member, task, "submit")
    await apply_action(manager, task, "return", text="Add the prices")
    await apply_action(member, task, "start")
    await apply_action(member, task, "submit")

    detail = (await apply_action(manager, task, "approve")).json()

    expected_kinds = ["create", "start", "submit", "return", "start", "submit", "approve"]
    assert [event["kind"] for event in detail["events"]] == expected_kinds


async def test_each_action_moves_to_its_status(task, manager, member):
    responses = [
        await apply_action(member, task, "start"),
        await apply_action(member, task, "submit"),
        await apply_action(manager, task, "return", text="Add the prices"),
        await apply_action(member, task, "submit"),
        await apply_action(manager, task, "approve"),
    ]

    expected_statuses = ["inProgress", "submitted", "returned", "submitted", "approved"]
    assert [response.json()["status"] for response in responses] == expected_statuses


async def test_manager_can_download_a_submitted_file(task, manager, member):
    file = await member.upload_file(content=b"prices")
    await apply_action(member, task, "submit", fileIds=[file["id"]])

    events = (await manager.get(f"/tasks/{task['id']}")).json()["events"]

    assert (await manager.root.get(events[-1]["files"][0]["url"])).content == b"prices"


async def test_unsubmitted_task_cannot_be_approved(task, manager):
    response = await apply_action(manager, task, "approve")

    assert response.json()["code"] == "task_transition_invalid"


async def test_only_the_assignee_submits(task, manager):
    assert (await apply_action(manager, task, "submit")).json()["code"] == "task_action_not_allowed"


async def test_return_needs_a_reason(task, manager, member):
    await apply_action(member, task, "submit")

    response = await apply_action(manager, task, "return", text=" ")

    assert response.json()["code"] == "task_text_required"


async def test_manager_cannot_approve_their_own_submission(owner, manager):
    task = await create_task(owner, manager)
    await apply_action(manager, task, "submit")

    response = await apply_action(manager, task, "approve")

    assert response.json()["code"] == "task_action_not_allowed"


async def test_completed_personal_task_records_no_submission_or_approval(member):
    task = await create_task(member, member)

    detail = (await apply_action(member, task, "complete")).json()

    assert [event["kind"] for event in detail["events"]] == ["create", "complete"]


async def test_owner_reopens_a_completed_personal_task(member):
    task = await create_task(member, member)

    completed = (await apply_action(member, task, "complete")).json()
    reopened = (await apply_action(member, task, "reopen")).json()

    assert (completed["status"], reopened["status"]) == ("approved", "todo")


async def test_approved_task_from_someone_else_cannot_be_reopened(task, manager, member):
    await apply_action(member, task, "submit")
    await apply_action(manager, task, "approve")

    responses = [await apply_action(client, task, "reopen") for client in (member, manager)]

    assert {response.json()["code"] for response in responses} == {"task_action_not_allowed"}


async def test_assignee_cannot_complete_a_task_from_someone_else(task, member):
    response = await apply_action(member, task, "complete")

    assert response.json()["code"] == "task_action_not_allowed"


async def test_one_of_two_simultaneous_decisions_is_refused(task, owner, manager, member):
    await apply_action(member, task, "submit")

    responses = await asyncio.gather(
        apply_action(manager, task, "approve"), apply_action(owner, task, "return", text="No")
    )

    assert {response.json().get("code") for response in responses} == {
        None,
        "task_transition_invalid",
    }


async def test_retry_of_an_action_changes_nothing(task, member):
    event_id = str(uuid4())

    first, second = [await apply_action(member, task, "submit", id=event_id) for _ in range(2)]

    assert first.json() == second.json()


async def test_only_the_author_deletes_a_comment(task, manager, member):
    comment = (await apply_action(member, task, "comment", text="Hi")).json()["events"][-1]
    url = f"/tasks/{task['id']}"

    event_counts = []
    for client in (manager, member):
        await client.delete(f"{url}/comments/{comment['id']}")
        event_counts.append(len((await client.get(url)).json()["events"]))

    assert event_counts == [2, 1]


async def test_task_is_hidden_from_colleagues_and_outsiders(task, colleague, outsider):
    responses = [await client.get(f"/tasks/{task['id']}") for client in (colleague, outsider)]

    assert [response.status_code for response in responses] == [404, 404]


async def test_only_a_self_assigned_task_is_personal(task, member):
    personal_task = await create_task(member, member)

    items = (await member.get("/tasks")).json()["items"]

    expected = {task["id"]: False, personal_task["id"]: True}
    assert {item["id"]: item["isPersonal"] for item in items} == expected
