from math import cos, sin
from typing import Any
from uuid import uuid4

from dev.server.seed.demo import Demo, DemoPerson

SIGNATURE_STROKES = [
    [
        {"x": 110 + step * 2.4 + 34 * cos(step / 4), "y": 150 + (80 - step / 3) * sin(step / 4)}
        for step in range(150)
    ],
    [{"x": 130, "y": 245}, {"x": 500, "y": 215}],
]
LEAVE_FIELDS = [
    ("ประเภทการลา", "choice", ["ลาป่วย", "ลากิจ", "ลาพักร้อน"]),
    ("วันที่เริ่มลา", "date", []),
    ("จำนวนวัน", "number", []),
    ("เหตุผล", "text", []),
    ("ลงชื่อผู้ลา", "signature", []),
]
EXPENSE_FIELDS: list[tuple[str, str, list[str]]] = [
    ("รายการ", "text", []),
    ("จำนวนเงิน (บาท)", "number", []),
]


async def create_form(
    creator: DemoPerson, title: str, description: str, fields: list[tuple[str, str, list[str]]]
) -> Any:
    field_bodies = [
        {
            "id": str(uuid4()),
            "label": label,
            "type": field_type,
            "required": True,
            "options": options,
            "minimum": 0.5 if field_type == "number" else None,
        }
        for label, field_type, options in fields
    ]
    body = {"title": title, "description": description, "fields": field_bodies}
    return await creator.call_api("PUT", f"/forms/{uuid4()}", body)


async def submit_form(person: DemoPerson, form: Any, answers: list[str]) -> str:
    values = {field["id"]: answer for field, answer in zip(form["fields"], answers, strict=False)}
    response_id = str(uuid4())
    body = {
        "id": response_id,
        "version": 1,
        "values": values,
        "signatureStrokes": SIGNATURE_STROKES,
    }
    await person.call_api("POST", f"/forms/{form['id']}/responses", body)
    return response_id


async def seed_domain(demo: Demo) -> None:
    manager, member = demo.people["manager"], demo.people["member"]
    leave_date = demo.get_local_time(7, 9).date().isoformat()
    leave = await create_form(manager, "ใบลา", "ยื่นล่วงหน้าอย่างน้อย 3 วัน ยกเว้นลาป่วย", LEAVE_FIELDS)
    expense = await create_form(manager, "ใบเบิกค่าใช้จ่าย", "เก็บใบเสร็จตัวจริงไว้ให้ฝ่ายบัญชี", EXPENSE_FIELDS)
    await submit_form(member, leave, ["ลากิจ", leave_date, "2", "พาคุณแม่ไปพบแพทย์ที่เชียงใหม่"])
    response_id = await submit_form(member, expense, ["ค่าเดินทางไปโรงพิมพ์", "420"])
    await manager.call_api("POST", f"/form-responses/{response_id}/decision", {"isApproved": True})
    await create_form(demo.people["teacher"], "ใบลาของนักเรียน", "ให้ผู้ปกครองเป็นผู้ลงชื่อ", LEAVE_FIELDS)
