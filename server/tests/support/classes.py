from uuid import uuid4


async def create_class(teacher, students=(), **overrides):
    body = {
        "id": str(uuid4()),
        "name": "คณิตศาสตร์ 4",
        "level": "M2",
        "learningArea": "mathematics",
        "subject": "Maths",
        **overrides,
    }
    school_class = (await teacher.post("/classes", json=body)).raise_for_status().json()
    if students:
        user_ids = [student.user_id for student in students]
        url = f"/classes/{school_class['id']}/students"
        (await teacher.post(url, json={"userIds": user_ids})).raise_for_status()
    return school_class


async def create_announcement(teacher, school_class, **overrides):
    body = {"id": str(uuid4()), "text": "พรุ่งนี้เตรียมไม้บรรทัดมาด้วย", **overrides}
    response = await teacher.post(f"/classes/{school_class['id']}/announcements", json=body)
    return response.raise_for_status().json()


async def save_roll_call(teacher, school_class, statuses=None, roll_call_id=None, **overrides):
    """`statuses` maps a student's client to their mark."""
    marks = [
        {"studentId": student.user_id, "status": status}
        for student, status in (statuses or {}).items()
    ]
    url = f"/classes/{school_class['id']}/roll-calls/{roll_call_id or uuid4()}"
    return await teacher.put(url, json={"heldOn": "2027-01-11", "marks": marks, **overrides})


def add_student(teacher, school_class, student):
    url = f"/classes/{school_class['id']}/students"
    return teacher.post(url, json={"userIds": [student.user_id]})


def remove_student(teacher, school_class, student):
    return teacher.delete(f"/classes/{school_class['id']}/members/{student.user_id}")
