from datetime import timedelta

import pytest

from tests.support.portal import build_item_body, create_item, list_items


@pytest.fixture
async def item_url(admin):
    return f"/portal/items/{await create_item(admin)}"


async def get_item(member, path="/portal"):
    [item] = await list_items(member, path)
    return item


async def test_favourite_is_personal(item_url, student, teacher):
    await student.put(f"{item_url}/favourite")

    assert (await get_item(student))["favouritedAt"] is not None
    assert (await get_item(teacher))["favouritedAt"] is None


async def test_opening_clears_the_new_mark(item_url, student):
    assert (await get_item(student))["isNew"] is True

    await student.post(f"{item_url}/opens")

    assert (await get_item(student))["isNew"] is False


@pytest.mark.usefixtures("item_url")
async def test_new_mark_ends_after_a_week(student, clock):
    clock.time += timedelta(days=7)

    assert (await get_item(student))["isNew"] is False


async def test_recent_open_count_covers_30_days(item_url, admin, student, clock):
    await student.post(f"{item_url}/opens")
    clock.time += timedelta(days=30)
    await student.post(f"{item_url}/opens")

    item = await get_item(admin, "/portal/management")

    assert (item["openCount"], item["recentOpenCount"]) == (2, 1)


async def test_admin_does_not_see_who_opened_or_reported(item_url, admin, student):
    for action in ("opens", "reports"):
        (await student.post(f"{item_url}/{action}")).raise_for_status()

    assert student.user_id not in str(await get_item(admin, "/portal/management"))


async def test_reports_count_each_member_once(item_url, admin, student, teacher):
    for member in (student, student, teacher):
        await member.post(f"{item_url}/reports")

    assert (await get_item(admin, "/portal/management"))["reportCount"] == 2


async def test_only_the_first_report_notifies_the_admin(item_url, admin, student, teacher, pushes):
    for member in (student, teacher):
        await member.post(f"{item_url}/reports")

    assert [str(user_id) for user_id, _ in pushes] == [admin.user_id]


async def test_changing_the_address_clears_its_reports(item_url, admin, student):
    await student.post(f"{item_url}/reports")

    await admin.put(item_url, json=build_item_body(url="example.org"))

    assert (await get_item(admin, "/portal/management"))["reportCount"] == 0
