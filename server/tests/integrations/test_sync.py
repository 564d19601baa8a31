from sqlalchemy import update

from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.tasks.models import Task
from tests.support.work import (
    apply_action,
    check_in,
    create_expired_session,
    create_form,
    create_task,
    decide_correction,
    decide_form,
    request_correction,
    submit_form,
    work_shift,
)


async def put_task(system, assignee, **overrides):
    body = {"title": "Invoice", "assigneeId": assignee.user_id, **overrides}
    return await system.put("/integration/tasks/JOB-1", json=body)


async def read_changes(system, feed, **query):
    return (
        (await system.get(f"/integration/changes/{feed}", params=query)).raise_for_status().json()
    )


async def test_second_put_updates_the_same_task(system, member):
    await put_task(system, member)

    await put_task(system, member, title="Receipt")

    assert [task["title"] for task in (await member.get("/tasks")).json()["items"]] == ["Receipt"]


async def test_task_names_and_links_its_source(system, member):
    task = (await put_task(system, member, sourceUrl="erp.example.com/1")).json()

    detail = (await member.get(f"/tasks/{task['id']}")).json()

    assert (detail["sourceName"], detail["sourceUrl"]) == ("ERP", "https://erp.example.com/1")


async def test_unchanged_put_is_not_a_change(system, member):
    await put_task(system, member)
    cursor = (await read_changes(system, "tasks"))["cursor"]

    await put_task(system, member)

    assert (await read_changes(system, "tasks", cursor=cursor))["items"] == []


async def test_task_cannot_be_assigned_outside_the_organisation(system, outsider):
    assert (await put_task(system, outsider)).json()["code"] == "member_unavailable"


async def test_feed_reports_a_status_change(system, manager, member):
    task = await create_task(manager, member)
    cursor = (await read_changes(system, "tasks"))["cursor"]

    await apply_action(member, task, "submit")

    page = await read_changes(system, "tasks", cursor=cursor)
    assert [item["status"] for item in page["items"]] == ["submitted"]


async def test_feed_reports_a_deletion(system, manager, member):
    task = await create_task(manager, member)
    cursor = (await read_changes(system, "tasks"))["cursor"]

    await manager.delete(f"/tasks/{task['id']}")

    page = await read_changes(system, "tasks", cursor=cursor)
    assert page["items"][0]["deletedAt"] is not None


async def test_change_that_commits_after_a_later_one_is_not_missed(
    system, runtime, manager, member
):
    slow_task = await create_task(manager, member)
    async with open_unit_of_work(runtime) as uow:
        await uow.session.execute(
            update(Task).where(Task.id == slow_task["id"]).values(title="slow")
        )
        await create_task(manager, member, title="fast")
        first_page = await read_changes(system, "tasks")

    second_page = await read_changes(system, "tasks", cursor=first_page["cursor"])

    assert [item["title"] for item in first_page["items"]] == ["fast"]
    assert [item["title"] for item in second_page["items"]] == ["slow"]


async def test_pages_hold_each_change_once(system, manager, member, outsider):
    await create_task(outsider, outsider)
    expected_ids = [(await create_task(manager, member))["id"] for _ in range(7)]

    task_ids, page = [], {"cursor": 0, "hasMore": True}
    while page["hasMore"]:
        page = await read_changes(system, "tasks", cursor=page["cursor"], limit=2)
        task_ids += [item["id"] for item in page["items"]]

    assert sorted(task_ids) == sorted(expected_ids)


async def test_repeated_cursor_returns_the_same_page(system, manager, member):
    await create_task(manager, member)

    assert await read_changes(system, "tasks") == await read_changes(system, "tasks")


async def test_form_feed_holds_only_approved_responses(system, manager, member):
    form = await create_form(manager, "text")
    approved, rejected, _ = [(await submit_form(member, form, "Flu")).json() for _ in range(3)]
    await decide_form(manager, approved, True)
    await decide_form(manager, rejected, False)

    assert [item["id"] for item in (await read_changes(system, "forms"))["items"]] == [
        approved["id"]
    ]


async def test_hours_feed_splits_ended_sessions_by_day(system, member, clock):
    await work_shift(member, clock, "2027-01-11T22:00:00+07:00", "2027-01-12T02:30:00+07:00")
    await check_in(member)

    items = (await read_changes(system, "hours"))["items"]

    assert [item["secondsByDay"] for item in items] == [{"2027-01-11": 7_200, "2027-01-12": 9_000}]


async def test_corrected_session_is_reported_again(system, manager, member, clock):
    session_url = await create_expired_session(member, clock)
    cursor = (await read_changes(system, "hours"))["cursor"]
    await request_correction(member, session_url)
    await decide_correction(manager, session_url, True)

    [item] = (await read_changes(system, "hours", cursor=cursor))["items"]

    assert item["secondsByDay"] == {"2027-01-11": 8 * 3_600}
