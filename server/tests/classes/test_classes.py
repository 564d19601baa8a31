from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.organisations.models import MembershipStatus, Role
from rabiang.schools.models import Enrolment, Homeroom
from tests.support.assignments import create_assignment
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

    assert (await teacher.get(f"/classes/{school_class['id']}/members")).json()["items"] == []


async def test_list_uses_two_statements(teacher, school_class, record_statements):
    await create_class(teacher)

    with record_statements() as statements:
        await teacher.get("/classes")

    assert len(statements) == 2


async def create_homeroom(runtime, school_class, room_number, student):
    async with open_unit_of_work(runtime) as uow:
        keys = {"org_id": student.org_id, "academic_year": 2569}
        homeroom = Homeroom(**keys, level=school_class["level"], room_number=room_number)
        uow.session.add(homeroom)
        await uow.session.flush()
        uow.session.add(Enrolment(**keys, student_id=student.user_id, homeroom_id=homeroom.id))
    return str(homeroom.id)


async def test_two_homerooms_make_two_classes(runtime, school, teacher, school_class):
    homeroom_ids = [
        await create_homeroom(runtime, school_class, number, await school.add_member(Role.STUDENT))
        for number in (2, 1)
    ]

    await create_class(teacher, name="Science", homeroomIds=homeroom_ids)

    classes = (await teacher.get("/classes")).json()["items"]
    assert [
        (item["roomNumber"], item["studentCount"]) for item in classes if item["name"] == "Science"
    ] == [(1, 1), (2, 1)]


async def test_homeroom_of_another_school_cannot_be_added(runtime, student, outsider, school_class):
    homeroom_id = await create_homeroom(runtime, school_class, 1, student)
    url = f"/classes/{(await create_class(outsider))['id']}/homerooms"

    assert (await outsider.post(url, json={"homeroomId": homeroom_id})).status_code == 404


async def test_co_teacher_can_manage_the_class(school, teacher, school_class):
    co_teacher = await school.add_member(Role.TEACHER)
    url = f"/classes/{school_class['id']}"

    await teacher.post(f"{url}/teachers", json={"userIds": [co_teacher.user_id]})

    assert "manage" in (await co_teacher.get(url)).json()["allowedActions"]


async def test_only_teacher_cannot_be_removed(teacher, school_class):
    response = await teacher.delete(f"/classes/{school_class['id']}/members/{teacher.user_id}")

    assert response.json()["code"] == "class_needs_teacher"


async def test_archived_class_moves_to_the_archived_list(teacher, student, school_class):
    await teacher.post(f"/classes/{school_class['id']}/archive")

    pages = [await student.get("/classes", params={"archived": value}) for value in (False, True)]

    assert [len(page.json()["items"]) for page in pages] == [0, 1]


async def test_assignment_names_the_room_of_its_class(runtime, teacher, student, school_class):
    homeroom_id = await create_homeroom(runtime, school_class, 3, student)
    science = await create_class(teacher, name="Science", homeroomIds=[homeroom_id])

    assignment = await create_assignment(teacher, science)

    assert (assignment["level"], assignment["roomNumber"]) == ("M2", 3)


async def test_live_lesson_names_its_room(runtime, teacher, student, school_class):
    homeroom_id = await create_homeroom(runtime, school_class, 3, student)
    science = await create_class(teacher, name="Science", homeroomIds=[homeroom_id])

    await teacher.post(f"/classes/{science['id']}/live-lesson")

    [lesson] = (await teacher.get("/meetings")).json()["items"]
    assert (lesson["level"], lesson["roomNumber"]) == ("M2", 3)
