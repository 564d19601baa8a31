from uuid import uuid4

from dev.server.seed.demo import Demo


async def seed_domain(demo: Demo) -> None:
    owner = demo.people["owner"]
    key = await owner.call_api("POST", "/api-keys", {"id": str(uuid4()), "name": "ระบบบัญชี"})
    task = {
        "title": "ตรวจใบแจ้งหนี้ INV-1042",
        "assigneeId": demo.people["member"].user_id,
        "dueAt": demo.get_local_time(2, 12).isoformat(),
        "sourceUrl": "https://erp.example.com/invoices/1042",
    }
    headers = {"Authorization": f"Bearer {key['secret']}"}
    response = await owner.client.put("/integration/tasks/INV-1042", json=task, headers=headers)
    response.raise_for_status()
