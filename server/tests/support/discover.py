from io import BytesIO
from uuid import uuid4

from PIL import Image


async def request_thread(author, text="Hello", **fields):
    body = {"id": str(uuid4()), "text": text, "imageIds": [], **fields}
    return await author.post("/discover/threads", json=body)


async def create_thread(author, text="Hello", **fields):
    """Return the new thread's URL."""
    response = await request_thread(author, text, **fields)
    return f"/discover/threads/{response.raise_for_status().json()['id']}"


async def request_comment(author, thread_url, text="Nice", **fields):
    body = {"id": str(uuid4()), "text": text, **fields}
    return await author.post(f"{thread_url}/comments", json=body)


async def list_feed_texts(member, **parameters):
    page = (await member.get("/discover/threads", params=parameters)).raise_for_status().json()
    return {thread["text"] for thread in page["items"]}


async def upload_image(member):
    content = BytesIO()
    Image.new("RGB", (8, 8), "teal").save(content, "PNG")
    return await member.upload_file("photo.png", content.getvalue())
