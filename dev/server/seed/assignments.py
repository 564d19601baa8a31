from uuid import uuid4

from dev.server.seed.demo import Demo


async def create_assignment(demo: Demo, title: str, brief: str, due_in_days: int) -> str:
    assignment_id = str(uuid4())
    due_at = demo.get_local_time(due_in_days, 23, 59).isoformat()
    await demo.people["teacher"].call_api(
        "POST",
        f"/classes/{demo.record_ids['maths_class']}/assignments",
        {"id": assignment_id, "title": title, "brief": brief, "dueAt": due_at, "maxScore": 10},
    )
    return assignment_id


async def seed_domain(demo: Demo) -> None:
    await create_assignment(demo, "แบบฝึกหัด 3.3", "ตรวจสอบว่ารูปใดเป็นรูปสามเหลี่ยมมุมฉาก", due_in_days=0)
    assignment_id = await create_assignment(
        demo, "แบบฝึกหัด 3.2", "หาความยาวด้านตรงข้ามมุมฉาก พร้อมแสดงวิธีทำ", due_in_days=-1
    )
    url = f"/assignments/{assignment_id}"
    for student in demo.students[:9]:
        body = {"id": str(uuid4()), "text": "x² = 5² + 12² = 169 ดังนั้น x = 13 ซม."}
        await student.call_api("POST", f"{url}/submissions", body)
    for student, score in zip(demo.students, [8, 10, 7, 9, 6], strict=False):
        grade = {"score": score, "comment": "วิธีทำถูกต้อง"}
        await demo.people["teacher"].call_api("PUT", f"{url}/grades/{student.user_id}", grade)
