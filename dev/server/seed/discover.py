from datetime import UTC, datetime, timedelta
from uuid import uuid4

from dev.server.seed.demo import Demo
from dev.server.seed.scenery import draw_scene

# Key, author, hours ago, text, scenes, who likes it.
THREADS: list[tuple[str, str, int, str, list[str], list[str]]] = [
    ("spam", "student5", 50, "ขายสติกเกอร์ราคาถูก โอนก่อนได้ก่อน ทักมาเลย", [], []),
    (
        "drawing",
        "student8",
        26,
        "ลองวาดวิวหลังบ้านตอนเย็นด้วยสีแค่ห้าสี ครั้งแรกเลยค่ะ",
        ["sunset"],
        ["student2", "student9", "teacher"],
    ),
    (
        "tip",
        "teacher",
        5,
        "เคล็ดลับก่อนสอบ: อ่าน 25 นาที พัก 5 นาที แล้วลองอธิบายให้เพื่อนฟังโดยไม่เปิดหนังสือ",
        [],
        ["student", "student3"],
    ),
    (
        "trip",
        "teacher2",
        1,
        "พา ม.2 ไปสำรวจคุณภาพน้ำที่คลองหลังโรงเรียน เด็ก ๆ เจอตัวอ่อนแมลงปอด้วย แปลว่าน้ำยังสะอาดอยู่",
        ["river", "field"],
        ["student", "student2", "student8", "teacher"],
    ),
    (
        "routine",
        "member2",
        3,
        "ทำงานที่บ้านครบหนึ่งเดือนแล้ว สิ่งที่ช่วยได้มากที่สุดคือเดินเล่นก่อนเริ่มงาน 15 นาทีค่ะ",
        ["field"],
        ["manager", "member"],
    ),
]
COMMENTS = [
    ("trip", "student2", "สนุกมากครับ อยากไปอีก"),
    ("trip", "teacher", "เอาค่าที่วัดได้มาทำกราฟในคาบคณิตต่อได้เลยนะคะ"),
    ("drawing", "student", "สวยมาก สอนเราบ้างสิ"),
]


async def seed_domain(demo: Demo) -> None:
    people = demo.people
    paths = {}
    for key, login, hours_ago, text, scenes, liker_logins in THREADS:
        author = people[login]
        image_ids = [await author.upload_file(f"{name}.jpg", draw_scene(name)) for name in scenes]
        body = {"id": str(uuid4()), "text": text, "imageIds": image_ids}
        with demo.shift_clock(datetime.now(UTC) - timedelta(hours=hours_ago)):
            await author.call_api("POST", "/discover/threads", body)
        paths[key] = f"/discover/threads/{body['id']}"
        for liker_login in liker_logins:
            await people[liker_login].call_api("PUT", f"{paths[key]}/like")
    for key, login, text in COMMENTS:
        comment = {"id": str(uuid4()), "text": text}
        await people[login].call_api("POST", f"{paths[key]}/comments", comment)
    for login in ("teacher", "student8"):
        await people["student"].call_api("PUT", f"/discover/people/{people[login].user_id}/follow")
    await people["student3"].call_api("POST", f"{paths['spam']}/reports", {"reason": "spam"})
