from io import BytesIO

import pytest
from PIL import Image

from rabiang.organisations.models import Role
from tests.support.members import create_client
from tests.support.schools import PASSWORD, create_school_login, read_json, sign_up_member

CREDENTIALS = {"email": "somsri@example.com", "password": PASSWORD}


@pytest.fixture
async def member(app, company):
    return await sign_up_member(app, company)


def build_picture_upload():
    Image.new("RGB", (8, 8)).save(content := BytesIO(), "PNG")
    return {"file": ("a.png", content.getvalue())}


async def test_new_name_is_found_by_search(member):
    await member.root.patch("/me", json={"displayName": "สมศรี ใจงาม"})

    assert len((await read_json(member, "/members", search="ใจงาม"))["items"]) == 1


async def test_school_login_cannot_change_its_name(app, admin):
    student = await create_school_login(app, admin)

    response = await student.root.patch("/me", json={"displayName": "Batman"})

    assert response.json()["code"] == "name_set_by_school"


async def change_password(member):
    body = {"currentPassword": PASSWORD, "newPassword": "new password"}
    (await member.root.put("/me/password", json=body)).raise_for_status()


async def test_changed_password_signs_in(anonymous, member):
    await change_password(member)

    response = await anonymous.post("/auth/login", json=CREDENTIALS | {"password": "new password"})

    assert response.status_code == 200


async def test_password_change_ends_only_the_other_sessions(app, anonymous, member):
    grant = (await anonymous.post("/auth/login", json=CREDENTIALS)).json()
    other_phone = create_client(app, grant["accessToken"])

    await change_password(member)

    responses = [await client.get("/me") for client in (member.root, other_phone)]
    assert [response.status_code for response in responses] == [200, 401]


async def test_wrong_current_password_is_shown_at_its_field(member):
    body = {"currentPassword": "wrong", "newPassword": "x" * 8}

    response = await member.root.put("/me/password", json=body)

    assert (response.status_code, response.json()["field"]) == (409, "currentPassword")


async def test_new_photo_deletes_the_old_one(member):
    profiles = [
        (await member.post("/profile/photo", files=build_picture_upload())).json() for _ in range(2)
    ]

    responses = [await member.root.get(profile["photoUrl"]) for profile in profiles]

    assert [response.status_code for response in responses] == [404, 200]


async def test_file_that_is_no_image_leaves_the_photo(member):
    profile = (await member.post("/profile/photo", files=build_picture_upload())).json()

    response = await member.post("/profile/photo", files={"file": ("a.png", b"text")})

    assert response.json()["code"] == "picture_required"
    assert (await member.root.get(profile["photoUrl"])).status_code == 200


async def test_members_can_read_the_logo(admin, student):
    await admin.post("/logo", files=build_picture_upload())

    [organisation] = await read_json(student.root, "/orgs")

    assert (await student.root.get(organisation["logoUrl"])).status_code == 200


@pytest.mark.parametrize(("other_role", "expected"), [(Role.TEACHER, True), (Role.ADMIN, False)])
async def test_profile_tells_the_last_admin(school, admin, other_role, expected):
    await school.add_member(other_role)

    assert (await read_json(admin, "/profile"))["isLastAdmin"] is expected
