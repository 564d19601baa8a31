from rabiang.organisations.models import MembershipStatus, Role
from tests.support.classes import create_class


async def test_new_class_is_in_the_current_term(school_class):
    assert school_class["termLabel"] == "2/2569"


async def test_repeated_create_makes_one_class(teacher, school_class):
    await create_class(teacher, id=school_class["id"])

    assert len((await teacher.get("/classes")).json()["items"]) == 1


async def test_student_lists_only_their_own_classes(teacher, student, school_class):
    await create_class(teacher, name="Another class")

    classes = (await student.get("/classes")).json()["items"]

    assert [item["id"] for item in classes] == [school_class["id"]]


async def test_other_teacher_cannot_open_the_class(school, school_class):
    other_teacher = await school.add_member(Role.TEACHER)

    assert (await other_teacher.get(f"/classes/{school_class['id']}")).status_code == 404


async def test_admin_of_another_school_cannot_open_the_class(outsider, school_class):
    assert (await outsider.get(f"/classes/{school_class['id']}")).status_code == 404


async def test_demoted_teacher_loses_the_class(school, teacher, school_class):
    await school.update_membership(teacher, role=Role.STUDENT)

    assert (await teacher.get(f"/classes/{school_class['id']}")).status_code == 404


async def test_person_from_another_school_cannot_be_added(teacher, outsider, school_class):
    url = f"/classes/{school_class['id']}/students"

    response = await teacher.post(url, json={"userIds": [outsider.user_id]})

    assert response.json()["code"] == "member_unavailable"


async def test_removed_student_leaves_the_roster(school, teacher, student, school_class):
    await school.update_membership(student, status=MembershipStatus.REMOVED)

    assert (await teacher.get(f"/classes/{school_class['id']}/members")).json()["students"] == []


async def test_list_uses_two_statements(teacher, school_class, record_statements):
    await create_class(teacher)

    with record_statements() as statements:
        await teacher.get("/classes")

    assert len(statements) == 2
