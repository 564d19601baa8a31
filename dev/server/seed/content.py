"""Original demo lessons, published by the demo school as an approved publisher."""

from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from dev.server.seed.demo import Demo
from rabiang.content.publishers import set_publisher_approval
from rabiang.core.unit_of_work import open_unit_of_work

LESSON_DIRECTORY = Path(__file__).with_name("lessons")
MATHS = {"learningArea": "mathematics", "subject": "คณิตศาสตร์"}
PYTHAGORAS_UNIT = {
    **MATHS,
    "unit": "หน่วยที่ 1 ทฤษฎีบทพีทาโกรัส",
    "standardCodes": ["ค 2.2"],
    "indicator": "ค 2.2 ม.2/5",
}
NUMBERS_UNIT = {**MATHS, "unit": "หน่วยที่ 2 จำนวนจริง", "standardCodes": ["ค 1.1"]}
SCIENCE_UNIT = {
    "learningArea": "science",
    "subject": "วิทยาศาสตร์",
    "unit": "หน่วยที่ 1 การแยกสาร",
    "standardCodes": ["ว 2.1"],
}
THAI_UNIT = {
    "learningArea": "thai",
    "subject": "ภาษาไทย",
    "unit": "หน่วยที่ 1 การสร้างคำ",
    "standardCodes": ["ท 4.1"],
}
ENGLISH_UNIT = {
    "learningArea": "foreignLanguages",
    "subject": "ภาษาอังกฤษ",
    "unit": "Unit 1 Last weekend",
    "standardCodes": ["ต 1.3"],
}
# File name, title, tags.
ARTICLES = [
    ("pythagoras", "ทฤษฎีบทพีทาโกรัสและการนำไปใช้", PYTHAGORAS_UNIT),
    ("converse", "บทกลับของพีทาโกรัส", PYTHAGORAS_UNIT),
    ("square-roots", "การหารากที่สอง", NUMBERS_UNIT),
    ("distillation", "การแยกสารด้วยการกลั่น", SCIENCE_UNIT),
    ("compound-words", "คำสมาสและคำสนธิ", THAI_UNIT),
    ("past-simple", "เล่าเรื่องเมื่อวานด้วย Past Simple", ENGLISH_UNIT),
]
VIDEO_FRACTIONS = [0.6, 1, 1, 0.35, 1, 0, 1, 1, 0.8, 0, 1, 1]


async def save_item(demo: Demo, fields: dict[str, Any], *, is_published: bool = True) -> str:
    editor = demo.people["editor"]
    item_id = str(uuid4())
    body = {"level": "M2", "source": "กลุ่มสาระการเรียนรู้ของโรงเรียน", "licence": "ccBy", **fields}
    await editor.call_api("PUT", f"/content-items/{item_id}", body)
    if is_published:
        await editor.call_api("POST", f"/content-items/{item_id}/publish")
    return item_id


async def upload_lesson_file(demo: Demo, name: str) -> str:
    return await demo.people["editor"].upload_file(name, (LESSON_DIRECTORY / name).read_bytes())


def read_article(name: str) -> str:
    return (LESSON_DIRECTORY / f"{name}.md").read_text(encoding="utf-8")


async def seed_items(demo: Demo) -> dict[str, str]:
    video = {
        **PYTHAGORAS_UNIT,
        "kind": "video",
        "title": "เห็นภาพพีทาโกรัสจากการนับช่อง",
        "summary": "สร้างรูปสี่เหลี่ยมจัตุรัสบนด้านทั้งสาม แล้วนับช่องเพื่อดูว่าพื้นที่สัมพันธ์กันอย่างไร",
        "videoFileId": await upload_lesson_file(demo, "pythagoras.mp4"),
        "coverFileId": await upload_lesson_file(demo, "pythagoras-cover.webp"),
    }
    item_ids = {"video": await save_item(demo, video)}
    triangle_id = await upload_lesson_file(demo, "right-triangle.png")
    for name, title, tags in ARTICLES:
        markdown = read_article(name).replace("TRIANGLE", triangle_id)
        article = {**tags, "kind": "article", "title": title, "bodyMarkdown": markdown}
        item_ids[name] = await save_item(demo, article)
    draft = {
        "kind": "article",
        "title": "สมบัติของเลขยกกำลัง",
        "bodyMarkdown": read_article("exponents"),
    }
    await save_item(demo, {**NUMBERS_UNIT, **draft}, is_published=False)
    # The exams seed adds its questions and publishes it.
    past_exam = {"kind": "pastExam", "title": "ข้อสอบเก่า คณิตศาสตร์ ม.2", "timeLimitMin": 30}
    item_ids["past-exam"] = await save_item(
        demo, {**MATHS, **past_exam, "unit": "หน่วยที่ 3 ทบทวนก่อนสอบ"}, is_published=False
    )
    return item_ids


async def seed_study(demo: Demo, item_ids: dict[str, str]) -> None:
    assignment = {
        "classIds": [demo.record_ids["maths_class"]],
        "itemIds": [item_ids["video"]],
        "unit": "ทฤษฎีบทพีทาโกรัส",
        "dueAt": demo.get_local_time(0, 23, 59).isoformat(),
    }
    await demo.people["teacher"].call_api("POST", "/lesson-assignments", assignment)
    student = demo.people["student"]
    for classmate, fraction in zip(demo.students, VIDEO_FRACTIONS, strict=False):
        body = {"fraction": fraction}
        await classmate.call_api("PUT", f"/lessons/{item_ids['video']}/progress", body)
    for name in ("compound-words", "converse"):
        finish = {"fraction": 1, "isFinished": True}
        await student.call_api("PUT", f"/lessons/{item_ids[name]}/progress", finish)
    for name in ("pythagoras", "distillation"):
        await student.call_api("PUT", f"/lessons/{item_ids[name]}/bookmark")
    report = {"reason": "incorrect", "note": "อยากให้เพิ่มว่าจำนวนลบไม่มีรากที่สองที่เป็นจำนวนจริงค่ะ"}
    await student.call_api("POST", f"/lessons/{item_ids['square-roots']}/reports", report)


async def seed_domain(demo: Demo) -> None:
    async with open_unit_of_work(demo.app.state.runtime) as uow:
        org_id = UUID(demo.people["editor"].org_id)
        await set_publisher_approval(uow.session, org_id, is_approved=True)
    item_ids = await seed_items(demo)
    await seed_study(demo, item_ids)
    demo.record_ids["video_lesson"] = item_ids["video"]
    demo.record_ids["article_lesson"] = item_ids["pythagoras"]
    demo.record_ids["past_exam"] = item_ids["past-exam"]
