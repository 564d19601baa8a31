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
