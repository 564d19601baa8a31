from datetime import datetime
from pathlib import Path
from uuid import uuid4

from dev.server.seed.demo import Demo, DemoPerson

HOMEWORK_PAGES = sorted((Path(__file__).parent / "homework").glob("*.webp"))
CURRENT_UNIT = "ทฤษฎีบทพีทาโกรัส"
EARLIER_UNIT = "จำนวนจริง"
# Class key, teacher, title, days until it is due.
OTHER_ASSIGNMENTS = [
    ("thai_class", "teacher", "เรียงความ “บ้านของฉัน”", 3),
    ("science_class", "teacher2", "รายงานการทดลอง การกลั่น", -2),
    ("english_class", "teacher2", "My last holiday", 10),
]


async def create_assignment(
    teacher: DemoPerson, class_id: str, title: str, due_at: datetime, **fields: object
) -> str:
    body = {"id": str(uuid4()), "title": title, "dueAt": due_at.isoformat(), "maxScore": 10}
    await teacher.call_api("POST", f"/classes/{class_id}/assignments", body | fields)
    return str(body["id"])


async def submit_work(student: DemoPerson, assignment_id: str, page_count: int = 0) -> None:
    file_ids = [
        await student.upload_file(f"หน้า {number}.webp", path.read_bytes())
        for number, path in enumerate(HOMEWORK_PAGES[:page_count], 1)
    ]
    text = "" if file_ids else "x² = 5² + 12² = 169 ดังนั้น x = 13 ซม."
    body = {"id": str(uuid4()), "text": text, "fileIds": file_ids}
    await student.call_api("POST", f"/assignments/{assignment_id}/submissions", body)


async def grade_work(demo: Demo, assignment_id: str, scores: list[int], comment: str) -> None:
    for student, score in zip(demo.students, scores, strict=False):
        url = f"/assignments/{assignment_id}/grades/{student.user_id}"
        await demo.people["teacher"].call_api("PUT", url, {"score": score, "comment": comment})


async def seed_paper_assignment(demo: Demo) -> None:
    with demo.shift_clock(demo.get_local_time(-20, 10)):
        assignment_id = await create_assignment(
            demo.people["teacher"],
            demo.record_ids["maths_class"],
            "ใบงานรากที่สอง",
            demo.get_local_time(-16, 16),
            unit=EARLIER_UNIT,
            brief="ทำลงในใบงานที่แจก แล้วส่งที่โต๊ะครู",
        )
        await grade_work(demo, assignment_id, [9, 8, 10, 7, 6, 5, 9, 8, 10, 9, 7, 8], "")


async def seed_assignment_in_progress(demo: Demo) -> None:
    teacher = demo.people["teacher"]
    with demo.shift_clock(demo.get_local_time(-4, 10)):
        assignment_id = demo.record_ids["assignment"] = await create_assignment(
            teacher,
            demo.record_ids["maths_class"],
            "แบบฝึกหัด 3.2",
            demo.get_local_time(-1, 16),
            unit=CURRENT_UNIT,
            brief="หาความยาวด้านที่เหลือของรูปสามเหลี่ยมมุมฉาก พร้อมแสดงวิธีทำ แล้วถ่ายรูปส่ง",
        )
    url = f"/assignments/{assignment_id}"
    with demo.shift_clock(demo.get_local_time(-2, 19, 40)):
        await submit_work(demo.students[0], assignment_id, page_count=1)
        for student in demo.students[1:6]:
            await submit_work(student, assignment_id)
    with demo.shift_clock(demo.get_local_time(-1, 19, 12)):
        await submit_work(demo.students[6], assignment_id, page_count=2)
        await submit_work(demo.students[7], assignment_id, page_count=1)
        await submit_work(demo.students[8], assignment_id)
    await grade_work(demo, assignment_id, [8, 10, 7, 9, 6], "วิธีทำถูกต้อง อย่าลืมใส่หน่วย")
    feedback = {"comment": "ยังขาดข้อ 2 ทำเพิ่มแล้วส่งใหม่นะคะ"}
    await teacher.call_api("PUT", f"{url}/returns/{demo.students[5].user_id}", feedback)
    question = {"id": str(uuid4()), "text": "หนูลาป่วยเมื่อวาน ขอส่งพรุ่งนี้ได้ไหมคะ"}
    asker = demo.students[9]
    await asker.call_api("POST", f"{url}/comments/{asker.user_id}", question)


async def seed_domain(demo: Demo) -> None:
    teacher = demo.people["teacher"]
    class_id = demo.record_ids["maths_class"]
    await seed_paper_assignment(demo)
    await create_assignment(
        teacher,
        class_id,
        "ชิ้นงาน: วัดความสูงเสาธง",
        demo.get_local_time(12, 16),
        unit=CURRENT_UNIT,
        maxScore=20,
        isDraft=True,
    )
    await create_assignment(
        teacher,
        class_id,
        "แบบฝึกหัด 3.3",
        demo.get_local_time(0, 23, 59),
        unit=CURRENT_UNIT,
        brief="อ่านบทเรียน แล้วตรวจสอบว่ารูปใดในข้อ 1–5 เป็นรูปสามเหลี่ยมมุมฉาก",
        links=["https://www.geogebra.org/geometry"],
        lessonIds=[demo.record_ids["article_lesson"]],
    )
    await seed_assignment_in_progress(demo)
    for class_key, login, title, due_in_days in OTHER_ASSIGNMENTS:
        due_at = demo.get_local_time(due_in_days, 16)
        await create_assignment(demo.people[login], demo.record_ids[class_key], title, due_at)
    await teacher.call_api("POST", "/saved-comments", {"text": "อย่าลืมใส่หน่วย"})
