from datetime import timedelta
from uuid import uuid4

import pytest


async def create_card(owner, kind, *items):
    url = f"/cards/{uuid4()}"
    response = await owner.put(url, json={"kind": kind, "title": "Card"})
    for item in items:
        response = await owner.put(f"{url}/items/{uuid4()}", json=item)
    return response.json()


async def reorder_card(owner, card, indexes):
    item_ids = [card["items"][index]["id"] for index in indexes]
    return (await owner.put(f"/cards/{card['id']}/order", json={"itemIds": item_ids})).json()[
        "items"
    ]


def build_entry(text, at, weekday=1, **overrides):
    return {"text": text, "at": at, "weekday": weekday, **overrides}


async def test_reorder_keeps_an_item_that_it_does_not_name(member):
    card = await create_card(member, "checklist", {"text": "a"}, {"text": "b"}, {"text": "c"})

    assert [item["text"] for item in await reorder_card(member, card, [1, 0])] == ["b", "a", "c"]


async def test_moved_timetable_entry_takes_the_time_of_its_position(member):
    card = await create_card(
        member, "timetable", build_entry("Maths", "08:30"), build_entry("Art", "10:00")
    )

    items = await reorder_card(member, card, [1, 0])

    assert [(item["text"], item["at"]) for item in items] == [("Art", "08:30"), ("Maths", "10:00")]


@pytest.mark.parametrize(
    ("kind", "item", "expected_done"),
    [("timetable", build_entry("Maths", "08:30"), False), ("checklist", {"text": "a"}, True)],
)
async def test_only_a_timetable_tick_expires_next_week(member, clock, kind, item, expected_done):
    await create_card(member, kind, {**item, "done": True})
    clock.advance(timedelta(days=7))

    assert (await member.get("/cards")).json()[0]["items"][0]["done"] is expected_done


async def test_home_lists_the_next_entry_of_a_timetable(member):
    entries = [
        build_entry("past", "08:30"),
        build_entry("later", "13:00"),
        build_entry("next", "10:00"),
    ]
    await create_card(member, "timetable", *entries, build_entry("Tuesday", "09:30", weekday=2))

    agenda = (await member.get("/home")).json()["agenda"]

    assert [item["title"] for item in agenda] == ["next"]


async def test_home_lists_a_follow_up_dated_today(member):
    await create_card(member, "followup", {"text": "call", "at": "2027-01-11"}, {"text": "undated"})

    agenda = (await member.get("/home")).json()["agenda"]

    assert [item["title"] for item in agenda] == ["call"]


@pytest.mark.parametrize(
    ("kind", "item"),
    [
        ("timetable", build_entry("a", "24:00")),
        ("timetable", {"text": "a", "at": "08:30"}),
        ("followup", {"text": "a", "at": "2570-01-10"}),
        ("checklist", {"text": "a", "at": "08:30"}),
    ],
)
async def test_schedule_must_suit_the_kind(member, kind, item):
    assert (await create_card(member, kind, item))["code"] == "card_schedule_invalid"


async def test_admins_cannot_change_the_card_of_a_member(member, owner, outsider):
    card = await create_card(member, "checklist")

    responses = [
        await client.put(f"/cards/{card['id']}", json=card) for client in (owner, outsider)
    ]

    assert [response.status_code for response in responses] == [404, 404]


async def test_list_of_an_admin_leaves_out_the_cards_of_members(member, owner):
    await create_card(member, "checklist")

    assert (await owner.get("/cards")).json() == []
