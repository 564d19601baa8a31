from pathlib import Path
from uuid import uuid4

from dev.server.seed.demo import Demo, DemoPerson
from dev.server.seed.media import draw_campus_map

ARTICLE_DIRECTORY = Path(__file__).with_name("library_articles")

# Editor's login, name, icon, tone and documents.
# A document is its title, its article (None for a PDF) and its age in days.
CATEGORIES: list[tuple[str, str, str, str, list[tuple[str, str | None, int]]]] = [
    ("editor", "ระเบียบโรงเรียน", "rules", "indigo", [("ระเบียบการลาป่วยของครู", "teacher-leave", 1)]),
    ("editor", "สำหรับผู้ปกครอง", "people", "pink", [("การลาเรียนของนักเรียน", "student-leave", 9)]),
    (
        "editor",
        "คู่มือ",
        "book",
        "amber",
        [("คู่มือเรียนออนไลน์", "online-class", 15), ("ผังอาคารเรียนและห้องพิเศษ", None, 30)],
    ),
    ("editor", "ความปลอดภัย", "safety", "green", [("ผังจุดรวมพลเมื่อเกิดเหตุฉุกเฉิน", None, 4)]),
    ("owner", "นโยบายบริษัท", "work", "blue", [("แนวทางการทำงานจากบ้าน", "remote-work", 6)]),
]


async def add_document(
    editor: DemoPerson, category_id: str, title: str, article: str | None
) -> None:
    if article:
        body = (ARTICLE_DIRECTORY / f"{article}.md").read_text(encoding="utf-8")
        fields = {"kind": "article", "body": body}
    else:
        file_id = await editor.upload_file(f"{title}.pdf", draw_campus_map("PDF"))
        fields = {"kind": "pdf", "fileId": file_id}
    document = {"id": str(uuid4()), "title": title, "categoryId": category_id, **fields}
    await editor.call_api("POST", "/library/documents", document)


async def seed_domain(demo: Demo) -> None:
    for login, name, icon, tone, documents in CATEGORIES:
        editor = demo.people[login]
        category = {"id": str(uuid4()), "name": name, "icon": icon, "tone": tone}
        await editor.call_api("POST", "/library/categories", category)
        for title, article, age_days in documents:
            with demo.shift_clock(demo.get_local_time(-age_days, 10)):
                await add_document(editor, category["id"], title, article)
