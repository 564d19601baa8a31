from rabiang.organisations.models import Role
from tests.support.meetings import join_meeting


async def test_starting_a_lesson_twice_opens_one_room(teacher, school_class):
    url = f"/classes/{school_class['id']}/live-lesson"

    first, second = [(await teacher.post(url)).json() for _ in range(2)]

    assert first == second


async def test_student_of_another_class_cannot_see_the_lesson(school, lesson_id):
    other_student = await school.add_member(Role.STUDENT)

    assert (await other_student.get(f"/meetings/{lesson_id}")).status_code == 404


async def test_student_who_joins_the_class_during_a_lesson_finds_it_listed(
    school, teacher, school_class, lesson_id
):
    newcomer = await school.add_member("student")

    await teacher.post(
        f"/classes/{school_class['id']}/students", json={"userIds": [newcomer.user_id]}
    )

    assert [each["kind"] for each in (await newcomer.get("/meetings")).json()["items"]] == [
        "lesson"
    ]


async def test_lesson_attendance_lists_who_joined(
    teacher, student, school_class, lesson_id, connect_socket
):
    url = f"/classes/{school_class['id']}/live-lesson-attendance"
    await join_meeting(await connect_socket(student), lesson_id)

    attendance = await teacher.get(url, params={"day": "2027-01-11"})

    assert attendance.json() == {"studentIds": [student.user_id]}


async def test_lesson_leaves_the_level_for_the_app_to_translate(student, school_class, lesson_id):
    [lesson] = (await student.get("/meetings")).json()["items"]

    assert (lesson["title"], lesson["level"]) == (school_class["name"], school_class["level"])


async def test_teachers_agenda_names_the_lessons_room(teacher, school_class):
    await teacher.post(f"/classes/{school_class['id']}/live-lesson")

    [item] = (await teacher.get("/home")).json()["agenda"]

    assert item["room"]["level"] == school_class["level"]
