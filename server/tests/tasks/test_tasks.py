from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from rabiang.organisations.models import Role
from rabiang.sweeps import run_sweeps
from tests.support.work import apply_action, create_task

DUE_TODAY = "2027-01-11T17:00:00+07:00"


async def list_titles(client, **query):
    return [task["title"] for task in (await client.get("/tasks", params=query)).json()["items"]]


async def reassign_task(manager, task, assignee):
    body = {"title": task["title"], "assigneeId": assignee.user_id}
    return await manager.put(f"/tasks/{task['id']}", json=body)


async def test_pages_follow_due_time_then_priority(manager, member):
    await create_task(manager, member, title="undated")
    await create_task(manager, member, title="tomorrow", dueAt="2027-01-12T09:00:00+07:00")
    await create_task(manager, member, title="low", dueAt=DUE_TODAY, priority="low")
    await create_task(manager, member, title="urgent", dueAt=DUE_TODAY, priority="urgent")

    cursor = (await member.get("/tasks", params={"limit": 1})).json()["nextCursor"]

    assert await list_titles(member, limit=1) == ["urgent"]
    assert await list_titles(member, cursor=cursor) == ["low", "tomorrow", "undated"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({"scope": "mine"}, ["own"]),
        ({"scope": "assignedByMe"}, ["delegated"]),
        ({"scope": "all", "priority": "high"}, ["delegated"]),
        ({"scope": "all", "status": "inProgress"}, ["own"]),
        ({"scope": "all", "search": "DELEG"}, ["delegated"]),
    ],
)
async def test_list_is_filtered(owner, manager, member, query, expected_titles):
    await apply_action(manager, await create_task(owner, manager, title="own"), "start")
    await create_task(manager, member, title="delegated", priority="high")

    assert await list_titles(manager, **query) == expected_titles


async def test_list_takes_one_statement_after_the_caller(manager, member, record_statements):
    for _ in range(3):
        await create_task(manager, member)

    with record_statements() as statements:
        await member.get("/tasks")

    assert len(statements) == 2


async def test_member_cannot_assign_to_a_colleague(member, colleague):
    body = {"id": str(uuid4()), "title": "Mine", "assigneeId": colleague.user_id}

    assert (await member.post("/tasks", json=body)).status_code == 403


async def test_reassigned_task_starts_again(manager, member, colleague):
    task = await create_task(manager, member)
    await apply_action(member, task, "start")

    assert (await reassign_task(manager, task, colleague)).json()["status"] == "todo"


async def test_submitted_task_cannot_be_reassigned(manager, member, colleague):
    task = await create_task(manager, member)
    await apply_action(member, task, "submit")

    assert (await reassign_task(manager, task, colleague)).json()["code"] == "task_assignee_locked"


async def test_deleted_task_leaves_the_list(manager, member):
    task = await create_task(manager, member)

    await manager.delete(f"/tasks/{task['id']}")

    assert await list_titles(member) == []


def list_pushed_paths(pushes, member):
    return [payload.path for user_id, payload in pushes if str(user_id) == member.user_id]


async def test_reassignment_notifies_the_former_assignee(manager, member, colleague, pushes):
    task = await create_task(manager, member)
    pushes.clear()

    await reassign_task(manager, task, colleague)

    assert list_pushed_paths(pushes, member) == ["tasks"]


async def test_deletion_notifies_the_assignee(manager, member, pushes):
    task = await create_task(manager, member)
    pushes.clear()

    await manager.delete(f"/tasks/{task['id']}")

    assert list_pushed_paths(pushes, member) == ["tasks"]


async def test_reminder_is_sent_once_an_hour_before(manager, member, clock, runtime, pushes):
    task = await create_task(manager, member, dueAt=DUE_TODAY)
    pushes.clear()
    clock.advance(timedelta(hours=7))

    await run_sweeps(runtime)
    await run_sweeps(runtime)

    assert [payload.path for _, payload in pushes] == [f"tasks/{task['id']}"]


async def test_home_lists_a_task_due_today(manager, member):
    await create_task(manager, member, title="today", dueAt=DUE_TODAY)
    await create_task(manager, member, title="tomorrow", dueAt="2027-01-12T00:00:00+07:00")

    assert [item["title"] for item in (await member.get("/home")).json()["agenda"]] == ["today"]


async def test_reminder_push_has_the_time_that_the_phone_scheduled(
    manager, member, clock, runtime, pushes
):
    task = await create_task(manager, member, dueAt=DUE_TODAY)
    clock.advance(timedelta(hours=7, seconds=15))

    await run_sweeps(runtime)

    assert pushes[-1][1].remind_at == datetime.fromisoformat(task["remindAt"])


async def test_phone_schedules_no_reminder_when_pushes_reach_a_closed_app(
    manager, member, runtime, monkeypatch
):
    monkeypatch.setattr(runtime.adapters.push_sender, "reaches_closed_app", True)
    await create_task(manager, member, dueAt=DUE_TODAY)

    (task,) = (await member.get("/tasks")).json()["items"]

    assert task["remindAt"] is None


async def test_search_finds_the_tasks_of_an_assignee_by_name(company, manager, member):
    await create_task(manager, member, title="other")
    await create_task(manager, await company.add_member(Role.MEMBER, "ปวีณา คงเจริญ"), title="hers")

    assert await list_titles(manager, scope="all", search="ปวีณา") == ["hers"]


@pytest.mark.parametrize("search", ["ป", "ป่", "ป่า", "่าไ", "าไม้ 5", "5%", "_", "\\"])
async def test_search_matches_any_substring(manager, member, search):
    title = "ป่าไม้ 5% a_b\\c"
    await create_task(manager, member, title=title)
    await create_task(manager, member, title="ราคา 50")

    assert await list_titles(manager, scope="all", search=search) == [title]


async def test_search_pages_merge_title_and_name_matches(company, manager, member):
    assignee = await company.add_member(Role.MEMBER, "ปวีณา")
    for day, title, person in [
        (12, "ปวีณา 1", member),
        (13, "2", assignee),
        (14, "ปวีณา 3", assignee),
    ]:
        await create_task(manager, person, title=title, dueAt=f"2027-01-{day}T12:00:00Z")
    titles, params = [], {"scope": "all", "search": "ปวีณา", "limit": 1}

    while params.get("cursor", True):
        page = (await manager.get("/tasks", params=params)).json()
        titles += [task["title"] for task in page["items"]]
        params["cursor"] = page["nextCursor"]

    assert titles == ["ปวีณา 1", "2", "ปวีณา 3"]


async def test_search_page_starts_with_the_soonest_match(manager, member):
    for day in (15, 13, 16, 12, 14):
        await create_task(manager, member, title=f"report {day}", dueAt=f"2027-01-{day}T12:00:00Z")

    assert await list_titles(manager, scope="all", search="report", limit=1) == ["report 12"]


async def test_search_follows_a_changed_title(manager, member):
    task = await create_task(manager, member)

    await manager.put(
        f"/tasks/{task['id']}", json={"title": "ใบราคา", "assigneeId": member.user_id}
    )

    assert await list_titles(member, search="ราคา") == ["ใบราคา"]


async def test_approved_tasks_come_last_with_the_latest_first(manager, member, clock):
    for title in ("earlier", "later"):
        task = await create_task(manager, member, title=title, dueAt=DUE_TODAY)
        await apply_action(member, task, "submit")
        await apply_action(manager, task, "approve")
        clock.advance(timedelta(minutes=1))
    await create_task(manager, member, title="undated")

    assert await list_titles(member) == ["undated", "later", "earlier"]
