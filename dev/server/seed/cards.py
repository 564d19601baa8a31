from uuid import uuid4

from dev.server.seed.demo import Demo, DemoPerson

SUBJECTS = ["คณิตศาสตร์", "ภาษาไทย", "วิทยาศาสตร์", "ภาษาอังกฤษ", "สังคมศึกษา", "ศิลปะ", "พลศึกษา"]
PERIOD_TIMES = ["08:30", "10:10", "13:00", "14:40"]
CHECKLIST = ["ชาร์จแท็บเล็ต", "ซื้อกระดาษกราฟ", "คืนหนังสือห้องสมุด", "เตรียมชุดพละ"]
FOLLOW_UPS = [("ขอใบเสนอราคาจากโรงพิมพ์", -1), ("โทรยืนยันวันส่งของ", 0), ("ตามเอกสารจากฝ่ายบัญชี", 4)]


async def create_card(
    owner: DemoPerson, kind: str, title: str, items: list[dict[str, object]]
) -> None:
    url = f"/cards/{uuid4()}"
    await owner.call_api("PUT", url, {"kind": kind, "title": title})
    for item in items:
        await owner.call_api("PUT", f"{url}/items/{uuid4()}", item)


async def seed_domain(demo: Demo) -> None:
    student = demo.people["student"]
    entries: list[dict[str, object]] = [
        {"text": SUBJECTS[(weekday * 3 + period) % len(SUBJECTS)], "weekday": weekday, "at": at}
        for weekday in range(1, 6)
        for period, at in enumerate(PERIOD_TIMES)
    ]
    await create_card(student, "timetable", "ตารางเรียน ม.2/1", entries)
    await create_card(
        student,
        "checklist",
        "เตรียมตัวสัปดาห์นี้",
        [{"text": text, "done": index < 2} for index, text in enumerate(CHECKLIST)],
    )
    await create_card(
        demo.people["member"],
        "followup",
        "ติดตามงานโบรชัวร์",
        [
            {"text": text, "at": demo.get_local_time(day_offset, 9).date().isoformat()}
            for text, day_offset in FOLLOW_UPS
        ],
    )
