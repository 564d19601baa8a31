import asyncio
from uuid import uuid4

import pytest

from rabiang.organisations.models import Role
from rabiang.portal import ordering
from rabiang.portal.models import PortalItem
from tests.support.files import upload_image
from tests.support.portal import (
    build_item_body,
    create_item,
    create_section,
    list_items,
    list_titles,
    post_item,
)

UNSAFE_ADDRESSES = [
    "javascript:alert(1)",
    " JavaScript:alert(1)",
    "data:text/html,x",
    "file:///notes.txt",
    "intent://scan#Intent;end",
]


async def test_address_is_normalised_and_its_host_stays_readable(admin):
    await create_item(admin, url="  ตัวอย่าง.example/ข่าว ")

    [item] = await list_items(admin)

    assert item["url"].startswith("https://xn--")
    assert item["host"] == "ตัวอย่าง.example"


@pytest.mark.parametrize("field", ["url", "appUrl", "iosStoreUrl"])
@pytest.mark.parametrize("address", UNSAFE_ADDRESSES)
async def test_unsafe_address_is_refused_at_its_field(admin, field, address):
    response = await post_item(admin, **{"kind": "app", "appUrl": "notes://", field: address})

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_app_needs_a_fallback(admin):
    response = await post_item(admin, kind="app", appUrl="notes://", url=None)

    assert response.json()["field"] == "url"


async def test_until_before_from_is_refused(admin):
    response = await post_item(admin, showFrom="2027-02-02", showUntil="2027-02-01")

    assert response.json()["code"] == "portal_dates_reversed"


async def test_member_can_download_uploaded_media(admin, student):
    file = await admin.upload_file("map.pdf", b"%PDF-1.4")
    await create_item(admin, kind="media", mediaFileId=file["id"])

    [item] = await list_items(student)

    assert item["mediaType"] == "pdf"
    assert (await student.root.get(item["mediaFile"]["url"])).content == b"%PDF-1.4"


async def test_file_that_is_not_media_is_refused(admin):
    response = await post_item(admin, kind="media", mediaFileId=(await admin.upload_file())["id"])

    assert response.json()["code"] == "portal_unsupported_media"


async def test_file_of_another_member_is_refused(admin, student):
    response = await post_item(admin, imageFileId=(await upload_image(student))["id"])

    assert response.json()["code"] == "file_unavailable"


async def test_second_admin_keeps_the_first_admins_image(school, admin):
    image_id = (await upload_image(admin))["id"]
    item_id = await create_item(admin, imageFileId=image_id)
    second_admin = await school.add_member(Role.ADMIN)

    await second_admin.put(
        f"/portal/items/{item_id}", json=build_item_body("New", imageFileId=image_id)
    )

    [item] = await list_items(admin)
    assert (item["title"], "thumbnail=true" in item["thumbnailUrl"]) == ("New", True)


async def test_repeated_create_makes_one_item(admin):
    await post_item(admin, id=await create_item(admin))

    assert await list_titles(admin) == ["Calendar"]


async def test_undo_restores_an_item_at_its_position(admin):
    item_ids = [await create_item(admin, title) for title in "ABC"]
    await admin.delete(f"/portal/items/{item_ids[1]}")
    assert await list_titles(admin) == ["A", "C"]

    await admin.post(f"/portal/items/{item_ids[1]}/restore")

    assert await list_titles(admin) == ["A", "B", "C"]


async def test_deleted_section_keeps_its_items_and_regains_them_on_undo(admin):
    section_id = await create_section(admin)
    await create_item(admin, sectionId=section_id)
    await admin.delete(f"/portal/sections/{section_id}")
    assert (await list_items(admin))[0]["sectionId"] is None

    await admin.post(f"/portal/sections/{section_id}/restore")

    assert (await list_items(admin))[0]["sectionId"] == section_id


async def test_concurrent_moves_all_take_effect(school, admin):
    second_admin = await school.add_member(Role.ADMIN)
    a, b, _, d = [await create_item(admin, title) for title in "ABCD"]

    await asyncio.gather(
        admin.post(f"/portal/items/{d}/move", json={"afterId": None}),
        second_admin.post(f"/portal/items/{a}/move", json={"afterId": b}),
        create_item(second_admin, "E"),
    )

    assert await list_titles(admin) == list("DBACE")


async def test_item_moves_into_another_section(admin):
    section_id = await create_section(admin)
    moved_id = await create_item(admin, "A")
    after_id = await create_item(admin, "B", sectionId=section_id)

    move = {"afterId": after_id, "sectionId": section_id}
    await admin.post(f"/portal/items/{moved_id}/move", json=move)

    items = await list_items(admin)
    assert [(item["title"], item["sectionId"]) for item in items] == [
        ("B", section_id),
        ("A", section_id),
    ]


async def test_item_does_not_move_into_a_section_of_another_organisation(admin, outsider):
    move = {"afterId": None, "sectionId": await create_section(outsider)}

    response = await admin.post(f"/portal/items/{await create_item(admin)}/move", json=move)

    assert response.json()["code"] == "portal_section_gone"


async def test_section_moves(admin):
    await create_section(admin, "A")
    await admin.post(
        f"/portal/sections/{await create_section(admin, 'B')}/move", json={"afterId": None}
    )

    sections = (await admin.get("/portal/management")).json()["sections"]

    assert [section["title"] for section in sections] == ["B", "A"]


async def test_item_past_the_limit_is_refused(admin, monkeypatch):
    monkeypatch.setitem(ordering.LIMITS, PortalItem, (1, ordering.LIMITS[PortalItem][1]))
    await create_item(admin)

    assert (await post_item(admin)).json()["code"] == "portal_full"


async def test_teacher_cannot_manage(teacher):
    assert (await post_item(teacher)).status_code == 403


@pytest.mark.parametrize(
    "route",
    [
        "PUT items/{item}",
        "DELETE items/{item}",
        "POST items/{item}/restore",
        "POST items/{item}/move",
        "POST items/{item}/opens",
        "DELETE items/{item}/reports",
        "PUT sections/{section}",
        "DELETE sections/{section}",
        "POST sections/{section}/restore",
        "POST sections/{section}/move",
    ],
)
async def test_record_of_another_organisation_is_not_found(admin, outsider, route):
    ids = {"item": await create_item(admin), "section": await create_section(admin)}
    method, path = route.format(**ids).split()

    response = await outsider.request(method, f"/portal/{path}", json=build_item_body(afterId=None))

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/portal", "/portal/management"])
async def test_portal_loads_in_four_statements(admin, record_statements, path):
    for _ in range(3):
        fields = {
            "sectionId": await create_section(admin),
            "mediaFileId": (await upload_image(admin))["id"],
        }
        await create_item(admin, kind="media", **fields)

    with record_statements() as statements:
        await admin.get(path)

    assert len(statements) == 4


async def test_repeated_batch_adds_each_link_once(admin):
    links = [{"id": str(uuid4()), "title": title, "url": "example.com"} for title in "AB"]

    for _ in range(2):
        (await admin.post("/portal/links", json={"links": links})).raise_for_status()

    assert await list_titles(admin) == ["A", "B"]


async def test_pasted_link_that_is_already_in_the_portal_is_marked(admin):
    await create_item(admin)

    response = await admin.post("/portal/links/preview", json={"text": "example.com\nexample.org"})

    assert [link["status"] for link in response.json()] == ["duplicate", "new"]


async def test_pasting_too_many_links_is_refused(admin):
    response = await admin.post("/portal/links/preview", json={"text": "example.com\n" * 101})

    assert response.json()["code"] == "portal_too_many_links"
