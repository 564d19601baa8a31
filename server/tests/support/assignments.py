from uuid import uuid4


async def create_assignment(teacher, school_class, **overrides):
    body = {
        "id": str(uuid4()),
        "title": "แบบฝึกหัด 3.2",
        "dueAt": "2027-01-12T23:59:00+07:00",
        "maxScore": 10,
        **overrides,
    }
    response = await teacher.post(f"/classes/{school_class['id']}/assignments", json=body)
    return response.raise_for_status().json()


async def submit_work(student, assignment, **overrides):
    body = {"id": str(uuid4()), "text": "x = 13", **overrides}
    return await student.post(f"/assignments/{assignment['id']}/submissions", json=body)


async def grade_work(teacher, assignment, student, score, **overrides):
    url = f"/assignments/{assignment['id']}/grades/{student.user_id}"
    return await teacher.put(url, json={"score": score, **overrides})
