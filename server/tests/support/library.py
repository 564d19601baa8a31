from uuid import uuid4


async def post_category(editor, name="ระเบียบ"):
    return await editor.post("/library/categories", json={"id": str(uuid4()), "name": name})


async def create_category(editor, name="ระเบียบ"):
    body = {"id": str(uuid4()), "name": name}
    (await editor.post("/library/categories", json=body)).raise_for_status()
    return body["id"]


async def post_document(editor, category_id, title="คู่มือ", **fields):
    body = {"id": str(uuid4()), "kind": "article", "body": "เนื้อหา", **fields}
    return await editor.post(
        "/library/documents", json={**body, "title": title, "categoryId": category_id}
    )


async def create_document(editor, category_id, title="คู่มือ", **fields):
    return (await post_document(editor, category_id, title, **fields)).raise_for_status().json()


async def list_documents(member, **params):
    response = await member.get("/library/documents", params=params)
    return response.raise_for_status().json()["items"]
