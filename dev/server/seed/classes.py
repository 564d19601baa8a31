from uuid import uuid4

from dev.server.seed.demo import Demo

# Record key, teacher, name, learning area, subject.
CLASSES = [
    ("maths_class", "teacher", "คณิตศาสตร์ 4", "mathematics", "คณิตศาสตร์"),
    ("science_class", "teacher2", "วิทยาศาสตร์ 4", "science", "วิทยาศาสตร์"),
    ("thai_class", "teacher", "ภาษาไทย 4", "thai", "ภาษาไทย"),
    ("english_class", "teacher2", "ภาษาอังกฤษ 4", "foreignLanguages", "ภาษาอังกฤษ"),
]


async def seed_domain(demo: Demo) -> None:
    student_ids = [student.user_id for student in demo.students]
    for key, login, name, learning_area, subject in CLASSES:
        teacher = demo.people[login]
        class_id = demo.record_ids[key] = str(uuid4())
        body = {"name": name, "level": "M2", "learningArea": learning_area, "subject": subject}
        await teacher.call_api("POST", "/classes", {"id": class_id, **body})
        await teacher.call_api("POST", f"/classes/{class_id}/students", {"userIds": student_ids})
