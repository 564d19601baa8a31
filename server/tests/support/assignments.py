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


async def return_work(teacher, assignment, student, **overrides):
    url = f"/assignments/{assignment['id']}/returns/{student.user_id}"
    return await teacher.put(url, json={"comment": "แสดงวิธีทำด้วย", **overrides})


async def withdraw_work(student, assignment):
    version = (await get_own_submission(student, assignment))["versions"][0]
    return await student.post(f"/assignments/{assignment['id']}/versions/{version['id']}/withdraw")


async def extend_due_time(teacher, assignment, student, due_at):
    url = f"/assignments/{assignment['id']}/extensions/{student.user_id}"
    return await teacher.put(url, json={"dueAt": due_at})


async def update_assignment(teacher, assignment, **overrides):
    body = {name: assignment[name] for name in ("title", "dueAt", "maxScore")}
    return await teacher.put(f"/assignments/{assignment['id']}", json={**body, **overrides})


async def get_own_submission(student, assignment):
    response = await student.get(f"/assignments/{assignment['id']}")
    return response.raise_for_status().json()["ownSubmission"]
