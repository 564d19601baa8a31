from uuid import uuid4


def build_item_body(title="Calendar", **fields):
    return {"kind": "link", "title": title, "url": "https://example.com/", **fields}


async def post_item(admin, title="Calendar", **fields):
    return await admin.post(
        "/portal/items", json={"id": str(uuid4()), **build_item_body(title, **fields)}
    )


async def create_item(admin, title="Calendar", **fields):
    item_id = str(uuid4())
    (await post_item(admin, title, id=item_id, **fields)).raise_for_status()
    return item_id


async def create_section(admin, title="Learning"):
    body = {"id": str(uuid4()), "title": title}
    (await admin.post("/portal/sections", json=body)).raise_for_status()
    return body["id"]


async def list_items(member, path="/portal", **params):
    return (await member.get(path, params=params)).raise_for_status().json()["items"]


async def list_titles(member, path="/portal", **params):
    return [item["title"] for item in await list_items(member, path, **params)]


def build_audience(roles=(), levels=(), homeroom_ids=()):
    return {"roles": list(roles), "levels": list(levels), "homeroomIds": list(homeroom_ids)}
