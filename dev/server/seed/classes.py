from uuid import uuid4

from dev.server.seed.demo import Demo

# Record key, teacher, name, learning area, subject, subject code.
CLASSES = [
    ("maths_class", "teacher", "คณิตศาสตร์ 4", "mathematics", "คณิตศาสตร์", "ค22102"),
    ("science_class", "teacher2", "วิทยาศาสตร์ 4", "science", "วิทยาศาสตร์", "ว22102"),
    ("thai_class", "teacher", "ภาษาไทย 4", "thai", "ภาษาไทย", "ท22102"),
    ("english_class", "teacher2", "ภาษาอังกฤษ 4", "foreignLanguages", "ภาษาอังกฤษ", "อ22102"),
]
RESOURCES = [
    ("เครื่องมือวาดกราฟ GeoGebra", "https://www.geogebra.org/geometry"),
    ("คลังความรู้ SciMath", "https://www.scimath.org"),
]
# Monday, Wednesday and Friday, which makes 12 periods in four weeks.
LESSON_WEEKDAYS = (0, 2, 4)
# By period index: the marks that are not "present", by student index.
IRREGULAR_MARKS = {
    1: {4: "absent"},
    3: {5: "excused", 2: "late"},
    5: {5: "absent"},
    8: {5: "absent", 0: "late"},
    10: {4: "excused", 7: "excused"},
}


async def seed_roll_calls(demo: Demo, class_url: str) -> None:
    days = [demo.get_local_time(day_offset, 9).date() for day_offset in range(-28, 0)]
    for period_index, held_on in enumerate(day for day in days if day.weekday() in LESSON_WEEKDAYS):
        marks = [
            {"studentId": demo.students[student_index].user_id, "status": status}
            for student_index, status in IRREGULAR_MARKS.get(period_index, {}).items()
        ]
        body = {"heldOn": held_on.isoformat(), "marks": marks}
        await demo.people["teacher"].call_api("PUT", f"{class_url}/roll-calls/{uuid4()}", body)


async def seed_stream(demo: Demo, class_url: str) -> None:
    teacher = demo.people["teacher"]
    for title, url in RESOURCES:
        body = {"title": title, "url": url}
        await teacher.call_api("PUT", f"{class_url}/resources/{uuid4()}", body)
    announcement_id = demo.record_ids["announcement"] = str(uuid4())
    announcement = {
        "id": announcement_id,
        "text": "สัปดาห์นี้เราเรียนทฤษฎีบทพีทาโกรัส ให้ทุกคนเตรียมไม้บรรทัด กรรไกร และกระดาษกราฟมาด้วยนะคะ",
        "links": ["https://www.geogebra.org/geometry"],
        "isPinned": True,
    }
    with demo.shift_clock(demo.get_local_time(-3, 16, 20)):
        await teacher.call_api("POST", f"{class_url}/announcements", announcement)
        for author, text in [
            (demo.students[1], "ใช้สมุดกราฟแทนได้ไหมครับ"),
            (teacher, "ได้ค่ะ ขอให้ช่องกว้าง 1 เซนติเมตร"),
        ]:
            comment = {"id": str(uuid4()), "text": text}
            await author.call_api("POST", f"/announcements/{announcement_id}/comments", comment)


async def seed_domain(demo: Demo) -> None:
    student_ids = [student.user_id for student in demo.students]
    homeroom_id = demo.record_ids.get("homeroom")
    for key, login, name, learning_area, subject, subject_code in CLASSES:
        teacher = demo.people[login]
        class_id = demo.record_ids[key] = str(uuid4())
        body = {
            "id": class_id,
            "name": name,
            "level": "M2",
            "learningArea": learning_area,
            "subject": subject,
            "subjectCode": subject_code,
            "credits": 1.5,
            "homeroomIds": [homeroom_id] if homeroom_id else [],
        }
        await teacher.call_api("POST", "/classes", body)
        await teacher.call_api("POST", f"/classes/{class_id}/students", {"userIds": student_ids})
    maths_url = f"/classes/{demo.record_ids['maths_class']}"
    await seed_roll_calls(demo, maths_url)
    await seed_stream(demo, maths_url)
