import asyncio
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from dev.server.seed.demo import Demo, DemoPerson
from dev.server.seed.scenery import draw_scene
from rabiang.accounts.tokens import decode_access_token
from rabiang.chat.push import running_pushes
from rabiang.chat.schemas import ChatMessageSend
from rabiang.chat.sending import post_call_entry, send_message
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.organisations.caller import load_caller


class DemoMessage(NamedTuple):
    login: str
    minutes_ago: int
    text: str = ""
    file_name: str | None = None
    reply_to_sequence: int | None = None


FILE_CONTENTS = {
    "แปลงทดลอง.jpg": draw_scene("field"),
    "ผลการวัด.csv": "วัน,ความสูง (ซม.)\n1,0.5\n3,2.1\n5,4.8\n".encode(),
    "ราคาโบรชัวร์.csv": "จำนวน,ราคาต่อเล่ม\n500,18\n1000,14\n".encode(),
}
CLASS_MESSAGES = [
    DemoMessage("teacher", 1_700, "พรุ่งนี้เตรียมไม้บรรทัดกับกระดาษกราฟมาด้วยนะคะ"),
    DemoMessage("student3", 1_680, "รับทราบครับครู"),
]
PROJECT_MESSAGES = [
    DemoMessage("student2", 1_500, "ถั่วงอกแล้วนะทุกคน"),
    DemoMessage("student2", 1_499, file_name="แปลงทดลอง.jpg"),
    DemoMessage("student8", 62, "เราสรุปตารางให้แล้ว ต้องส่งครูภายในวันศุกร์"),
    DemoMessage("student8", 61, file_name="ผลการวัด.csv"),
    DemoMessage("student", 55, "ขอบคุณนะ เดี๋ยวเราทำกราฟต่อเอง", reply_to_sequence=3),
    DemoMessage("student2", 12, "ตัวอย่างกราฟอยู่ที่ https://example.com/graph ลองดูได้"),
]
TEACHER_MESSAGES = [
    DemoMessage("student", 190, "ครูคะ ข้อ 3 ต้องแสดงวิธีทำไหมคะ"),
    DemoMessage("teacher", 175, "แสดงด้วยจ้ะ เขียนหน่วยให้ครบทุกบรรทัดนะ"),
]
FRIEND_MESSAGES = [
    DemoMessage("student", 4_400, "เสาร์นี้ไปห้องสมุดกันไหม"),
    DemoMessage("student9", 4_390, "ไปสิ เจอกันสิบโมงนะ"),
]
LAUNCH_MESSAGES = [
    DemoMessage("manager", 48, "โรงพิมพ์ขอไฟล์สุดท้ายก่อนบ่ายสามค่ะ"),
    DemoMessage("member2", 40, file_name="ราคาโบรชัวร์.csv"),
    DemoMessage("member", 36, "เรียบร้อยดีครับ หน้า 2 เป็นราคาใหม่แล้วใช่ไหม"),
    DemoMessage("member2", 35, "ใช่ค่ะ ตรวจสองรอบแล้ว"),
]


async def create_conversation(demo: Demo, logins: Sequence[str], name: str | None = None) -> str:
    creator, *others = (demo.people[login] for login in logins)
    body = {"id": str(uuid4()), "memberIds": [person.user_id for person in others], "name": name}
    return str((await creator.call_api("POST", "/conversations", body))["id"])


async def send_as(demo: Demo, sender: DemoPerson, request: ChatMessageSend) -> None:
    """The demo has no sockets, so it calls what `message:send` calls."""
    runtime = demo.app.state.runtime
    token = sender.client.headers["Authorization"].removeprefix("Bearer ")
    async with open_unit_of_work(runtime) as uow:
        login_session_id = decode_access_token(runtime.secret_key, token)
        caller = await load_caller(uow, login_session_id, UUID(sender.org_id))
        await send_message(uow, caller, request)


async def send_messages(demo: Demo, conversation_id: str, messages: list[DemoMessage]) -> None:
    for sequence, (login, minutes_ago, text, file_name, reply_to) in enumerate(messages, 1):
        sender = demo.people[login]
        file_id = file_name and await sender.upload_file(file_name, FILE_CONTENTS[file_name])
        request = ChatMessageSend(
            client_id=uuid4(),
            conversation_id=UUID(conversation_id),
            text=text,
            file_id=UUID(file_id) if file_id else None,
            reply_to_sequence=reply_to,
        )
        with demo.shift_clock(datetime.now(UTC) - timedelta(minutes=minutes_ago)):
            await send_as(demo, sender, request)
        await sender.call_api(
            "PUT", f"/conversations/{conversation_id}/read", {"sequence": sequence}
        )


async def seed_domain(demo: Demo) -> None:
    teacher = demo.people["teacher"]
    class_path = f"/classes/{demo.record_ids['maths_class']}/conversation"
    await send_messages(demo, (await teacher.call_api("PUT", class_path))["id"], CLASS_MESSAGES)
    for logins, name, messages in [
        (["student", "student2", "student8"], "กลุ่มโครงงาน", PROJECT_MESSAGES),
        (["student", "student9"], None, FRIEND_MESSAGES),
        (["manager", "member", "member2"], "ทีมเปิดตัวสินค้า", LAUNCH_MESSAGES),
    ]:
        await send_messages(demo, await create_conversation(demo, logins, name), messages)

    direct_id = await create_conversation(demo, ["student", "teacher"])
    await send_messages(demo, direct_id, TEACHER_MESSAGES)
    with demo.shift_clock(datetime.now(UTC) - timedelta(minutes=170)):
        async with open_unit_of_work(demo.app.state.runtime) as uow:
            await post_call_entry(
                uow,
                UUID(teacher.org_id),
                UUID(direct_id),
                UUID(teacher.user_id),
                is_video=False,
                is_missed=True,
            )
    await asyncio.gather(*running_pushes)
