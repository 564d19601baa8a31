from pathlib import Path
from typing import Any
from uuid import uuid4

from dev.server.seed.demo import Demo, DemoPerson
from dev.server.seed.media import draw_campus_map, synthesise_bell

VIDEO_PATH = Path(__file__).with_name("lessons") / "pythagoras.mp4"
TEACHERS = {"roles": ["teacher"], "levels": [], "homeroomIds": []}

# Title, subdomain, icon and tone.
SCHOOL_SERVICES = [
    ("ปฏิทินโรงเรียน", "calendar", "calendar", "blue"),
    ("ห้องสมุด", "library", "book", "amber"),
    ("เมนูกลางวัน", "lunch", "food", "green"),
    ("รถรับส่ง", "bus", "bus", "pink"),
    ("ชำระค่าเทอม", "fees", "money", "cyan"),
    ("ห้องพยาบาล", "nurse", "health", "red"),
]
LEARNING_APPS = [
    ("เรขาคณิต", "geometry", "shapes", "purple"),
    ("พจนานุกรม", "dictionary", "languages", "red"),
    ("เขียนโค้ด", "code", "code", "cyan"),
    ("ท้องฟ้าจำลอง", "sky", "telescope", "indigo"),
]
TEACHER_LINKS = [
    ("คลังข้อสอบ", "exam-bank", "folder", "indigo"),
    ("ส่งแผนการสอน", "lesson-plans", "form", "green"),
]
COMPANY_LINKS = [
    ("สลิปเงินเดือน", "payroll", "money", "green"),
    ("จองห้องประชุม", "rooms", "calendar", "blue"),
    ("คลังงานออกแบบ", "assets", "art", "pink"),
    ("แจ้งปัญหาไอที", "helpdesk", "help", "amber"),
]


async def add_section(admin: DemoPerson, title: str) -> str:
    section_id = str(uuid4())
    await admin.call_api("POST", "/portal/sections", {"id": section_id, "title": title})
    return section_id


async def add_item(admin: DemoPerson, title: str, **fields: Any) -> str:
    item_id = str(uuid4())
    await admin.call_api(
        "POST", "/portal/items", {"id": item_id, "kind": "link", "title": title, **fields}
    )
    return item_id


async def add_links(
    admin: DemoPerson,
    section_id: str,
    domain: str,
    links: list[tuple[str, str, str, str]],
    **fields: Any,
) -> list[str]:
    return [
        await add_item(
            admin,
            title,
            sectionId=section_id,
            url=f"{subdomain}.{domain}",
            icon=icon,
            tone=tone,
            **fields,
        )
        for title, subdomain, icon, tone in links
    ]


async def add_media(admin: DemoPerson, section_id: str) -> None:
    media = [
        ("ทบทวนพีทาโกรัสก่อนสอบ", "ทบทวน.mp4", VIDEO_PATH.read_bytes(), "video", "cyan"),
        ("เสียงระฆังเข้าเรียน", "ระฆัง.wav", synthesise_bell(), "music", "purple"),
        ("แผนผังโรงเรียน", "แผนผัง.png", draw_campus_map("PNG"), "image", "green"),
        ("ผังห้องสอบกลางภาค", "ผังห้องสอบ.pdf", draw_campus_map("PDF"), "document", "red"),
    ]
    for title, name, content, icon, tone in media:
        file_id = await admin.upload_file(name, content)
        await add_item(
            admin,
            title,
            kind="media",
            sectionId=section_id,
            mediaFileId=file_id,
            icon=icon,
            tone=tone,
        )


async def seed_school(demo: Demo) -> None:
    admin, student, domain = demo.people["admin"], demo.people["student"], "rimnam.example"
    with demo.shift_clock(demo.get_local_time(-20, 9)):
        apps_id = await add_section(admin, "แอปสำหรับการเรียน")
        await add_media(admin, await add_section(admin, "สื่อจากโรงเรียน"))
        services_id = await add_section(admin, "บริการของโรงเรียน")
        service_ids = await add_links(admin, services_id, domain, SCHOOL_SERVICES)
        await add_links(admin, apps_id, domain, LEARNING_APPS[:-1], kind="app", appUrl="example://")
        teachers_id = await add_section(admin, "สำหรับครู")
        await add_links(admin, teachers_id, domain, TEACHER_LINKS, audience=TEACHERS)
    await add_links(admin, apps_id, domain, LEARNING_APPS[-1:])
    await add_item(
        admin,
        "ลงทะเบียนชุมนุม",
        sectionId=services_id,
        url=f"club.{domain}",
        icon="people",
        tone="cyan",
        isFeatured=True,
        showUntil=demo.get_local_time(21, 0).date().isoformat(),
    )
    await add_item(
        admin,
        "สมัครค่ายวิทยาศาสตร์",
        sectionId=services_id,
        url=f"camp.{domain}",
        icon="telescope",
        tone="purple",
        audience={"roles": [], "levels": ["M2", "M3"], "homeroomIds": []},
        showFrom=demo.get_local_time(7, 0).date().isoformat(),
    )
    for index, item_id in enumerate(service_ids[:4]):
        await student.call_api("PUT", f"/portal/items/{item_id}/favourite")
        for visitor in demo.students[: 6 - index]:
            await visitor.call_api("POST", f"/portal/items/{item_id}/opens")
    await demo.students[1].call_api("POST", f"/portal/items/{service_ids[3]}/reports")


async def seed_domain(demo: Demo) -> None:
    await seed_school(demo)
    owner = demo.people["owner"]
    await add_links(owner, await add_section(owner, "ระบบของบริษัท"), "baibua.example", COMPANY_LINKS)
