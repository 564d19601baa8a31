from datetime import timedelta

import pytest

from tests.support.library import create_document, list_documents


def list_matches(parts):
    return [part["text"] for part in parts if part["isMatch"]]


@pytest.mark.parametrize(
    ("title", "search", "expected_match"),
    [
        ("ระเบียบการลาป่วยของครู", "ลาป่วย", "ลาป่วย"),
        ("การใช้น\u0e4d\u0e49\u0e32ดื่ม", "น้ำ", "น\u0e4d\u0e49\u0e32"),
        ("การใช้น\u0e33\u0e49ดื่ม", "น้ำ", "น\u0e33\u0e49"),
        ("เเบบฟอร์ม ๒๕๖๙", "แบบฟอร์ม  2569", "เเบบฟอร์ม ๒๕๖๙"),
        ("Wi-Fi Guide", "wi-fi", "Wi-Fi"),
        ("คู่มือ", "ค", "คู่"),
        ("ปลูกป่าชายเลน", "ป่า", "ป่า"),
        ("ชั้น ม.2 ห้อง 1", "ม.2 ห้", "ม.2 ห้"),
        ("ลด 50% (a+b)", "% (a+", "% (a+"),
    ],
)
async def test_substring_is_found_and_highlighted(
    editor, student, category_id, title, search, expected_match
):
    await create_document(editor, category_id, title)

    [item] = await list_documents(student, search=search)

    assert list_matches(item["titleParts"]) == [expected_match]
    assert "".join(part["text"] for part in item["titleParts"]) == title


async def test_match_in_an_article_has_a_short_excerpt(editor, student, category_id):
    await create_document(editor, category_id, body="ก" * 500 + " ยื่นใบ**รับรอง**แพทย์ " + "ข" * 500)

    [item] = await list_documents(student, search="ใบรับรองแพทย์")

    assert list_matches(item["excerptParts"]) == ["ใบรับรองแพทย์"]
    assert sum(len(part["text"]) for part in item["excerptParts"]) < 150


async def test_short_word_with_a_tone_mark_is_found_in_an_article(editor, category_id):
    await create_document(editor, category_id, "ก", body="ปลูกป่า")
    await create_document(editor, category_id, "ข", body="ป่วยบ้างบางท่าน")

    assert [item["title"] for item in await list_documents(editor, search="ป่า")] == ["ก"]


async def test_wildcards_are_literal(editor, category_id):
    await create_document(editor, category_id)

    assert await list_documents(editor, search="%") == []


@pytest.mark.parametrize("limit", [1, 2, 3])
async def test_pages_list_title_matches_first_and_each_once(editor, category_id, clock, limit):
    for title in ("ลา 1", "ข้อ 2", "ลา 3", "ข้อ 4"):
        clock.time += timedelta(minutes=1)
        await create_document(editor, category_id, title, body="การลา")
    titles, cursor = [], ""

    while cursor is not None:
        params = {"search": "ลา", "limit": limit, "cursor": cursor}
        page = (await editor.get("/library/documents", params=params)).json()
        titles += [item["title"] for item in page["items"]]
        cursor = page["nextCursor"]

    assert titles == ["ลา 3", "ลา 1", "ข้อ 4", "ข้อ 2"]


async def test_another_organisation_finds_nothing(editor, outsider, category_id):
    await create_document(editor, category_id)

    assert await list_documents(outsider, search="คู่มือ", categoryId=category_id) == []


@pytest.mark.parametrize(("search", "expected_count"), [("", 2), ("คู่มือ", 4)])
async def test_statement_count_is_fixed(
    editor, category_id, record_statements, search, expected_count
):
    for _ in range(3):
        await create_document(editor, category_id)

    with record_statements() as statements:
        await list_documents(editor, search=search)

    assert len(statements) == expected_count
