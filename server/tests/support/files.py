from io import BytesIO

from PIL import Image


async def upload_image(member):
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, "PNG")
    return await member.upload_file("image.png", content.getvalue())


async def upload_pdf(member):
    return await member.upload_file("คู่มือ.pdf", b"%PDF-1.4")


async def is_downloadable(owner, file):
    return (await owner.root.get(file["url"])).is_success
