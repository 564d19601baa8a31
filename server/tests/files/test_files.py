from io import BytesIO
from urllib.parse import unquote
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.files.limits import MAX_FILE_BYTES, MEGABYTE
from rabiang.files.service import delete_files
from rabiang.organisations.models import MembershipStatus

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}


def create_photo(*, has_location=False, orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    if has_location:
        exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (13.0, 45.0, 0.0)}
    output = BytesIO()
    Image.new("RGB", (1600, 1200), "white").save(output, "JPEG", exif=exif)
    return output.getvalue()


async def download_image(client, url):
    return Image.open(BytesIO((await client.root.get(url)).content))


async def stream_form(megabyte_count, sent_chunks):
    yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n'
    for index in range(megabyte_count):
        sent_chunks.append(index)
        yield bytes(MEGABYTE)
    yield b"\r\n--b--\r\n"


async def test_thai_file_name_survives_the_download(student):
    file = await student.upload_file("การบ้าน ครั้งที่ ๑.pdf")

    response = await student.root.get(f"/files/{file['id']}")

    assert unquote(response.headers["content-disposition"]).endswith("การบ้าน ครั้งที่ ๑.pdf")


async def test_range_request_returns_that_part(student):
    file = await student.upload_file("clip.mp4", b"0123456789")

    response = await student.root.get(file["url"], headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")


async def test_retry_with_the_same_id_stores_one_file(student):
    file_id = str(uuid4())

    first, second = [await student.upload_file(id=file_id) for _ in range(2)]

    assert first == second


async def test_html_is_not_served_inline(student):
    file = await student.upload_file("page.html", b"<script></script>")

    response = await student.root.get(file["url"])

    assert response.headers["content-type"] == "application/octet-stream"


async def test_photo_loses_its_location(student):
    file = await student.upload_file("page.jpg", create_photo(has_location=True))

    assert ExifTags.IFD.GPSInfo not in (await download_image(student, file["url"])).getexif()


async def test_photo_without_a_location_is_kept_byte_for_byte(student):
    photo = create_photo()
    file = await student.upload_file("page.jpg", photo)

    assert (await student.root.get(file["url"])).content == photo


async def test_thumbnail_is_small_and_upright(student):
    file = await student.upload_file("page.jpg", create_photo(orientation=6))

    assert (await download_image(student, file["thumbnailUrl"])).size == (360, 480)


async def test_truncated_photo_is_refused(student):
    response = await student.root.post(
        "/files", data={"orgId": student.org_id}, files={"file": ("a.jpg", create_photo()[:2000])}
    )

    assert response.json()["code"] == "file_unreadable"


async def test_declared_size_past_the_limit_is_refused_unread(student):
    sent_chunks = []
    headers = {**MULTIPART_HEADERS, "Content-Length": str(MAX_FILE_BYTES + MEGABYTE)}

    response = await student.root.post(
        "/files", headers=headers, content=stream_form(101, sent_chunks)
    )

    assert (response.status_code, sent_chunks) == (413, [])


async def test_streamed_upload_is_cut_off_at_the_limit(student):
    sent_chunks = []

    response = await student.root.post(
        "/files", headers=MULTIPART_HEADERS, content=stream_form(150, sent_chunks)
    )

    assert (response.json()["code"], len(sent_chunks)) == ("file_too_large", 101)


async def test_anonymous_upload_is_refused_unread(anonymous):
    sent_chunks = []

    response = await anonymous.post(
        "/files", headers=MULTIPART_HEADERS, content=stream_form(1, sent_chunks)
    )

    assert (response.status_code, sent_chunks) == (401, [])


async def test_upload_to_another_organisation_is_refused(outsider, school):
    response = await outsider.root.post(
        "/files", data={"orgId": str(school.id)}, files={"file": ("a.txt", b"a")}
    )

    assert response.status_code == 404


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_url_signed_for_one_member_fails_for_another(method, student, admin):
    file = await student.upload_file()

    assert (await admin.root.request(method, file["url"])).status_code == 404


async def test_removed_member_cannot_download(student, school):
    file = await student.upload_file()
    await school.update_membership(student, status=MembershipStatus.REMOVED)

    assert (await student.root.get(file["url"])).status_code == 403


async def test_id_of_a_deleted_file_cannot_be_reused(runtime, student):
    file = await student.upload_file()
    async with open_unit_of_work(runtime) as uow:
        await delete_files(uow, [file["id"]])

    response = await student.root.post(
        "/files", data={"orgId": student.org_id, "id": file["id"]}, files={"file": ("a.txt", b"a")}
    )

    assert response.json()["code"] == "file_unavailable"


@pytest.mark.parametrize(("size", "status_code"), [((8_000, 8), 201), ((8_001, 8_000), 413)])
async def test_image_is_limited_by_its_pixel_count(size, status_code, student):
    content = BytesIO()
    Image.new("1", size).save(content, "PNG")

    response = await student.root.post(
        "/files", data={"orgId": student.org_id}, files={"file": ("a.png", content.getvalue())}
    )

    assert response.status_code == status_code
