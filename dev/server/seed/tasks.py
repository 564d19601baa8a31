from uuid import uuid4

from dev.server.seed.demo import Demo

# Title, assignee, priority, days until due, and the actions taken so far.
COMPANY_TASKS = [
    ("ส่งโบรชัวร์ให้โรงพิมพ์", "member", "urgent", 0, ["start", "comment"]),
    ("ใบราคาเดือนมกราคม", "member", "high", 0, ["submit"]),
    ("ตรวจสัญญาผู้จัดจำหน่าย", "member", "medium", 3, ["submit", "return"]),
    ("ปรับคู่มือพนักงานใหม่", "member", "low", 4, []),
    ("สรุปค่าใช้จ่ายเดือนธันวาคม", "member", "medium", -3, ["submit", "approve"]),
    ("ออกแบบป้ายหน้าร้านสาขาใหม่", "member2", "high", 2, ["submit"]),
    ("English copy for the catalogue", "member3", "medium", 9, ["start"]),
]
ACTION_TEXTS = {
    "submit": "ทำเสร็จแล้วครับ รบกวนช่วยตรวจด้วย",
    "return": "ขอเพิ่มเงื่อนไขการชำระเงินในข้อ 4 ด้วยค่ะ",
    "comment": "โรงพิมพ์ขอไฟล์ก่อนบ่ายสามโมงนะคะ",
}
DESCRIPTION = "ตรวจความถูกต้องกับข้อมูลล่าสุดของฝ่ายขาย แล้วแนบไฟล์ฉบับสมบูรณ์มาพร้อมกับการส่งงาน"


async def create_task(
    demo: Demo, creator: str, assignee: str, title: str, priority: str, due_in_days: int
) -> str:
    body = {
        "id": str(uuid4()),
        "title": title,
        "description": DESCRIPTION if creator == "manager" else "",
        "assigneeId": demo.people[assignee].user_id,
        "priority": priority,
        "dueAt": demo.get_local_time(due_in_days, 17).isoformat(),
    }
    await demo.people[creator].call_api("POST", "/tasks", body)
    return body["id"]


async def seed_domain(demo: Demo) -> None:
    for title, assignee, priority, due_in_days, actions in COMPANY_TASKS:
        task_id = await create_task(demo, "manager", assignee, title, priority, due_in_days)
        for action in actions:
            actor = demo.people[assignee if action in ("start", "submit") else "manager"]
            file_ids = []
            if action == "submit":
                file_ids.append(await actor.upload_file(f"{title}.txt", DESCRIPTION.encode()))
            body = {"id": str(uuid4()), "action": action, "text": ACTION_TEXTS.get(action, "")}
            await actor.call_api("POST", f"/tasks/{task_id}/actions", {**body, "fileIds": file_ids})
    await create_task(demo, "owner", "manager", "แผนงานไตรมาสแรก", "high", 1)
    await create_task(demo, "admin", "teacher", "ส่งแผนการสอนภาคเรียนที่ 2", "high", 2)
