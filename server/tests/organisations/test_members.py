import pytest

from rabiang.organisations.models import Role
from tests.support.schools import place_student, save_homeroom

NAMES_IN_THAI_ORDER = ["นายกมล", "เกษม", "ไก่", "ด.ญ.ขวัญ", "อนันต์"]


@pytest.fixture
async def named_students(school):
    return [await school.add_member(Role.STUDENT, name) for name in reversed(NAMES_IN_THAI_ORDER)]


async def list_names(client, **params):
    page = (await client.get("/members", params={"roles": "student", **params})).json()
    return [member["displayName"] for member in page["items"]], page["nextCursor"]


async def test_pages_follow_thai_order_without_name_prefixes(admin, named_students):
    first_names, cursor = await list_names(admin, limit=3)
    second_names, last_cursor = await list_names(admin, limit=3, cursor=cursor)

    assert (first_names + second_names, last_cursor) == (NAMES_IN_THAI_ORDER, None)


async def test_search_finds_a_thai_substring(admin, named_students):
    assert await list_names(admin, search="นัน") == (["อนันต์"], None)


async def test_search_treats_wildcards_as_text(admin, named_students):
    assert await list_names(admin, search="%") == ([], None)


async def test_list_uses_two_statements(admin, named_students, record_statements):
    with record_statements() as statements:
        await admin.get("/members")

    assert len(statements) == 2


@pytest.fixture
async def enrolled_student(admin, student):
    homeroom_id = await save_homeroom(admin, room_number=3)
    await place_student(admin, student.user_id, homeroom_id, rollNumber=7)
    return student


async def test_teacher_sees_homeroom_and_roll_number(teacher, enrolled_student):
    [member] = (await teacher.get("/members", params={"roles": "student"})).json()["items"]

    assert (member["homeroom"]["roomNumber"], member["rollNumber"]) == (3, 7)


async def test_student_sees_no_homeroom_or_roll_number(enrolled_student):
    [member] = (await enrolled_student.get("/members", params={"roles": "student"})).json()["items"]

    assert (member["homeroom"], member["rollNumber"]) == (None, None)
