import pytest

from tests.support.work import apply_action, create_task


@pytest.fixture
async def task(manager, member):
    return await create_task(manager, member)


async def remove_members(owner, *members):
    for member in members:
        (await owner.delete(f"/members/{member.user_id}")).raise_for_status()


async def list_unassigned_ids(client):
    tasks = (await client.get("/tasks")).json()["items"]
    return [task["id"] for task in tasks if task["needsAssignee"]]


async def test_open_task_moves_to_the_list_of_its_creator(task, owner, manager, member):
    await remove_members(owner, member)

    assert await list_unassigned_ids(manager) == [task["id"]]


async def test_creator_is_notified(task, owner, manager, member, pushes):
    pushes.clear()

    await remove_members(owner, member)

    assert [(str(user_id), push.path) for user_id, push in pushes] == [
        (manager.user_id, f"tasks/{task['id']}")
    ]


async def test_task_moves_to_an_admin_when_its_creator_left_first(task, owner, manager, member):
    await remove_members(owner, manager, member)

    assert await list_unassigned_ids(owner) == [task["id"]]


async def test_task_moves_on_when_its_creator_leaves_later(task, owner, manager, member):
    await remove_members(owner, member, manager)

    assert await list_unassigned_ids(owner) == [task["id"]]


async def test_admin_can_reassign_a_task_of_a_departed_creator(
    task, owner, manager, member, colleague
):
    await remove_members(owner, manager, member)
    body = {"title": task["title"], "assigneeId": colleague.user_id}

    detail = (await owner.put(f"/tasks/{task['id']}", json=body)).json()

    assert (detail["assignee"]["id"], detail["needsAssignee"]) == (colleague.user_id, False)


async def test_personal_task_is_not_moved(owner, member):
    await create_task(member, member)

    await remove_members(owner, member)

    assert await list_unassigned_ids(owner) == []


async def test_submitted_task_still_waits_for_approval(task, owner, manager, member):
    await apply_action(member, task, "submit")

    await remove_members(owner, member)

    assert (await manager.get(f"/tasks/{task['id']}")).json()["status"] == "submitted"


async def test_task_returned_to_a_departed_member_moves_to_its_creator(
    task, owner, manager, member
):
    await apply_action(member, task, "submit")
    await remove_members(owner, member)

    await apply_action(manager, task, "return", text="Add the prices")

    assert await list_unassigned_ids(manager) == [task["id"]]
